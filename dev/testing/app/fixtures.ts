import type {ApprovedPayment, PayableDebt} from '../../../src/types/payments';
import {sampleBanks} from '../../samples/accounts';

export const payableDebt: PayableDebt = {
  plate: 'ABC1234',
  serialLast5: '4X7K2',
  description: 'NISSAN VERSA 2019',
  lines: [
    {year: 2027, concept: 'Tenencia', amountCents: 383950},
    {year: 2027, concept: 'Subsidio de tenencia', amountCents: -148000},
  ],
  totalCents: 235950,
  currency: 'MXN',
  expiresAt: '2027-01-31',
  reference: '90482715630944172858',
  banks: sampleBanks,
  lastPayment: null,
};

export const approvedPayment: ApprovedPayment = {
  id: '7b0c3f0e-52a4-4d0b-9a55-0d6c1b6f2a11',
  reference: '90482715630944172858',
  amountCents: 235950,
  concept: 'Tenencia y refrendo',
  plate: 'ABC1234',
  folio: '2027-0000412',
  paidAt: '2027-01-07T16:42:00.000Z',
  cardBrand: 'VISA',
  cardLast4: '4242',
  authorizationCode: '831042',
  staffName: 'Ventanilla 1',
};

export const issuer = {
  centreName: 'Centro Regional Norte',
  clerkName: 'Ventanilla 2',
  printedAt: '2027-01-07T16:40:00.000Z',
};
