import {cardBrandSchema} from '@al-corriente/contract';
import {z} from 'zod';
import {
  orderStatuses,
  OrderUnknownError,
  type CardProcessor,
  type NewOrder,
  type Order,
} from './cardProcessor';

const TIMEOUT_MS = 5000;

const orderSchema: z.ZodType<Order> = z.object({
  id: z.string().min(1),
  status: z.enum(orderStatuses),
  amountCents: z.int(),
  currency: z.string(),
  checkoutUrl: z.url({protocol: /^https?$/}),
  cardBrand: cardBrandSchema.nullable(),
  cardLast4: z.string().length(4).nullable(),
  authorizationCode: z.string().nullable(),
  reason: z.string().nullable(),
});

export function createHttpCardProcessor(
  baseUrl: string,
  key: string,
): CardProcessor {
  async function call(
    method: 'GET' | 'POST',
    path: string,
    order?: NewOrder,
  ): Promise<Order> {
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          authorization: `Bearer ${key}`,
          ...(order && {'content-type': 'application/json'}),
        },
        body: order && JSON.stringify(order),
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const body = await response.text();
      if (response.status !== 200) {
        throw new Error(`status ${response.status}`);
      }
      return orderSchema.parse(JSON.parse(body));
    } catch (error) {
      throw new OrderUnknownError(
        `The card processor gave no usable answer: ${String(error)}`,
      );
    }
  }

  async function callOrder(
    method: 'GET' | 'POST',
    id: string,
    action = '',
  ): Promise<Order> {
    const order = await call(
      method,
      `/orders/${encodeURIComponent(id)}${action}`,
    );
    if (order.id !== id) {
      throw new OrderUnknownError(
        'The card processor answered about another order.',
      );
    }
    return order;
  }

  return {
    createOrder: order => call('POST', '/orders', order),
    readOrder: id => callOrder('GET', id),
    captureOrder: id => callOrder('POST', id, '/capture'),
    voidOrder: id => callOrder('POST', id, '/void'),
  };
}
