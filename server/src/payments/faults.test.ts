import {randomUUID} from 'node:crypto';
import {atOnce, spareVehicle} from '../../../dev/testing/apiClient';
import {auditedBackendForEachTest} from '../../../dev/testing/auditedBackend';

const backend = auditedBackendForEachTest();

async function standingReference() {
  return (await backend.citizen.lookUp()).body.reference;
}

describe('the same key comes again', () => {
  it('answers with the same payment, even after the reference is paid', async () => {
    const key = randomUUID();
    const paid = await backend.payByCard({key});

    const again = await backend.citizen.startPayment(paid.reference, key);

    expect(again).toMatchObject({status: 200, body: paid});
    expect(backend.processor.ledger.all()).toHaveLength(1);
  });
});

describe.each([
  ['the reply to creating the order is lost', 'drop'],
  ['the processor is down', 'refuse'],
] as const)('%s', (_name, fault) => {
  beforeEach(() => backend.processor.faults.set(() => fault));

  it('answers 503', async () => {
    const reply = await backend.citizen.startPayment(await standingReference());

    expect(reply).toMatchObject({
      status: 503,
      body: {code: 'PROCESSOR_UNAVAILABLE'},
    });
  });

  it('recovers one order with the same key', async () => {
    const [reference, key] = [await standingReference(), randomUUID()];
    await backend.citizen.startPayment(reference, key);
    backend.processor.faults.set();

    const {body} = await backend.citizen.startPayment(reference, key);

    expect(backend.processor.ledger.all()).toMatchObject([
      {order: {id: body.processorOrderId, checkoutUrl: body.checkoutUrl}},
    ]);
  });

  it('still gives a reference to take to the bank', async () => {
    const reference = await standingReference();
    await backend.citizen.startPayment(reference);

    expect(await backend.citizen.lookUp()).toMatchObject({
      status: 200,
      body: {reference},
    });
  });
});

describe("the capture's reply is lost", () => {
  it('stays CREATED until the next settle finishes it', async () => {
    const payment = await backend.checkOut();
    backend.processor.faults.next('capture', 'drop');

    const first = await backend.settle(payment);
    expect(backend.orderOf(payment).status).toBe('CAPTURED');
    const second = await backend.settle(payment);

    expect([first.status, second.status]).toEqual(['CREATED', 'APPROVED']);
  });
});

describe('the phone never asks again', () => {
  it('is finished by the sweep', async () => {
    const payment = await backend.checkOut();

    await backend.sweep();

    expect(backend.orderOf(payment).status).toBe('CAPTURED');
    expect((await backend.citizen.lookUp()).body.totalCents).toBe(0);
  });
});

describe('the processor hangs', () => {
  it('gives up on the call and answers with the stored state', async () => {
    const payment = await backend.checkOut();
    backend.processor.faults.next('read', 'hang');

    expect(await backend.settle(payment)).toEqual(payment);
  });

  it('holds no database connection while captures wait', async () => {
    const payments = await atOnce(12, index =>
      backend.checkOut({vehicle: spareVehicle(index + 1)}),
    );
    const settling = [];
    const resumes = [];
    for (const payment of payments) {
      const paused = backend.processor.faults.pauseNext('capture');
      settling.push(backend.settle(payment));
      resumes.push(await paused);
    }

    const {totalCount, idleCount} = backend.services.db;
    resumes.forEach(resume => resume());
    await Promise.all(settling);

    expect(totalCount - idleCount).toBe(0);
  });
});
