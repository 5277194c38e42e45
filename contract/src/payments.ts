import {z} from 'zod';
import {cents, instant, plate, reference, uuid} from './fields';

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': uuid,
});

export const cardBrandSchema = z.enum(['VISA', 'MASTERCARD']);
export type CardBrand = z.infer<typeof cardBrandSchema>;

export const paymentSchema = z.object({
  id: uuid,
  reference,
  concept: z.string(),
  plate: plate.nullable(),
  amountCents: cents,
  status: z.enum(['CREATED', 'APPROVED', 'DECLINED', 'CANCELLED', 'FAILED']),
  reason: z
    .string()
    .nullable()
    .describe(
      'Why it was not approved: a code of the processor, or CANCELLED_BY_PAYER, ABANDONED, ' +
        'AMOUNT_MISMATCH, REFERENCE_PAID, REFERENCE_EXPIRED or REFERENCE_CANCELLED',
    ),
  processorOrderId: z.string().nullable(),
  checkoutUrl: z
    .url()
    .nullable()
    .describe('Null once the card is authorised or the payment is closed'),
  returnUrlPrefix: z
    .url()
    .describe(
      'The checkout ends at this prefix followed by success, cancel or failure',
    ),
  folio: z.string().nullable(),
  cardBrand: cardBrandSchema.nullable(),
  cardLast4: z.string().nullable(),
  authorizationCode: z.string().nullable(),
  createdAt: instant,
  paidAt: instant.nullable(),
  channel: z.enum(['CITIZEN', 'COUNTER']),
  centreId: z.string().nullable(),
  staffId: z.string().nullable(),
  staffName: z.string().nullable(),
  voucherStatus: z.enum(['NOT_NEEDED', 'PENDING', 'FILED']),
});
export type Payment = z.infer<typeof paymentSchema>;
