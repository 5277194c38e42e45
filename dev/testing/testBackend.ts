import {randomUUID} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  runImport,
  type ImportKind,
  type ImportOptions,
} from '../../server/src/admin/runImport';
import {startBackend, type BackendOptions} from '../backend';
import {createDatabase, dropDatabase} from '../databases';
import {testCards, type TestCard} from '../processor/testCards';
import type {sampleClerks} from '../samples/accounts';
import {apiClient, sampleVehicle, signedInClient} from './apiClient';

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

  /** A payment whose card was just entered in the checkout, before the server has heard of it. */
  async function checkOut({
    client = citizen,
    vehicle = sampleVehicle,
    card = testCards.visa as TestCard,
  } = {}) {
    const debt = await client.lookUp(vehicle);
    const payment = await client.startPayment(debt.body.reference);
    backend.processor.ledger.pay(payment.body.processorOrderId, card);
    return payment.body;
  }

  async function settle(payment: {id: string}) {
    return (await citizen.get(`/payments/${payment.id}`)).body;
  }

  return {
    ...backend,
    databaseUrl,
    citizen,
    checkOut,
    settle,
    payByCard: async (payer?: Parameters<typeof checkOut>[0]) =>
      settle(await checkOut(payer)),
    signIn: (clerk?: typeof sampleClerks.north1) =>
      signedInClient(backend.url, clerk),

    /** Stops the server's clock at this instant. */
    setTime(instant: string | Date) {
      fixedTime = new Date(instant);
    },

    passMinutes(minutes: number) {
      fixedTime = new Date(
        backend.services.clock.now().getTime() + minutes * 60_000,
      );
    },

    async importFile(
      kind: ImportKind,
      contents: string | Buffer,
      importOptions?: ImportOptions,
    ) {
      const folder = await mkdtemp(path.join(tmpdir(), 'al-corriente-'));
      try {
        await writeFile(path.join(folder, 'file.csv'), contents);
        return await runImport(
          backend.services,
          kind,
          path.join(folder, 'file.csv'),
          importOptions,
        );
      } finally {
        await rm(folder, {recursive: true});
      }
    },

    async stop() {
      await backend.stop();
      await dropDatabase(databaseName);
    },
  };
}
