import type {CardBrand} from '@al-corriente/contract';

export interface TestCard {
  number: string;
  brand: CardBrand;
  /** Shown on the checkout page. */
  label: string;
  outcome: 'AUTHORIZED' | 'DECLINED' | 'FAILED';
  reason?: string;
  failsAtCapture?: boolean;
}

export const testCards = {
  visa: {
    number: '4242 4242 4242 4242',
    brand: 'VISA',
    label: 'Aprobada',
    outcome: 'AUTHORIZED',
  },
  mastercard: {
    number: '5555 5555 5555 4444',
    brand: 'MASTERCARD',
    label: 'Aprobada',
    outcome: 'AUTHORIZED',
  },
  noFunds: {
    number: '4000 0000 0000 9995',
    brand: 'VISA',
    label: 'Sin fondos',
    outcome: 'DECLINED',
    reason: 'INSUFFICIENT_FUNDS',
  },
  expired: {
    number: '4000 0000 0000 0069',
    brand: 'VISA',
    label: 'Vencida',
    outcome: 'DECLINED',
    reason: 'EXPIRED_CARD',
  },
  failing: {
    number: '4000 0000 0000 0119',
    brand: 'VISA',
    label: 'Falla',
    outcome: 'FAILED',
    reason: 'PROCESSING_ERROR',
  },
  failingCapture: {
    number: '4000 0000 0000 0341',
    brand: 'VISA',
    label: 'Falla al cobrar',
    outcome: 'AUTHORIZED',
    failsAtCapture: true,
  },
} satisfies Record<string, TestCard>;
