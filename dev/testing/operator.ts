import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {PassThrough} from 'node:stream';
import {buffer, text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {parse} from 'csv-parse/sync';
import {debtsImport} from '../../server/src/admin/debts/debtsImport';
import {
  exceptionsReport,
  paymentsReport,
} from '../../server/src/admin/exports/reports';
import {
  writeReport,
  type Report,
} from '../../server/src/admin/exports/writeReport';
import {referencesImport} from '../../server/src/admin/references/referencesImport';
import type {ImportKind, ImportOptions} from '../../server/src/admin/runImport';
import {settlementsImport} from '../../server/src/admin/settlements/settlementsImport';
import {checkDigit} from '../../server/src/references/checkDigit';
import type {TestBackend} from './testBackend';

const TOOL = path.join(__dirname, '../../server/src/admin.ts');

/** An F7 reference that is not among the samples. */
export function newReference(number: number) {
  const digits = `17${String(number).padStart(17, '0')}`;
  return digits + checkDigit(digits);
}

export function formRow(
  reference: string,
  {
    concept = 'Acta',
    amount = '147.00',
    expires = '2027-01-31',
    status = '',
  } = {},
) {
  return [reference, concept, 'Registro Civil', amount, expires, status].join();
}

export function bankRow(
  reference: string,
  {
    amount = '147.00',
    date = '2027-01-15',
    bank = 'Banco del Valle',
    folio = '501',
  } = {},
) {
  return [reference, amount, date, bank, folio].join();
}

export function fileOf(kind: ImportKind, rows: string[]) {
  return [kind.format.columns.join(), ...rows, ''].join('\n');
}

/** What an operator does, on a test's backend. */
export function operatorOf(backend: TestBackend) {
  const importer =
    (kind: ImportKind) => (rows: string[], options?: ImportOptions) =>
      backend.importFile(kind, fileOf(kind, rows), options);

  async function read(report: Report) {
    const output = new PassThrough();
    const csv = buffer(output);
    await writeReport(backend.services.db, report, output);
    output.end();
    return parse<Record<string, string>>(await csv, {bom: true, columns: true});
  }

  return {
    importDebts: importer(debtsImport),
    importReferences: importer(referencesImport),
    importSettlements: importer(settlementsImport),
    exportPayments: (from = '2027-01-05', to = '2027-12-31') =>
      read(paymentsReport(backend.services.clock, from, to)),
    exportExceptions: () => read(exceptionsReport(backend.services.clock)),
    statusOf: async (reference: string) =>
      (await backend.citizen.get(`/references/${reference}`)).body,

    /** Everything that an import can change. */
    async records() {
      const {rows} = await backend.services.db.query(`
        SELECT to_jsonb(vehicles) - 'id' AS record FROM vehicles
        UNION ALL SELECT to_jsonb(payment_references) FROM payment_references
        UNION ALL SELECT to_jsonb(bank_payments) - 'id' FROM bank_payments
        ORDER BY 1`);
      return rows;
    },

    /** Runs `work` while another transaction holds the locks that this statement takes. */
    async whileLocked<Result>(statement: string, work: () => Promise<Result>) {
      const rival = await backend.services.db.connect();
      try {
        await rival.query(`BEGIN; ${statement}`);
        return await work();
      } finally {
        await rival.query('ROLLBACK');
        rival.release();
      }
    },

    async untilWaitingForLocks(connections: number) {
      const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
      while (
        (await backend.services.db.query(waiting)).rowCount !== connections
      ) {
        await sleep(20);
      }
    },
  };
}

/** Starts the operator's tool as a process of its own. */
export function startTool(databaseUrl: string, args: string[], input = '') {
  const child = spawn(process.execPath, ['--import', 'tsx', TOOL, ...args], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      TIME_ZONE: 'America/Mexico_City',
    },
  });
  child.stdin.end(input);
  const finished = Promise.all([
    buffer(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]).then(([stdout, stderr, [code]]) => ({
    code,
    stdout: stdout.toString(),
    stderr,
  }));
  return {child, finished};
}
