import {randomUUID} from 'node:crypto';
import {
  runImport,
  type ImportKind,
  type ImportOptions,
} from '../../server/src/admin/runImport';
import {buildApi} from '../../server/src/http/buildApi';
import {sweep} from '../../server/src/payments/sweep';
import {openServices} from '../../server/src/services';
import {devEnvironment, startBackend, type BackendOptions} from '../backend';
import {createDatabase, dropDatabase} from '../databases';
import {auditMoney} from '../processor/audit';
import {testCards, type TestCard} from '../processor/testCards';
import type {sampleClerks} from '../samples/accounts';
import {withTemporaryFile} from '../withTemporaryFile';
import {apiClient, sampleVehicle, signedInClient} from './apiClient';
import {serverFromSource, startServerProcess} from './serverProcess';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** The real API on its own copy of the sample data, with the steps that many tests share. */
export async function startTestBackend(options: Partial<BackendOptions> = {}) {
  const databaseName = `al_corriente_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await createDatabase(
    databaseName,
    process.env.SAMPLE_TEMPLATE,
  );
  let fixedTime: Date | undefined;
  const backend = await startBackend({
    databaseUrl,
    now: () => fixedTime ?? new Date(),
    ...options,
  });
  const citizen = apiClient(backend.url);
  const otherServerStops: (() => Promise<unknown>)[] = [];

  /** A payment whose checkout is open, with no card entered. */
  async function openCheckout({
    client = citizen,
    vehicle = sampleVehicle,
    key = randomUUID() as string,
  } = {}) {
    const debt = await client.lookUp(vehicle);
    return (await client.startPayment(debt.body.reference, key)).body;
  }

  /** A payment whose card was just entered in the checkout, before the server has heard of it. */
  async function checkOut({
    card = testCards.visa,
    ...payer
  }: Parameters<typeof openCheckout>[0] & {card?: TestCard} = {}) {
    const payment = await openCheckout(payer);
    backend.processor.ledger.pay(payment.processorOrderId, card);
    return payment;
  }

  async function settle(payment: {id: string}) {
    return (await citizen.get(`/payments/${payment.id}`)).body;
  }

  return {
    ...backend,
    databaseUrl,
    citizen,
    openCheckout,
    checkOut,
    settle,
    payByCard: async (payer?: Parameters<typeof checkOut>[0]) =>
      settle(await checkOut(payer)),
    signIn: (clerk?: typeof sampleClerks.north1) =>
      signedInClient(backend.url, clerk),

    sweep: () => sweep(backend.services),

    async finishAndAudit() {
      backend.processor.faults.set();
      // A pass ends at least one claim on a debt, and rivals wait for the next.
      for (let pass = 0; pass < 3; pass++) {
        await sweep(backend.services);
      }
      return auditMoney(backend.services.db, backend.processor.ledger);
    },

    /** A payment that holds its debt's claim, because the processor refused to hear its capture. */
    async claim(payer?: Parameters<typeof checkOut>[0]) {
      const payment = await checkOut(payer);
      backend.processor.faults.next('capture', 'refuse');
      return settle(payment);
    },

    cancel: async (payment: {id: string}) =>
      (await citizen.post(`/payments/${payment.id}/cancel`)).body,

    /** The processor's own record of a payment. */
    orderOf: (payment: {processorOrderId: string}) =>
      backend.processor.ledger.get(payment.processorOrderId).order,

    /** Another API on the same database, processor and clock. */
    async startSecondServer() {
      const {settings, log, clock} = backend.services;
      const services = openServices(settings, log, clock.now);
      const api = await buildApi(services);
      const url = await api.listen({host: '127.0.0.1', port: 0});
      otherServerStops.push(() => api.close().then(() => services.db.end()));
      return {url, citizen: apiClient(url), sweep: () => sweep(services)};
    },

    /** The production entry point as a process, on the same database and processor. It sweeps as it starts. */
    async startProcess(environment: NodeJS.ProcessEnv = {}) {
      const server = await startServerProcess(serverFromSource, {
        ...devEnvironment(databaseUrl, backend.processor),
        ...environment,
      });
      otherServerStops.push(() => server.stop('SIGKILL'));
      return {...server, citizen: apiClient(server.url)};
    },

    /** Stops the server's clock at this instant. */
    setTime(instant: string | Date) {
      fixedTime = new Date(instant);
    },

    passMinutes(minutes: number) {
      fixedTime = new Date(
        backend.services.clock.now().getTime() + minutes * 60_000,
      );
    },

    importFile(
      kind: ImportKind,
      contents: string | Buffer,
      importOptions?: ImportOptions,
    ) {
      return withTemporaryFile(contents, file =>
        runImport(backend.services, kind, file, importOptions),
      );
    },

    async stop() {
      await Promise.all(otherServerStops.map(stop => stop()));
      await backend.stop();
      await dropDatabase(databaseName);
    },
  };
}
