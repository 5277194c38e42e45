import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {databaseUrl} from '../../dev/databases';
import {atOnce} from '../../dev/testing/apiClient';
import {backendForEachTest} from '../../dev/testing/backendForEachTest';

const backend = backendForEachTest();

describe('refuses to start', () => {
  async function expectRefusal(environment, message) {
    await expect(backend.startProcess(environment)).rejects.toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(message),
    });
  }

  it('with a bad setting', async () => {
    await expectRefusal(
      {PUBLIC_URL: 'http://pagos.example'},
      /^Setting PUBLIC_URL: must be HTTPS unless it is loopback\n$/,
    );
  });

  it.each([
    ['was never migrated', 'DROP TABLE pgmigrations'],
    ['lacks a migration', 'DELETE FROM pgmigrations WHERE id = 1'],
  ])('on a database that %s', async (_name, sql) => {
    await backend.services.db.query(sql);

    await expectRefusal({}, /Run the "migrate" command/);
  });

  it('when nothing listens at the address of the database', async () => {
    await backend.processor.stop();
    const closedPort = new URL(backend.processor.url).port;

    await expectRefusal(
      {DATABASE_URL: `postgres://localhost:${closedPort}/api`},
      /DATABASE_URL.*ECONNREFUSED/,
    );
  });

  it('on a database that does not exist', async () => {
    await expectRefusal(
      {DATABASE_URL: databaseUrl('al_corriente_missing')},
      /DATABASE_URL.*al_corriente_missing/,
    );
  });

  it('on a port that is taken', async () => {
    await expectRefusal({PORT: new URL(backend.url).port}, /already in use/);
  });
});

it('sweeps by itself', async () => {
  const payment = await backend.checkOut();
  const capturing = backend.processor.faults.pauseNext('capture');

  const server = await backend.startProcess();
  (await capturing)();
  await server.stop();

  const {body} = await backend.citizen.get(`/references/${payment.reference}`);
  expect(body.status).toBe('PAID');
});

it('serves none of the routes of dev/', async () => {
  const {citizen} = await backend.startProcess();

  expect((await citizen.post('/dev/settlements', {})).status).toBe(404);
});

describe('on SIGTERM', () => {
  async function untilClosed({citizen}) {
    while (await citizen.get('/health').catch(() => false)) {
      await sleep(10);
    }
  }

  it('finishes the payment that it is capturing, and then exits', async () => {
    const server = await backend.startProcess();
    const payment = await backend.checkOut();
    const capturing = backend.processor.faults.pauseNext('capture');
    const settling = server.citizen.get(`/payments/${payment.id}`);
    const resume = await capturing;

    const ending = server.stop('SIGTERM');
    await untilClosed(server);
    resume();

    expect((await settling).body.status).toBe('APPROVED');
    expect(await ending).toEqual({exitCode: 0, stderr: ''});
  });

  it('records a capture whose phone has hung up', async () => {
    const server = await backend.startProcess();
    const {id, reference} = await backend.checkOut();
    const capturing = backend.processor.faults.pauseNext('capture');
    const phone = connect(new URL(server.url).port, '127.0.0.1');
    phone.write(`GET /payments/${id} HTTP/1.1\r\nHost: api\r\n\r\n`);
    const resume = await capturing;
    phone.destroy();

    const ending = server.stop('SIGTERM');
    await untilClosed(server);
    resume();
    await ending;

    const {body} = await backend.citizen.get(`/references/${reference}`);
    expect(body.status).toBe('PAID');
  });

  it('exits although the reader of its log has gone', async () => {
    const server = await backend.startProcess();
    await server.citizen.lookUp();
    server.log.destroy();

    expect((await server.stop('SIGTERM')).exitCode).toBe(0);
  });

  it('flushes its log', async () => {
    const server = await backend.startProcess();
    const log = text(server.log);
    await atOnce(5, () => server.citizen.lookUp());

    await server.stop('SIGTERM');

    expect((await log).match(/"route":"\/vehicle-debt"/g)).toHaveLength(5);
  });
});

describe('when PostgreSQL drops its connections', () => {
  const ITS_CONNECTIONS =
    "pg_stat_activity WHERE datname = current_database() AND application_name = 'dropped'";

  let server;

  beforeEach(async () => {
    server = await backend.startProcess({PGAPPNAME: 'dropped'});
  });

  async function dropConnections(condition = 'true') {
    const sql = `SELECT pg_terminate_backend(pid, 10000) FROM ${ITS_CONNECTIONS} AND ${condition}`;
    while ((await backend.services.db.query(sql)).rowCount === 0) {
      await sleep(10);
    }
  }

  it('carries on with new ones', async () => {
    await atOnce(10, () => server.citizen.lookUp());

    await dropConnections();

    expect((await server.citizen.lookUp()).status).toBe(200);
  });

  it('fails the request that was in a transaction, and finishes its payment at the next', async () => {
    const {id} = await backend.checkOut();
    const blocker = await backend.services.db.connect();
    await blocker.query('BEGIN; SELECT FROM vehicles FOR UPDATE');
    const interrupted = server.citizen.get(`/payments/${id}`);

    await dropConnections("wait_event_type = 'Lock'");
    blocker.release(true);

    expect((await interrupted).body.code).toBe('INTERNAL_ERROR');
    expect((await server.citizen.get(`/payments/${id}`)).body.status).toBe(
      'APPROVED',
    );
  });
});
