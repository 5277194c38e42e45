import type {BackendOptions} from '../backend';
import {startTestBackend, type TestBackend} from './testBackend';

/** Gives each Jest test in the file a fresh backend, always reached through the returned object. */
export function backendForEachTest(
  options?: Partial<BackendOptions>,
): TestBackend {
  const backend = {} as TestBackend;
  beforeEach(async () => {
    Object.assign(backend, await startTestBackend(options));
  });
  afterEach(() => backend.stop());
  return backend;
}
