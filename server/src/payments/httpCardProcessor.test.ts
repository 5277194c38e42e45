import {fastify} from 'fastify';
import {OrderUnknownError} from './cardProcessor';
import {createHttpCardProcessor} from './httpCardProcessor';

const order = {
  id: 'ord/1',
  status: 'CAPTURED',
  amountCents: 117700,
  currency: 'MXN',
  checkoutUrl: 'https://gateway.example/pay/1',
  cardBrand: 'VISA',
  cardLast4: '4242',
  authorizationCode: '123456',
  reason: null,
};

const gateway = fastify({forceCloseConnections: true});
const answer = jest.fn();
let processor;

beforeAll(async () => {
  gateway.all('/elsewhere', async () => order);
  gateway.all('/v1/*', (request, reply) => {
    answer(reply, request);
  });
  const url = await gateway.listen({host: '127.0.0.1', port: 0});
  processor = createHttpCardProcessor(`${url}/v1`, 'secret-key');
});
beforeEach(() => answer.mockImplementation(reply => reply.send(order)));
afterAll(() => gateway.close());

const lastRequest = () => answer.mock.lastCall[1];

it.each([
  ['readOrder', 'GET /v1/orders/ord%2F1'],
  ['captureOrder', 'POST /v1/orders/ord%2F1/capture'],
  ['voidOrder', 'POST /v1/orders/ord%2F1/void'],
])('sends %s as %s', async (call, expected) => {
  await processor[call](order.id);

  expect(`${lastRequest().method} ${lastRequest().url}`).toBe(expected);
});

it('sends a new order as JSON', async () => {
  const newOrder = {merchantOrderId: '1', description: 'Expedición de acta'};

  await processor.createOrder(newOrder);

  expect(lastRequest().body).toEqual(newOrder);
});

it('signs its calls with the key', async () => {
  await processor.readOrder(order.id);

  expect(lastRequest().headers.authorization).toBe('Bearer secret-key');
});

it("keeps only the protocol's fields", async () => {
  answer.mockImplementation(reply => reply.send({...order, cardholder: 'x'}));

  expect(await processor.readOrder(order.id)).toEqual(order);
});

it.each([
  ['a 201', reply => reply.code(201).send(order)],
  [
    'a 402 that says DECLINED',
    reply => reply.code(402).send({...order, status: 'DECLINED'}),
  ],
  ['a 404', reply => reply.code(404).send()],
  ['a 500', reply => reply.code(500).send()],
  ['a redirect', reply => reply.redirect('/elsewhere')],
  ['a maintenance page', reply => reply.send('<h1>En mantenimiento</h1>')],
  ['an empty body', reply => reply.send()],
  ['an unknown status', reply => reply.send({...order, status: 'REVIEW'})],
  ['an amount in pesos', reply => reply.send({...order, amountCents: 1177.5})],
  [
    'a whole card number',
    reply => reply.send({...order, cardLast4: '4242424242424242'}),
  ],
  [
    'a checkout that is no web page',
    reply => reply.send({...order, checkoutUrl: 'file:///pay'}),
  ],
  ['another order', reply => reply.send({...order, id: 'ord/2'})],
  ['a closed connection', reply => reply.raw.destroy()],
  ['a body that never ends', reply => reply.raw.write('{"id":')],
])('takes %s to mean that the order is not known', async (_name, send) => {
  answer.mockImplementation(send);

  await expect(processor.captureOrder(order.id)).rejects.toThrow(
    OrderUnknownError,
  );
});
