import {atOnce, spareVehicle} from '../../../dev/testing/apiClient';
import {auditedBackendForEachTest} from '../../../dev/testing/auditedBackend';
import {startSweeping} from './sweep';

const backend = auditedBackendForEachTest();

beforeEach(() => backend.setTime('2027-01-15T10:00-06:00'));

it('leaves a checkout open for 30 minutes', async () => {
  const payment = await backend.openCheckout();
  backend.passMinutes(30);

  await backend.sweep();

  expect((await backend.settle(payment)).status).toBe('CREATED');
});

it('cancels and voids a checkout older than that', async () => {
  const payment = await backend.openCheckout();
  backend.passMinutes(31);

  await backend.sweep();

  expect(await backend.settle(payment)).toMatchObject({
    status: 'CANCELLED',
    reason: 'ABANDONED',
  });
  expect(backend.orderOf(payment).status).toBe('CANCELLED');
});

it('never gives up on a claim', async () => {
  const payment = await backend.claim();
  backend.passMinutes(60 * 24 * 40);
  backend.processor.faults.next('read', 'refuse');

  await backend.sweep();

  expect((await backend.settle(payment)).status).toBe('APPROVED');
});

it('creates no order for a payment that has none', async () => {
  backend.processor.faults.next('create', 'refuse');
  await backend.openCheckout();

  await backend.sweep();

  expect(backend.processor.ledger.all()).toEqual([]);
});

it('voids an order that arrived after its payment was abandoned', async () => {
  const paused = backend.processor.faults.pauseNext('create');
  const opening = backend.openCheckout();
  const resume = await paused;
  backend.passMinutes(31);
  await backend.sweep();
  resume();
  const payment = await opening;

  await backend.sweep();

  expect(backend.orderOf(payment).status).toBe('CANCELLED');
});

it.each(['refuse', 'drop'] as const)(
  'voids again after a %s, until the processor says that the order is final',
  async fault => {
    await backend.cancel(await backend.checkOut());
    const voids = jest.spyOn(backend.services.processor, 'voidOrder');
    backend.processor.faults.next('void', fault);

    await backend.sweep();
    await backend.sweep();
    await backend.sweep();

    expect(voids).toHaveBeenCalledTimes(2);
  },
);

it('takes a claim before older payments', async () => {
  await atOnce(15, () => backend.openCheckout({vehicle: spareVehicle(1)}));
  const claimed = await backend.claim();
  const reads = jest.spyOn(backend.services.processor, 'readOrder');

  await backend.sweep();

  expect(reads.mock.calls.slice(0, 10).flat()).toContain(
    claimed.processorOrderId,
  );
});

it('ends its pass although new payments keep coming, so that the older ones get another turn', async () => {
  await backend.openCheckout();
  let reads = 0;
  backend.processor.faults.set(async call => {
    if (call === 'read' && ++reads < 10) {
      await backend.openCheckout();
    }
  });

  await backend.sweep();

  expect(reads).toBe(1);
});

describe('left running', () => {
  function startEagerSweeping() {
    const {services} = backend;
    return startSweeping({
      ...services,
      settings: {...services.settings, SWEEP_SECONDS: 0.001},
    });
  }

  it('comes back to a payment that it could not finish', async () => {
    const payment = await backend.checkOut();
    backend.processor.faults.next('read', 'refuse');
    const capturing = backend.processor.faults.pauseNext('capture');

    const stop = startEagerSweeping();
    const resume = await capturing;
    resume();
    await stop();

    expect(backend.orderOf(payment).status).toBe('CAPTURED');
  });

  it('finishes the ten payments in hand when it is stopped', async () => {
    await atOnce(15, index =>
      backend.checkOut({vehicle: spareVehicle(index + 1)}),
    );
    const capturing = backend.processor.faults.pauseNext('capture');
    const stop = startEagerSweeping();
    const resume = await capturing;

    const stopped = stop();
    resume();
    await stopped;

    expect(backend.processor.ledger.withStatus('CAPTURED')).toHaveLength(10);
  });
});
