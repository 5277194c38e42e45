import path from 'node:path';
import {addCentre, addStaff} from '../../server/src/admin/accounts';
import {debtsImport} from '../../server/src/admin/debts/debtsImport';
import {referencesImport} from '../../server/src/admin/references/referencesImport';
import {runImport} from '../../server/src/admin/runImport';
import {settlementsImport} from '../../server/src/admin/settlements/settlementsImport';
import {createClock} from '../../server/src/clock';
import {openDatabase} from '../../server/src/database';
import {sampleCentres, sampleClerks} from './accounts';

function sampleFile(name: string): string {
  return path.join(__dirname, name);
}

/** Fills a migrated, empty database through the operator's own code. */
export async function loadSamples(databaseUrl: string): Promise<void> {
  const db = openDatabase(databaseUrl);
  const services = {db, clock: createClock('America/Mexico_City')};
  try {
    await Promise.all(
      Object.values(sampleCentres).map(centre => addCentre(db, centre)),
    );
    await Promise.all(
      Object.values(sampleClerks).map(clerk => addStaff(db, clerk)),
    );
    await runImport(services, debtsImport, sampleFile('debts.csv'));
    await runImport(services, referencesImport, sampleFile('references.csv'));
    await runImport(services, settlementsImport, sampleFile('settlements.csv'));
  } finally {
    await db.end();
  }
}
