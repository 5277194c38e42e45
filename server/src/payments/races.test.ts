import {testCards} from '../../../dev/processor/testCards';
import {sampleReferences} from '../../../dev/samples/references';
import {settleAtBank} from '../../../dev/settleAtBank';
import {atOnce} from '../../../dev/testing/apiClient';
import {auditedBackendForEachTest} from '../../../dev/testing/auditedBackend';
import {debtsImport} from '../admin/debts/debtsImport';

const backend = auditedBackendForEachTest();

function addSurcharge() {
  return backend.importFile(
    debtsImport,
    `placa,serie,descripcion,ejercicio,concepto,importe
     ABC1234,3N1CN7AD5KL84X7K2,NISSAN VERSA 2019,2027,Refrendo,1177.00
     ABC1234,3N1CN7AD5KL84X7K2,NISSAN VERSA 2019,2026,Refrendo y recargos,1250.00`,
  );
}

describe('two phones pay one debt', () => {
  it('lets the first claim win by the same reference, and voids the other', async () => {
    const loser = await backend.checkOut();
    const winner = await backend.claim();
    await backend.settle(loser);

    await backend.settle(winner);
    await backend.sweep();

    expect(await backend.settle(loser)).toMatchObject({
      status: 'CANCELLED',
      reason: 'REFERENCE_PAID',
    });
    expect(backend.orderOf(winner).status).toBe('CAPTURED');
    expect(backend.orderOf(loser).status).toBe('CANCELLED');
  });

  it('lets a claim by the old reference win over the new one', async () => {
    const winner = await backend.claim();
    await addSurcharge();
    const newReference = (await backend.citizen.lookUp()).body.reference;

    const during = await backend.citizen.startPayment(newReference);
    await backend.settle(winner);
    const after = await backend.citizen.startPayment(newReference);

    expect([during.status, after.status]).toEqual([409, 422]);
    expect(backend.orderOf(winner).status).toBe('CAPTURED');
  });

  it('lets a claim by the new reference win, and voids the old one', async () => {
    const loser = await backend.checkOut();
    await addSurcharge();
    const winner = await backend.claim();

    await backend.sweep();

    expect((await backend.settle(loser)).status).toBe('CANCELLED');
    expect(backend.orderOf(winner)).toMatchObject({
      status: 'CAPTURED',
      amountCents: 242700,
    });
    expect(backend.orderOf(loser).status).toBe('CANCELLED');
  });

  it('charges an F7 reference once', async () => {
    const rivals = await atOnce(2, () =>
      backend.citizen.startPayment(sampleReferences.valid),
    );
    const [first, second] = rivals.map(({body}) => body);
    backend.processor.ledger.pay(first.processorOrderId, testCards.visa);
    backend.processor.ledger.pay(second.processorOrderId, testCards.visa);
    backend.processor.faults.next('capture', 'drop');

    await backend.settle(first);
    await backend.settle(second);

    expect((await backend.settle(first)).status).toBe('APPROVED');
    expect((await backend.settle(second)).status).toBe('CANCELLED');
  });
});

describe('cancel races capture', () => {
  it.each([
    ['CANCELLED before the claim', 'read', 'CANCELLED'],
    ['APPROVED after the claim', 'capture', 'APPROVED'],
  ] as const)('tells both callers %s', async (_name, call, status) => {
    const payment = await backend.checkOut();
    const paused = backend.processor.faults.pauseNext(call);
    const settling = backend.settle(payment);
    const resume = await paused;

    const cancelled = await backend.cancel(payment);
    resume();

    expect(cancelled.status).toBe(status);
    expect(await settling).toEqual(cancelled);
  });
});

describe('the reference expires during checkout', () => {
  beforeEach(() => backend.setTime('2027-01-31T23:58-06:00'));

  it('is cancelled and voided before the claim', async () => {
    const payment = await backend.checkOut();
    backend.passMinutes(3);

    await backend.sweep();

    expect(await backend.settle(payment)).toMatchObject({
      status: 'CANCELLED',
      reason: 'REFERENCE_EXPIRED',
    });
    expect(backend.orderOf(payment).status).toBe('CANCELLED');
  });

  it('is approved after the claim', async () => {
    const payment = await backend.claim();
    backend.passMinutes(3);

    expect((await backend.settle(payment)).status).toBe('APPROVED');
  });
});

describe('the reference is paid at a bank during checkout', () => {
  it('is cancelled and voided before the claim', async () => {
    const payment = await backend.checkOut();
    await settleAtBank(backend.services, payment.reference);

    await backend.sweep();

    expect(await backend.settle(payment)).toMatchObject({
      status: 'CANCELLED',
      reason: 'REFERENCE_PAID',
    });
    expect(backend.orderOf(payment).status).toBe('CANCELLED');
  });

  it('is approved after the claim, and marked as a duplicate', async () => {
    const payment = await backend.claim();
    await settleAtBank(backend.services, payment.reference);

    const {status} = await backend.settle(payment);

    const duplicates = await backend.services.db.query(
      'SELECT id FROM payments WHERE is_duplicate',
    );
    expect(status).toBe('APPROVED');
    expect(duplicates.rows).toEqual([{id: payment.id}]);
  });
});
