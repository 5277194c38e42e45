import {z} from 'zod';
import {cents, day, instant, reference} from './fields';

export const referenceQuerySchema = z.object({reference});

const referenceStatusSchema = z.enum(['VALID', 'EXPIRED', 'PAID', 'CANCELLED']);
export type ReferenceStatus = z.infer<typeof referenceStatusSchema>;

export const unpayableStatusSchema = referenceStatusSchema.exclude(['VALID']);
export type UnpayableStatus = z.infer<typeof unpayableStatusSchema>;

export const feeReferenceSchema = z.object({
  reference,
  status: referenceStatusSchema,
  concept: z.string(),
  agency: z.string(),
  amountCents: cents,
  expiresAt: day,
  paidAt: instant.nullable(),
  bank: z.string().nullable(),
  folio: z.string().nullable(),
});
export type FeeReference = z.infer<typeof feeReferenceSchema>;
