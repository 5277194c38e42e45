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
const cancelled = {status: 'cancelada'};

beforeEach(() => backend.setTime('2027-01-15T10:00-06:00'));

it.each([
  ['', 'VALID'],
  ['Vigente', 'VALID'],
  ['CANCELADA', 'CANCELLED'],
])('adds a form whose estado is "%s" as %s', async (estado, status) => {
  await operator.importReferences([formRow(form, {status: estado})]);

  expect(await operator.statusOf(form)).toMatchObject({
    status,
    concept: 'Acta',
    agency: 'Registro Civil',
    amountCents: 14700,
    expiresAt: '2027-01-31',
  });
});

it('cancels a known form', async () => {
  await operator.importReferences([formRow(form)]);

  await operator.importReferences([formRow(form, cancelled)]);

  expect((await operator.statusOf(form)).status).toBe('CANCELLED');
});

it('does not revive a cancelled form', async () => {
  await operator.importReferences([formRow(form, cancelled)]);

  await operator.importReferences([formRow(form, {status: 'vigente'})]);

  expect((await operator.statusOf(form)).status).toBe('CANCELLED');
});

describe('a change that cannot be made', () => {
  async function expectIgnored(row: string, why: string) {
    const before = await operator.records();
    const onProgress = jest.fn();

    const counts = await operator.importReferences([row], {onProgress});

    expect(await operator.records()).toEqual(before);
    expect(counts['changes ignored']).toBe(1);
    expect(onProgress).toHaveBeenCalledWith(
      `line 2, referencia: change ignored: ${why}`,
    );
  }

  it("is a known form's amount", async () => {
    await operator.importReferences([formRow(form)]);

    await expectIgnored(
      formRow(form, {amount: '1'}),
      'it keeps its first concept, agency, amount and expiry',
    );
  });

  it('is cancelling a paid form', async () => {
    await operator.importReferences([formRow(form)]);
    await operator.importSettlements([bankRow(form)]);

    await expectIgnored(
      formRow(form, cancelled),
      'it is paid, so it cannot be cancelled',
    );
  });

  it("is anything about a vehicle's reference", async () => {
    const {reference} = (await backend.citizen.lookUp()).body;

    await expectIgnored(
      formRow(reference, cancelled),
      "it is a vehicle's reference",
    );
  });
});

it('takes a form that one file both cancels and issues as cancelled', async () => {
  await operator.importReferences([
    formRow(form),
    formRow(form, cancelled),
    formRow(form),
  ]);

  expect((await operator.statusOf(form)).status).toBe('CANCELLED');
});

it('refuses two different forms with one reference', async () => {
  await expect(
    operator.importReferences([formRow(form), formRow(form, {amount: '150'})]),
  ).rejects.toThrow(`line 3, referencia: ${form} is on line 2 too`);
});

describe('a bank payment that arrived before its form', () => {
  it('pays the form once it is imported', async () => {
    await operator.importSettlements([bankRow(form)]);

    await operator.importReferences([formRow(form)]);

    expect(await operator.statusOf(form)).toMatchObject({
      status: 'PAID',
      paidAt: '2027-01-15T18:00:00.000Z',
      folio: '501',
    });
  });

  it('moves from the exceptions to the payments', async () => {
    await operator.importSettlements([bankRow(form)]);

    await operator.importReferences([formRow(form)]);

    expect(await operator.exportExceptions()).toEqual([]);
    expect(await operator.exportPayments()).toMatchObject([
      {folio: "'501", determinado: '147.00'},
    ]);
  });

  it.each([
    ['CANCELLED', cancelled],
    ['WRONG_AMOUNT', {amount: '150'}],
    ['LATE', {expires: '2027-01-14'}],
  ])('can turn out to be %s', async (excepcion, details) => {
    await operator.importSettlements([bankRow(form)]);

    await operator.importReferences([formRow(form, details)]);

    expect(await operator.exportExceptions()).toMatchObject([{excepcion}]);
  });

  it('is a DUPLICATE if another was paid before it', async () => {
    await operator.importSettlements([bankRow(form)]);
    await operator.importSettlements([
      bankRow(form, {date: '2027-01-14', folio: '7'}),
    ]);

    await operator.importReferences([formRow(form)]);

    expect(await operator.exportExceptions()).toMatchObject([
      {excepcion: 'DUPLICATE', folio: "'501"},
    ]);
  });
});

it('counts what a dry run would do, and changes nothing', async () => {
  const [kept, dropped] = [newReference(2), newReference(3)];
  await operator.importReferences([formRow(kept), formRow(dropped)]);
  await operator.importSettlements([bankRow(form)]);
  const before = await operator.records();

  const counts = await operator.importReferences(
    [formRow(form), formRow(kept), formRow(dropped, cancelled)],
    {dryRun: true},
  );

  expect(counts).toEqual({
    'rows read': 3,
    'references added': 1,
    'references cancelled': 1,
    'references unchanged': 1,
    'changes ignored': 0,
    'earlier bank payments judged again': 1,
  });
  expect(await operator.records()).toEqual(before);
});
