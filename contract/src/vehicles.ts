import {z} from 'zod';
import {cents, day, instant, plate, reference, serialEnding} from './fields';

export const vehicleQuerySchema = z.object({plate, serialLast5: serialEnding});
export type VehicleQuery = z.infer<typeof vehicleQuerySchema>;

const debtLineSchema = z.object({
  year: z.int(),
  concept: z.string(),
  amountCents: cents,
});
export type DebtLine = z.infer<typeof debtLineSchema>;

export const bankAgreementSchema = z.object({
  bank: z.string().min(1),
  agreement: z.string().min(1),
});
export type BankAgreement = z.infer<typeof bankAgreementSchema>;

const lastPaymentSchema = z.object({
  reference,
  amountCents: cents,
  paidAt: instant,
  bank: z.string(),
  folio: z.string(),
});
export type LastPayment = z.infer<typeof lastPaymentSchema>;

export const vehicleDebtSchema = z.object({
  plate,
  serialLast5: serialEnding,
  description: z.string(),
  lines: z.array(debtLineSchema),
  totalCents: cents,
  currency: z.literal('MXN'),
  expiresAt: day.nullable(),
  reference: reference.nullable(),
  banks: z.array(bankAgreementSchema),
  lastPayment: lastPaymentSchema.nullable(),
});
export type VehicleDebt = z.infer<typeof vehicleDebtSchema>;
