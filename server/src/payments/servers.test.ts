import {randomUUID} from 'node:crypto';
import {atOnce, spareVehicle} from '../../../dev/testing/apiClient';
import {auditedBackendForEachTest} from '../../../dev/testing/auditedBackend';
import {lockDebt} from '../references/debt';

const backend = auditedBackendForEachTest();

describe('several servers share one database', () => {
  it('charges one of twelve rivals who ask at once', async () => {
    const servers = [backend, await backend.startSecondServer()];
    const rivals = await atOnce(12, () => backend.checkOut());

    await atOnce(12, index =>
      servers[index % 2].citizen.get(`/payments/${rivals[index].id}`),
    );

    expect(backend.processor.ledger.withStatus('CAPTURED')).toHaveLength(1);
  });

  it('gives one folio to a payment that they all settle at once', async () => {
    const servers = [backend, await backend.startSecondServer()];
    const {id} = await backend.checkOut();

    const replies = await atOnce(12, index =>
      servers[index % 2].citizen.get(`/payments/${id}`),
    );

    expect([...new Set(replies.map(({body}) => body.folio))]).toEqual([
      expect.stringMatching(/-0000001$/),
    ]);
  });

  it('makes one payment of a key that reaches them all at once', async () => {
    const servers = [backend, await backend.startSecondServer()];
    const {reference} = (await backend.citizen.lookUp()).body;
    const key = randomUUID();

    const replies = await atOnce(12, index =>
      servers[index % 2].citizen.startPayment(reference, key),
    );

    expect(replies.map(({status}) => status).sort()).toEqual([
      ...Array(11).fill(200),
      201,
    ]);
    expect(backend.processor.ledger.all()).toHaveLength(1);
  });

  it('finishes every payment when they sweep at once', async () => {
    const second = await backend.startSecondServer();
    await atOnce(20, index =>
      backend.checkOut({vehicle: spareVehicle(index + 1)}),
    );

    await Promise.all([backend.sweep(), second.sweep()]);

    expect(backend.processor.ledger.withStatus('CAPTURED')).toHaveLength(20);
  });

  it('frees a debt that a server locked before it fell silent', async () => {
    const second = await backend.startSecondServer();
    const payment = await backend.checkOut();
    const silent = await backend.services.db.connect();
    await silent.query('BEGIN');
    await lockDebt(silent, payment.reference);

    const {body} = await second.citizen.get(`/payments/${payment.id}`);
    silent.release(true);

    expect(body.status).toBe('APPROVED');
  });
});

describe('the server is killed', () => {
  async function startDoomedServer(fatalCall, fault?) {
    const server = await backend.startProcess();
    backend.processor.faults.set(async call => {
      if (call === fatalCall) {
        await server.stop('SIGKILL');
        return fault;
      }
    });

    async function diesDuring(request) {
      await expect(request).rejects.toThrow('fetch failed');
      await server.stop();
      backend.processor.faults.set();
    }
    return {citizen: server.citizen, diesDuring};
  }

  it('recovers the order that it was creating', async () => {
    const {citizen, diesDuring} = await startDoomedServer('create');
    const {reference} = (await citizen.lookUp()).body;
    const key = randomUUID();
    await diesDuring(citizen.startPayment(reference, key));

    const {status} = await backend.payByCard({key});

    expect(status).toBe('APPROVED');
    expect(backend.processor.ledger.all()).toHaveLength(1);
  });

  it.each([
    ['before the claim', 'read', undefined],
    ['between the claim and the capture', 'capture', 'refuse'],
    ['between the capture and the folio', 'capture', undefined],
  ])('finishes a payment that it left %s', async (_name, call, fault) => {
    const {citizen, diesDuring} = await startDoomedServer(call, fault);
    const payment = await backend.checkOut();
    await diesDuring(citizen.get(`/payments/${payment.id}`));

    expect((await backend.settle(payment)).status).toBe('APPROVED');
  });
});
