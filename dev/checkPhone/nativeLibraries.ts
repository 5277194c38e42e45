import {readdirSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import type {Platform} from './releaseBundle';
import {projectRoot, reactNative} from './tools';

interface Autolinking {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

/** React Native itself is built in, not linked. */
export const nativeLibraries = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(path.join(projectRoot, 'node_modules', name)).some(
      entry => entry === 'android' || entry.endsWith('.podspec'),
    ),
);

/** The libraries with native code that Gradle or CocoaPods would leave out. */
export async function unlinkedLibraries(platform: Platform): Promise<string[]> {
  const linked: Autolinking = JSON.parse(
    await reactNative('config', `--platform=${platform}`),
  );
  return nativeLibraries.filter(
    name => !linked.dependencies[name]?.platforms[platform],
  );
}

export async function runCodegen(
  platform: Platform,
  folder: string,
): Promise<void> {
  await reactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${folder}`,
  );
}
