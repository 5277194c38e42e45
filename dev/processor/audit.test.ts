import {backendForEachTest} from '../testing/backendForEachTest';
import {auditMoney, cleanAudit} from './audit';

const backend = backendForEachTest();

const audit = () => auditMoney(backend.services.db, backend.processor.ledger);

it('finds nothing wrong with an approved payment', async () => {
  await backend.payByCard();

  expect(await audit()).toEqual(cleanAudit);
});

it('finds each year that was captured twice', async () => {
  const rival = await backend.checkOut();
  await backend.payByCard();
  backend.processor.ledger.capture(rival.processorOrderId);

  expect((await audit()).doubleCharges).toEqual([
    '3N1CN7AD5KL84X7K2 2026',
    '3N1CN7AD5KL84X7K2 2027',
  ]);
});

it('finds a capture that has no folio', async () => {
  const payment = await backend.checkOut();
  backend.processor.ledger.capture(payment.processorOrderId);

  expect((await audit()).chargesWithoutFolio).toEqual([payment.id]);
});

it('finds a capture for the wrong amount', async () => {
  const payment = await backend.payByCard();
  backend.orderOf(payment).amountCents += 1;

  expect((await audit()).chargesWithoutFolio).toEqual([payment.id]);
});

it('finds an approval that was never captured', async () => {
  const payment = await backend.payByCard();
  backend.orderOf(payment).status = 'CANCELLED';

  expect((await audit()).approvalsWithoutCharge).toEqual([payment.id]);
});

it.each(['checkOut', 'openCheckout'])(
  'finds an order that was left unvoided after %s',
  async start => {
    const payment = await backend.cancel(await backend[start]());

    expect((await audit()).holdsLeft).toEqual([payment.id]);
  },
);
