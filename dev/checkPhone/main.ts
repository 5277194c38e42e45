import {mkdtemp, readdir, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {filesNotForPhones, sampleValuesIn} from './leaks';
import {
  nativeLibraries,
  runCodegen,
  unlinkedLibraries,
} from './nativeLibraries';
import {buildReleaseBundle, platforms, type Platform} from './releaseBundle';
import {projectRoot, run} from './tools';

const BYTECODE_LIMIT_BYTES = 3_500_000;

function megabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

/** Prints what was checked, and fails the run if there is any fault. */
function report(claim: string, faults: string[]): void {
  console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'} ${claim}`);
  for (const fault of faults) {
    console.log(`       ${fault}`);
    process.exitCode = 1;
  }
}

async function checkPlatform(
  platform: Platform,
  folder: string,
): Promise<void> {
  const bundle = await buildReleaseBundle(platform, folder);
  const excess = bundle.bytecode.length - BYTECODE_LIMIT_BYTES;
  report(
    `${platform}: ${megabytes(bundle.bytecode.length)} of Hermes bytecode, limit ${megabytes(BYTECODE_LIMIT_BYTES)}`,
    excess > 0 ? [`${excess} bytes too large`] : [],
  );
  report(
    `${platform}: nothing from dev/, server/, zod or react-native-web`,
    filesNotForPhones(bundle.sourceFiles),
  );
  report(
    `${platform}: no test login, test card or sample vehicle`,
    sampleValuesIn(bundle.bytecode),
  );
  await runCodegen(platform, folder);
  report(
    `${platform}: codegen runs, and all ${nativeLibraries.length} native libraries are autolinked`,
    await unlinkedLibraries(platform),
  );
}

async function checkServerBuild(): Promise<void> {
  await run('npm', ['run', 'build', '--workspace=server']);
  const folder = path.join(projectRoot, 'server/dist');
  const contents = await Promise.all(
    (await readdir(folder)).map(name => readFile(path.join(folder, name))),
  );
  report(
    'server: no test login, test card or sample vehicle',
    sampleValuesIn(Buffer.concat(contents)),
  );
}

async function main(): Promise<void> {
  const folder = await mkdtemp(path.join(tmpdir(), 'al-corriente-phone-'));
  try {
    for (const platform of platforms) {
      await checkPlatform(platform, folder);
    }
    await checkServerBuild();
  } finally {
    await rm(folder, {recursive: true});
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
