import {randomInt} from 'node:crypto';
import type {NewOrder, Order} from '../../server/src/payments/cardProcessor';
import type {TestCard} from './testCards';

export interface LedgerEntry {
  order: Order;
  request: NewOrder;
  card?: TestCard;
}

/** The stand-in processor's own record of the money, kept in memory. */
export class Ledger {
  private readonly entries = new Map<string, LedgerEntry>();

  all(): LedgerEntry[] {
    return [...this.entries.values()];
  }

  withStatus(status: Order['status']): LedgerEntry[] {
    return this.all().filter(entry => entry.order.status === status);
  }

  get(id: string): LedgerEntry {
    const entry = this.entries.get(id);
    if (!entry) {
      throw Object.assign(new Error(`No order ${id}`), {statusCode: 404});
    }
    return entry;
  }

  create(request: NewOrder, checkoutBaseUrl: string): Order {
    const id = `ord_${request.merchantOrderId}`;
    if (!this.entries.has(id)) {
      const order: Order = {
        id,
        status: 'PENDING',
        amountCents: request.amountCents,
        currency: request.currency,
        checkoutUrl: `${checkoutBaseUrl}/${id}`,
        cardBrand: null,
        cardLast4: null,
        authorizationCode: null,
        reason: null,
      };
      this.entries.set(id, {order, request});
    }
    return this.get(id).order;
  }

  /** What the cardholder does on the hosted page. */
  pay(id: string, card: TestCard): Order {
    const entry = this.get(id);
    const {order} = entry;
    if (order.status === 'PENDING') {
      entry.card = card;
      order.status = card.outcome;
      order.reason = card.reason ?? null;
      order.cardBrand = card.brand;
      order.cardLast4 = card.number.slice(-4);
      order.authorizationCode =
        card.outcome === 'AUTHORIZED'
          ? String(randomInt(100_000, 1_000_000))
          : null;
    }
    return order;
  }

  capture(id: string): Order {
    const {order, card} = this.get(id);
    if (order.status === 'AUTHORIZED') {
      order.status = card?.failsAtCapture ? 'FAILED' : 'CAPTURED';
      order.reason = card?.failsAtCapture ? 'CAPTURE_REFUSED' : null;
    }
    return order;
  }

  void(id: string): Order {
    const {order} = this.get(id);
    if (order.status === 'PENDING' || order.status === 'AUTHORIZED') {
      order.status = 'CANCELLED';
    }
    return order;
  }
}
