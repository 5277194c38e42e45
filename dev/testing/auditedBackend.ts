import {cleanAudit} from '../processor/audit';
import {startTestBackend, type TestBackend} from './testBackend';

/**
 * Like backendForEachTest, and each test must also leave the money right: once the processor
 * behaves again and the sweep has run, the database has to agree with the processor's ledger.
 */
export function auditedBackendForEachTest(): TestBackend {
  const backend = {} as TestBackend;
  beforeEach(async () => {
    Object.assign(backend, await startTestBackend());
  });
  afterEach(async () => {
    try {
      expect(await backend.finishAndAudit()).toEqual(cleanAudit);
    } finally {
      await backend.stop();
    }
  });
  return backend;
}
