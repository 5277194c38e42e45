import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {projectRoot, reactNative, run} from './tools';

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

export interface ReleaseBundle {
  bytecode: Buffer;
  /** Relative to the project's root. */
  sourceFiles: string[];
}

const hermesc = path.join(
  projectRoot,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

/** Bundles and compiles with the options that Gradle and Xcode give for a release. */
export async function buildReleaseBundle(
  platform: Platform,
  folder: string,
): Promise<ReleaseBundle> {
  const script = path.join(folder, `${platform}.js`);
  const sourceMap = `${script}.map`;
  const bytecode = path.join(folder, `${platform}.hbc`);

  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
  );
  await run(hermesc, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    `-out=${bytecode}`,
    script,
  ]);

  const {sources}: {sources: string[]} = JSON.parse(
    await readFile(sourceMap, 'utf8'),
  );
  return {
    bytecode: await readFile(bytecode),
    sourceFiles: sources.map(file => path.relative(projectRoot, file)),
  };
}
