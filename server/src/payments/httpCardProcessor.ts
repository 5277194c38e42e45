import http, {type IncomingMessage} from 'node:http';
import https from 'node:https';
import {text} from 'node:stream/consumers';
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
  // Unlike fetch, this follows no redirect, names the cause of a failure, and costs little CPU.
  const {request} = new URL(baseUrl).protocol === 'https:' ? https : http;

  async function call(
    method: 'GET' | 'POST',
    path: string,
    order?: NewOrder,
  ): Promise<Order> {
    const headers = {
      authorization: `Bearer ${key}`,
      ...(order && {'content-type': 'application/json'}),
    };
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    try {
      const response = await new Promise<IncomingMessage>((resolve, reject) =>
        request(baseUrl + path, {method, headers, signal}, resolve)
          .on('error', reject)
          .end(order && JSON.stringify(order)),
      );
      const body = await text(response);
      if (response.statusCode !== 200) {
        throw new Error(`status ${response.statusCode}`);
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
