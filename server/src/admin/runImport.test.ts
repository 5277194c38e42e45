import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {
  bankRow,
  fileOf,
  formRow,
  newReference,
  operatorOf,
  startTool,
} from '../../../dev/testing/operator';
import {withTemporaryFile} from '../../../dev/withTemporaryFile';
import {debtsImport} from './debts/debtsImport';
import {referencesImport} from './references/referencesImport';
import {settlementsImport} from './settlements/settlementsImport';

const backend = backendForEachTest();
const undisturbed = backendForEachTest();
const operator = operatorOf(backend);

const numbers = Array.from({length: 1100}, (_, index) => 10000 + index);
const forms = numbers.map(newReference);
const lastForm = newReference(11099);
const debtRows = (amount: number) =>
  numbers.map(number => `P${number},S${number},SEDAN,2027,Refrendo,${amount}`);
const LOCK_LAST_FORM = `SELECT FROM payment_references WHERE reference = '${lastForm}' FOR UPDATE`;

// Each import is killed in the middle of its last batch, where it waits for a row that the test has locked.
it.each([
  {
    name: 'debts',
    kind: debtsImport,
    prepare: (state: typeof operator) => state.importDebts(debtRows(100)),
    rows: debtRows(120),
    lock: "SELECT FROM vehicles WHERE plate = 'P11099' FOR UPDATE",
  },
  {
    name: 'references',
    kind: referencesImport,
    async prepare(state: typeof operator) {
      await state.importReferences([formRow(lastForm)]);
      await state.importSettlements([bankRow(forms[0]), bankRow(forms[1050])]);
    },
    rows: [
      ...forms.map(form => formRow(form)),
      formRow(lastForm, {status: 'cancelada'}),
    ],
    lock: LOCK_LAST_FORM,
  },
  {
    name: 'settlements',
    kind: settlementsImport,
    prepare: (state: typeof operator) =>
      state.importReferences(forms.map(form => formRow(form))),
    rows: forms.slice(-80).map(form => bankRow(form)),
    lock: LOCK_LAST_FORM,
  },
])(
  'ends the same when an import of $name is killed and run again',
  async ({name, kind, prepare, rows, lock}) => {
    const contents = fileOf(kind, rows);
    await Promise.all([prepare(operator), prepare(operatorOf(undisturbed))]);
    const before = await operator.records();
    await undisturbed.importFile(kind, contents);
    const finished = await operatorOf(undisturbed).records();

    await withTemporaryFile(contents, file =>
      operator.whileLocked(lock, async () => {
        const tool = startTool(backend.databaseUrl, ['import', name, file]);
        await operator.untilWaitingForLocks(1);
        tool.child.kill('SIGKILL');
        await tool.finished;
      }),
    );
    const halfway = await operator.records();
    await backend.importFile(kind, contents);

    expect([before, finished]).not.toContainEqual(halfway);
    expect(await operator.records()).toEqual(finished);
  },
);

it('says what to do when the database drops an import', async () => {
  await operator.importReferences([formRow(lastForm)]);

  const message = await operator.whileLocked(LOCK_LAST_FORM, async () => {
    const failure = operator
      .importSettlements([bankRow(lastForm)])
      .catch(error => error.message);
    await operator.untilWaitingForLocks(1);
    await backend.services.db.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return failure;
  });

  expect(message).toContain('Run it again to finish it.');
});

it('applies once a file that two operators import at the same time', async () => {
  await operator.importReferences([formRow(lastForm)]);

  const imports = await operator.whileLocked(LOCK_LAST_FORM, async () => {
    const started = [1, 2].map(() =>
      operator.importSettlements([bankRow(lastForm)]),
    );
    await operator.untilWaitingForLocks(2);
    return started;
  });

  const applied = (await Promise.all(imports)).map(
    counts => counts['payments applied'],
  );
  expect(applied.sort()).toEqual([0, 1]);
});

it.each([debtsImport, referencesImport, settlementsImport])(
  'takes a file with no rows to $summary',
  async kind => {
    expect(await backend.importFile(kind, fileOf(kind, []))).toMatchObject({
      'rows read': 0,
    });
  },
);
