import {parseArgs} from 'node:util';
import {migrate} from '../server/src/admin/migrate';
import {startSweeping} from '../server/src/payments/sweep';
import {startBackend} from './backend';
import {
  createDatabase,
  databaseExists,
  databaseUrl,
  dropDatabase,
} from './databases';
import {viteConfig} from './preview/viteConfig';
import {loadSamples} from './samples/loadSamples';
import {thingsToTry} from './samples/thingsToTry';

const DATABASE = 'al_corriente_dev';
const PREVIEW_PORT = 5173;

async function prepareDatabase(reset: boolean): Promise<string> {
  const url = databaseUrl(DATABASE);
  if (!reset && (await databaseExists(DATABASE))) {
    await migrate(url);
    return url;
  }
  await dropDatabase(DATABASE);
  await createDatabase(DATABASE);
  try {
    await migrate(url);
    await loadSamples(url);
  } catch (error) {
    // A half-filled database would pass for a finished one at the next start.
    await dropDatabase(DATABASE);
    throw error;
  }
  return url;
}

async function main(): Promise<void> {
  const {reset} = parseArgs({
    options: {reset: {type: 'boolean', default: false}},
  }).values;
  const backend = await startBackend({
    databaseUrl: await prepareDatabase(reset),
    apiPort: 4000,
    processorPort: 4001,
  });
  startSweeping(backend.services);

  const {createServer, mergeConfig} = await import('vite');
  const preview = await createServer(
    mergeConfig(viteConfig(backend.url), {
      server: {port: PREVIEW_PORT, strictPort: true},
    }),
  );
  await preview.listen();

  console.log(`\nAl Corriente is at http://127.0.0.1:${PREVIEW_PORT}`);
  console.log(
    `API: ${backend.url}   Stand-in card processor: ${backend.processor.url}`,
  );
  for (const [heading, lines] of Object.entries(thingsToTry)) {
    console.log(['', heading, ...lines.map(line => `  ${line}`)].join('\n'));
  }
  console.log(
    '\nCtrl-C stops everything. `npm run dev -- --reset` starts from fresh sample data.',
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
