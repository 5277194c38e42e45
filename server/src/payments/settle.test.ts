import {randomUUID} from 'node:crypto';
import {testCards} from '../../../dev/processor/testCards';
import {spareVehicle} from '../../../dev/testing/apiClient';
import {auditedBackendForEachTest} from '../../../dev/testing/auditedBackend';

const backend = auditedBackendForEachTest();

it('approves an authorised card, with what a receipt shows', async () => {
  backend.setTime('2027-01-15T10:00-06:00');

  const payment = await backend.payByCard({card: testCards.mastercard});

  expect(payment).toMatchObject({
    status: 'APPROVED',
    folio: '2027-0000001',
    paidAt: '2027-01-15T16:00:00.000Z',
    cardBrand: 'MASTERCARD',
    cardLast4: '4444',
    authorizationCode: backend.orderOf(payment).authorizationCode,
    checkoutUrl: null,
    voucherStatus: 'NOT_NEEDED',
  });
});

it("starts a folio with the state's year", async () => {
  backend.setTime('2027-12-31T23:59-06:00');
  const first = await backend.payByCard();
  backend.passMinutes(1);
  const second = await backend.payByCard({vehicle: spareVehicle(1)});

  expect([first.folio, second.folio]).toEqual(['2027-0000001', '2028-0000002']);
});

it('lengthens the folio after ten million payments', async () => {
  await backend.services.db.query("SELECT setval('folio_numbers', 9999999)");

  expect((await backend.payByCard()).folio).toMatch(/^\d{4}-10000000$/);
});

it("awaits a counter payment's voucher once it is approved", async () => {
  const payment = await backend.payByCard({client: await backend.signIn()});

  expect(payment.voucherStatus).toBe('PENDING');
});

it('leaves an unfinished checkout open to be resumed', async () => {
  const payment = await backend.openCheckout();

  expect(await backend.settle(payment)).toEqual(payment);
});

it('withdraws the checkout once the card is authorised', async () => {
  expect(await backend.claim()).toMatchObject({
    status: 'CREATED',
    checkoutUrl: null,
  });
});

it.each([
  ['noFunds', 'DECLINED', 'INSUFFICIENT_FUNDS'],
  ['failing', 'FAILED', 'PROCESSING_ERROR'],
  ['failingCapture', 'FAILED', 'CAPTURE_REFUSED'],
])('closes the %s card as %s', async (card, status, reason) => {
  const payment = await backend.payByCard({card: testCards[card]});

  expect(payment).toMatchObject({status, reason, folio: null});
});

it('closes a payment that was cancelled on the hosted page', async () => {
  const payment = await backend.openCheckout();
  backend.processor.ledger.void(payment.processorOrderId);

  expect((await backend.settle(payment)).status).toBe('CANCELLED');
});

it.each([{amountCents: 235949}, {amountCents: 235951}, {currency: 'USD'}])(
  'fails and voids an order authorised for %j',
  async difference => {
    const payment = await backend.checkOut();
    Object.assign(backend.orderOf(payment), difference);

    await backend.sweep();

    expect(await backend.settle(payment)).toMatchObject({
      status: 'FAILED',
      reason: 'AMOUNT_MISMATCH',
    });
    expect(backend.orderOf(payment).status).toBe('CANCELLED');
  },
);

it('keeps a rival waiting, uncharged, while another payment holds the claim', async () => {
  const rival = await backend.checkOut();
  await backend.claim();

  expect(await backend.settle(rival)).toMatchObject({
    status: 'CREATED',
    checkoutUrl: null,
  });
  expect(backend.orderOf(rival).status).toBe('AUTHORIZED');
});

it('passes the claim to a rival when its capture fails', async () => {
  const rival = await backend.checkOut();
  const first = await backend.claim({card: testCards.failingCapture});
  await backend.settle(rival);

  await backend.settle(first);

  expect((await backend.settle(rival)).status).toBe('APPROVED');
});

it('answers 404 for a payment that does not exist', async () => {
  expect(await backend.citizen.get(`/payments/${randomUUID()}`)).toMatchObject({
    status: 404,
    body: {code: 'PAYMENT_NOT_FOUND'},
  });
});

describe('cancel', () => {
  it('closes an unclaimed payment at once, even while the processor is down', async () => {
    const payment = await backend.checkOut();
    backend.processor.faults.set(() => 'refuse');

    expect(await backend.cancel(payment)).toMatchObject({
      status: 'CANCELLED',
      reason: 'CANCELLED_BY_PAYER',
      checkoutUrl: null,
    });
  });

  it('never charges a card that is entered afterwards', async () => {
    const payment = await backend.openCheckout();
    await backend.cancel(payment);
    backend.processor.ledger.pay(payment.processorOrderId, testCards.visa);

    await backend.sweep();

    expect(backend.orderOf(payment).status).toBe('CANCELLED');
  });

  it('leaves a claim open while its capture is not known', async () => {
    const payment = await backend.claim();
    backend.processor.faults.set(() => 'refuse');

    expect((await backend.cancel(payment)).status).toBe('CREATED');
  });

  it.each(['visa', 'noFunds'])(
    'changes nothing once the %s card has closed the payment',
    async card => {
      const closed = await backend.payByCard({card: testCards[card]});

      expect(await backend.cancel(closed)).toEqual(closed);
    },
  );
});
