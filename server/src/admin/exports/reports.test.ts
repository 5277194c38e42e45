import {testCards} from '../../../../dev/processor/testCards';
import {backendForEachTest} from '../../../../dev/testing/backendForEachTest';
import {
  bankRow,
  formRow,
  newReference,
  operatorOf,
} from '../../../../dev/testing/operator';

const backend = backendForEachTest();
const operator = operatorOf(backend);
const form = newReference(1);

beforeEach(() => backend.setTime('2027-01-15T23:30-06:00'));

function reassessAt(amount: string) {
  return operator.importDebts([
    `ABC1234,3N1CN7AD5KL84X7K2,VERSA,2027,Refrendo,${amount}`,
  ]);
}

async function slipPaidAfterReassessment(amount: string) {
  const {reference} = (await backend.citizen.lookUp()).body;
  await reassessAt(amount);
  await operator.importSettlements([bankRow(reference, {amount: '2359.50'})]);
}

describe('the payments export', () => {
  it('describes a card payment at the counter', async () => {
    const payment = await backend.payByCard({client: await backend.signIn()});

    expect(await operator.exportPayments()).toEqual([
      {
        referencia: `'${payment.reference}`,
        importe: '2359.50',
        fecha: '2027-01-15',
        banco: '',
        folio: `'${payment.folio}`,
        canal: 'COUNTER',
        determinado: '2359.50',
        concepto: 'Tenencia y refrendo',
        dependencia: 'Secretaría de Finanzas',
        placa: "'ABC1234",
        ejercicios: "'2027 2026",
        orden: `'${payment.processorOrderId}`,
        tarjeta: `VISA ${payment.cardLast4}`,
        autorizacion: `'${payment.authorizationCode}`,
        centro: 'norte',
        cajero: 'Ventanilla 1',
        voucher: 'PENDING',
      },
    ]);
  });

  it.each([
    ['2027-01-14', 0],
    ['2027-01-15', 1],
    ['2027-01-16', 0],
  ])("goes by the state's day: %s holds %i", async (day, count) => {
    await backend.payByCard();

    expect(await operator.exportPayments(day, day)).toHaveLength(count);
  });

  it('leaves out cards that were not approved', async () => {
    await backend.payByCard({card: testCards.noFunds});
    await backend.claim();
    backend.passMinutes(61);

    expect(await operator.exportPayments()).toEqual([]);
  });

  it('shows what the years were assessed at when an older slip paid them', async () => {
    await slipPaidAfterReassessment('2400');

    expect(await operator.exportPayments()).toMatchObject([
      {
        canal: 'BANK',
        importe: '2359.50',
        determinado: '2400.00',
        placa: "'ABC1234",
      },
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '1/2'])(
    'keeps %s as text',
    async text => {
      await operator.importReferences([formRow(form, {concept: text})]);
      await operator.importSettlements([
        bankRow(form, {bank: text, folio: text}),
      ]);

      expect(await operator.exportPayments()).toMatchObject([
        {concepto: `'${text}`, banco: `'${text}`, folio: `'${text}`},
      ]);
    },
  );
});

describe('the exceptions export', () => {
  it('is empty after an ordinary payment', async () => {
    await backend.payByCard();
    backend.passMinutes(61);

    expect(await operator.exportExceptions()).toEqual([]);
  });

  it('lists a slip that paid more than its years came to', async () => {
    await slipPaidAfterReassessment('2000');

    expect(await operator.exportExceptions()).toMatchObject([
      {excepcion: 'OVERPAID', canal: 'BANK', por_aclarar: '359.50'},
    ]);
  });

  it('lists a card whose debt fell during its capture', async () => {
    const payment = await backend.claim();
    await reassessAt('2000');
    await backend.settle(payment);

    expect(await operator.exportExceptions()).toMatchObject([
      {excepcion: 'OVERPAID', canal: 'CITIZEN', por_aclarar: '359.50'},
    ]);
  });

  it('gives a capture an hour', async () => {
    await backend.claim();
    backend.passMinutes(59);

    expect(await operator.exportExceptions()).toEqual([]);
  });

  it('lists a capture that is older than an hour, with its order', async () => {
    const payment = await backend.claim();
    backend.passMinutes(61);

    expect(await operator.exportExceptions()).toMatchObject([
      {
        excepcion: 'STUCK_CAPTURE',
        importe: '2359.50',
        orden: `'${payment.processorOrderId}`,
      },
    ]);
  });

  it('is whole when it takes several fetches', async () => {
    await operator.importSettlements(
      Array.from({length: 2001}, (_, index) => bankRow(newReference(index))),
    );

    expect(await operator.exportExceptions()).toHaveLength(2001);
  });
});
