import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {startBackend, type Backend} from '../../dev/backend';
import {createDatabase, dropDatabase} from '../../dev/databases';
import {signedInClient} from '../../dev/testing/apiClient';
import {startTool} from '../../dev/testing/operator';
import {withTemporaryFile} from '../../dev/withTemporaryFile';

const databaseName = `al_corriente_test_${randomUUID().replaceAll('-', '')}`;
let databaseUrl: string;
let backend: Backend;

const tool = (command: string, input?: string) =>
  startTool(databaseUrl, command.split(' '), input).finished;

const importFile = (kind: string, contents: string) =>
  withTemporaryFile(
    contents,
    file => startTool(databaseUrl, ['import', kind, file]).finished,
  );

beforeEach(async () => {
  databaseUrl = await createDatabase(databaseName);
  backend = await startBackend({databaseUrl});
});

afterEach(async () => {
  await backend.stop();
  await dropDatabase(databaseName);
});

it('takes an empty database to a paid slip', async () => {
  const account = {
    username: 'caja1',
    name: 'Caja',
    centreId: 'norte',
    password: 'una clave muy larga',
  };
  await tool('migrate');
  await tool('centre add norte Norte');
  await tool(
    'staff add caja1 --name Caja --centre norte',
    `${account.password}\n`,
  );
  await importFile(
    'debts',
    'placa,serie,descripcion,ejercicio,concepto,importe\nABC1234,3N1CN7AD5KL84X7K2,VERSA,2027,Refrendo,1177',
  );
  const clerk = await signedInClient(backend.url, account);
  const {reference} = (await clerk.lookUp()).body;

  await importFile(
    'settlements',
    `referencia,importe,fecha,banco,folio\n${reference},1177,15/01/2025,Banco del Valle,501`,
  );

  expect((await clerk.get(`/references/${reference}`)).body).toMatchObject({
    status: 'PAID',
    paidAt: '2025-01-15T18:00:00.000Z',
    folio: '501',
  });
  expect((await clerk.lookUp()).body.totalCents).toBe(0);
});

it('asks for the migration first', async () => {
  expect(await tool('export exceptions')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('"migrate"'),
  });
});

it.each(['migrate', 'export exceptions'])(
  'says that %s cannot reach the database',
  async command => {
    const listener = createServer().listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const {port} = listener.address() as AddressInfo;
    await once(listener.close(), 'close');

    const {finished} = startTool(
      `postgres://localhost:${port}/none`,
      command.split(' '),
    );

    expect(await finished).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/DATABASE_URL.*ECONNREFUSED/),
    });
  },
);

it("names an import's columns in its help", async () => {
  expect((await tool('import settlements --help')).stdout).toContain(
    'referencia, importe, fecha, banco, folio',
  );
});

describe('on a migrated database', () => {
  beforeEach(() => tool('migrate'));

  it.each([
    ['import debts missing.csv', 'There is no file "missing.csv".'],
    ['import debts server', '"server" is a folder, not a file.'],
    [
      'import debts README.md --encoding ansi',
      '--encoding "ansi" is not known.',
    ],
    [
      'export payments --from 2027-02-30 --to 2027-03-01',
      '"2027-02-30" is not a date',
    ],
    [
      'export payments --from 2027-02-02 --to 01/02/2027',
      '--from 2027-02-02 is after --to 2027-02-01.',
    ],
    ['staff password nadie', 'There is no account "nadie".'],
    ['staff disable nadie', 'There is no account "nadie".'],
  ])('fails plainly on: %s', async (command, message) => {
    expect(await tool(command)).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });

  it("lists a bad file's faults and fails", async () => {
    const result = await importFile(
      'debts',
      'placa,serie,descripcion,ejercicio,concepto,importe\nABC1234,,VERSA,,,',
    );

    expect(result).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(
        'line 2, serie: is empty\nNothing was changed.',
      ),
    });
  });

  it('writes nothing but CSV, marked as UTF-8, on standard output', async () => {
    await importFile(
      'settlements',
      'referencia,importe,fecha,banco,folio\n12070044180933550219,147,2027-01-04,Unión;=1,007',
    );

    const {stdout} = await tool('export exceptions');

    expect(stdout.split('\n')).toEqual([
      expect.stringMatching(/^\uFEFFexcepcion,por_aclarar,referencia,/),
      `UNKNOWN_REFERENCE,147.00,'12070044180933550219,147.00,2027-01-04,"Unión;=1",'007,BANK,,,,,,,,,,,`,
      '',
    ]);
  });
});
