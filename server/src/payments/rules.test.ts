import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {cleanAudit} from '../../../dev/processor/audit';
import {testCards} from '../../../dev/processor/testCards';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {debtsImport} from '../admin/debts/debtsImport';

const backend = backendForEachTest({
  environment: {RATE_LIMIT_PER_MINUTE: '100000'},
});

const PAYERS = 3;

let vehicleCount = 0;

function assess({plate, serialLast5}, pesos) {
  return backend.importFile(
    debtsImport,
    `placa,serie,descripcion,ejercicio,concepto,importe
     ${plate},RVLES${serialLast5},SEDAN,2027,Refrendo,${pesos}`,
  );
}

/** Rivals for one new debt, and the things that can happen to them. */
async function newContest(cards) {
  const serialLast5 = String(++vehicleCount).padStart(5, '0');
  const vehicle = {plate: `R${serialLast5}`, serialLast5};
  const payers = cards.map(card => ({card, key: randomUUID()}));
  const paymentsSeen = [];
  let pesos = 1000;
  await assess(vehicle, pesos);

  function remember(payer, {status, body}) {
    expect([200, 201, 409, 422, 503]).toContain(status);
    if (status < 300) {
      payer.payment = body;
      paymentsSeen.push(body);
    }
  }

  const moves = {
    async pay(payer, {citizen}) {
      payer.reference ??= (await citizen.lookUp(vehicle)).body.reference;
      remember(payer, await citizen.startPayment(payer.reference, payer.key));
      if (payer.payment?.processorOrderId) {
        backend.processor.ledger.pay(
          payer.payment.processorOrderId,
          testCards[payer.card],
        );
      }
    },
    ask: async (payer, {citizen}) =>
      payer.payment &&
      remember(payer, await citizen.get(`/payments/${payer.payment.id}`)),
    cancel: async (payer, {citizen}) =>
      payer.payment &&
      remember(
        payer,
        await citizen.post(`/payments/${payer.payment.id}/cancel`),
      ),
    sweep: (_payer, server) => server.sweep(),
    surcharge: () => assess(vehicle, ++pesos),
    wait: () => backend.passMinutes(31),
  };
  return {payers, moves, paymentsSeen};
}

// A value that is listed more than once comes up more often.
const anyEvent = fc.record({
  move: fc.constantFrom(
    'pay',
    'pay',
    'ask',
    'ask',
    'ask',
    'cancel',
    'sweep',
    'surcharge',
    'wait',
  ),
  payer: fc.nat(PAYERS - 1),
  server: fc.nat(1),
});

const anyStory = fc.record({
  cards: fc.array(
    fc.constantFrom('visa', 'visa', 'mastercard', 'noFunds', 'failingCapture'),
    {
      minLength: PAYERS,
      maxLength: PAYERS,
    },
  ),
  faults: fc.array(
    fc.constantFrom(undefined, undefined, undefined, 'refuse', 'drop'),
    {minLength: 20},
  ),
  // The events of one moment happen at once.
  moments: fc.array(fc.array(anyEvent, {minLength: 1, maxLength: 4}), {
    minLength: 2,
    maxLength: 6,
  }),
});

it('keeps the three rules whatever payers, cancels and processor faults come together', async () => {
  backend.setTime('2027-01-01T10:00-06:00');
  const servers = [backend, await backend.startSecondServer()];

  await fc.assert(
    fc.asyncProperty(anyStory, async ({cards, faults, moments}) => {
      const {payers, moves, paymentsSeen} = await newContest(cards);
      const faultsLeft = [...faults];
      backend.processor.faults.set(() => faultsLeft.shift());

      await Promise.all(payers.map(payer => moves.pay(payer, backend)));
      for (const events of moments) {
        await Promise.all(
          events.map(({move, payer, server}) =>
            moves[move](payers[payer], servers[server]),
          ),
        );
      }

      expect(await backend.finishAndAudit()).toEqual(cleanAudit);
      const closed = paymentsSeen.filter(({status}) => status !== 'CREATED');
      for (const {id, status, reason, folio} of closed) {
        expect(await backend.settle({id})).toMatchObject({
          status,
          reason,
          folio,
        });
      }
    }),
    {seed: 20270131, numRuns: 50, endOnFailure: true},
  );
});
