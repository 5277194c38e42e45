import {migrate} from '../../server/src/admin/migrate';
import {createDatabase, dropDatabase} from '../databases';
import {loadSamples} from '../samples/loadSamples';

const TEMPLATE = `al_corriente_template_${process.pid}`;

/** Makes the database that each test copies, and tells the test workers its name. */
export async function createSampleTemplate(): Promise<void> {
  await dropDatabase(TEMPLATE).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
  const url = await createDatabase(TEMPLATE);
  await migrate(url);
  await loadSamples(url);
  process.env.SAMPLE_TEMPLATE = TEMPLATE;
}

export function dropSampleTemplate(): Promise<void> {
  return dropDatabase(TEMPLATE);
}
