import {randomInt} from 'node:crypto';
import {runImport, type Counts} from '../server/src/admin/runImport';
import {settlementsImport} from '../server/src/admin/settlements/settlementsImport';
import {requireReference} from '../server/src/references/lookup';
import type {Services} from '../server/src/services';
import {withTemporaryFile} from './withTemporaryFile';

const BANK = 'Banco del Centro';

/** Imports the file that a bank would send after taking this reference's amount today. */
export async function settleAtBank(
  services: Services,
  reference: string,
): Promise<{bank: string; folio: string; counts: Counts}> {
  const {amountCents} = await requireReference(services.db, reference);
  const amount = (amountCents / 100).toFixed(2);
  const folio = String(randomInt(10_000_000, 100_000_000));
  const contents = [
    'referencia,importe,fecha,banco,folio',
    [reference, amount, services.clock.today(), BANK, folio].join(),
  ].join('\n');
  const counts = await withTemporaryFile(contents, file =>
    runImport(services, settlementsImport, file),
  );
  return {bank: BANK, folio, counts};
}
