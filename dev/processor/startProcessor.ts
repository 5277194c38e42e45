import formbody from '@fastify/formbody';
import {fastify, type FastifyInstance, type FastifyRequest} from 'fastify';
import type {NewOrder} from '../../server/src/payments/cardProcessor';
import {FaultSwitch} from '../faults';
import {checkoutPage, leavingPage} from './checkoutPages';
import {Ledger, type LedgerEntry} from './ledger';
import {testCards} from './testCards';

export type ProcessorCall = 'create' | 'read' | 'capture' | 'void';

export interface StandInProcessor {
  url: string;
  key: string;
  ledger: Ledger;
  faults: FaultSwitch<ProcessorCall>;
  stop(): Promise<void>;
}

interface OrderRoute {
  Params: {id: string};
}

const KEY = 'stand-in-processor-key';

const callsByRoute: Record<string, ProcessorCall> = {
  '/orders': 'create',
  '/orders/:id': 'read',
  '/orders/:id/capture': 'capture',
  '/orders/:id/void': 'void',
};

function callOf(request: FastifyRequest): ProcessorCall | undefined {
  return callsByRoute[request.routeOptions.url ?? ''];
}

function addOrderRoutes(server: FastifyInstance, ledger: Ledger): void {
  server.addHook('onRequest', async (request, reply) => {
    if (callOf(request) && request.headers.authorization !== `Bearer ${KEY}`) {
      return reply.code(401).send('Unauthorized');
    }
  });
  server.post<{Body: NewOrder}>('/orders', async request =>
    ledger.create(request.body, `http://${request.host}/pay`),
  );
  server.get<OrderRoute>(
    '/orders/:id',
    async request => ledger.get(request.params.id).order,
  );
  server.post<OrderRoute>('/orders/:id/capture', async request =>
    ledger.capture(request.params.id),
  );
  server.post<OrderRoute>('/orders/:id/void', async request =>
    ledger.void(request.params.id),
  );
}

function pageFor(entry: LedgerEntry): string {
  const {order, request} = entry;
  switch (order.status) {
    case 'PENDING':
      return checkoutPage(entry);
    case 'AUTHORIZED':
    case 'CAPTURED':
      return leavingPage(request.successUrl);
    case 'CANCELLED':
      return leavingPage(request.cancelUrl);
    default:
      return leavingPage(request.failureUrl);
  }
}

function addHostedCheckout(server: FastifyInstance, ledger: Ledger): void {
  server.register(formbody);
  server.get<OrderRoute>('/pay/:id', (request, reply) =>
    reply.type('text/html').send(pageFor(ledger.get(request.params.id))),
  );
  server.post<OrderRoute & {Body: {number: string; cancel?: string}}>(
    '/pay/:id',
    ({params: {id}, body}, reply) => {
      const digitsOf = (number: string): string => number.replace(/\D/g, '');
      const card = Object.values(testCards).find(
        ({number}) => digitsOf(number) === digitsOf(body.number),
      );
      reply.type('text/html');
      if (body.cancel) {
        ledger.void(id);
      } else if (card) {
        ledger.pay(id, card);
      } else {
        return reply.send(
          checkoutPage(ledger.get(id), 'Use una de las tarjetas de prueba.'),
        );
      }
      return reply.send(pageFor(ledger.get(id)));
    },
  );
}

/** A card processor that speaks the server's protocol and hosts a checkout page. */
export async function startProcessor(port = 0): Promise<StandInProcessor> {
  const server = fastify({forceCloseConnections: true});
  const ledger = new Ledger();
  const faults = new FaultSwitch<ProcessorCall>();
  faults.attach(server, callOf);
  addOrderRoutes(server, ledger);
  addHostedCheckout(server, ledger);
  const url = await server.listen({host: '127.0.0.1', port});
  return {url, key: KEY, ledger, faults, stop: () => server.close()};
}
