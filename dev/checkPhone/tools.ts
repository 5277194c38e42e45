import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const projectRoot = path.join(__dirname, '../..');

/** Answers with what the program printed. Rejects, with all of its output, if it fails. */
export async function run(program: string, args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(program, args, {
    cwd: projectRoot,
    maxBuffer: Infinity,
  });
  return stdout;
}

export function reactNative(...args: string[]): Promise<string> {
  const cli = path.join(projectRoot, 'node_modules/react-native/cli.js');
  return run(process.execPath, [cli, ...args]);
}
