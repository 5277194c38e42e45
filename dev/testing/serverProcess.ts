import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import type {Readable} from 'node:stream';
import {text} from 'node:stream/consumers';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** Node's arguments for the production entry point. */
export const serverFromSource = ['--import', 'tsx', 'server/src/main.ts'];
export const builtServer = ['server/dist/main.js'];

export interface Ending {
  exitCode: number | null;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Its standard output from now on, which is thrown away while nobody listens. */
  log: Readable;
  stop(signal?: NodeJS.Signals): Promise<Ending>;
}

/**
 * Runs a server as a process of its own, on a free loopback port.
 * If it ends instead of listening, rejects with an error that is also its Ending.
 */
export function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_ROOT,
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...environment},
  });
  const log = child.stdout.setEncoding('utf8');
  const ended = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], stderr]): Ending => ({exitCode, stderr}),
  );

  function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<Ending> {
    child.kill(signal);
    return ended;
  }

  return new Promise((resolve, reject) => {
    log.on('data', function findAddress(lines: string) {
      const url = lines.match(/listening at (http:[\d/.:]+)/)?.[1];
      if (url && child.pid) {
        log.off('data', findAddress);
        resolve({url, pid: child.pid, log, stop});
      }
    });
    ended.then(
      ending => reject(Object.assign(new Error(ending.stderr), ending)),
      reject,
    );
  });
}
