import type {CardBrand} from '@al-corriente/contract';

export const orderStatuses = [
  'PENDING',
  'AUTHORIZED',
  'CAPTURED',
  'DECLINED',
  'CANCELLED',
  'FAILED',
] as const;

export interface Order {
  id: string;
  status: (typeof orderStatuses)[number];
  amountCents: number;
  currency: string;
  checkoutUrl: string;
  cardBrand: CardBrand | null;
  cardLast4: string | null;
  authorizationCode: string | null;
  reason: string | null;
}

export interface NewOrder {
  merchantOrderId: string;
  amountCents: number;
  currency: 'MXN';
  description: string;
  successUrl: string;
  cancelUrl: string;
  failureUrl: string;
}

/**
 * The card gateway. Every call is safe to repeat, and answers with the order as it now stands
 * or throws OrderUnknownError.
 */
export interface CardProcessor {
  createOrder(order: NewOrder): Promise<Order>;
  readOrder(id: string): Promise<Order>;
  captureOrder(id: string): Promise<Order>;
  voidOrder(id: string): Promise<Order>;
}

/** The call may or may not have taken effect. It never means that the order failed. */
export class OrderUnknownError extends Error {}
