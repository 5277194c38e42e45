import http, {type IncomingMessage, type RequestOptions} from 'node:http';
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

/** Unlike fetch, this follows no redirect, names the cause of a failure, and costs little CPU. */
function send(
  url: URL,
  options: RequestOptions,
  body?: string,
): Promise<IncomingMessage> {
  const client = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    const request = client.request(url, options, resolve);
    const deadline = setTimeout(
      () => request.destroy(new Error('timed out')),
      TIMEOUT_MS,
    );
    request.on('error', reject);
    request.on('close', () => clearTimeout(deadline));
    request.end(body);
  });
}

export function createHttpCardProcessor(
  baseUrl: string,
  key: string,
): CardProcessor {
  async function call(
    method: 'GET' | 'POST',
    path: string,
    order?: NewOrder,
  ): Promise<Order> {
    const headers = {
      authorization: `Bearer ${key}`,
      ...(order && {'content-type': 'application/json'}),
    };
    try {
      const response = await send(
        new URL(baseUrl + path),
        {method, headers},
        order && JSON.stringify(order),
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
