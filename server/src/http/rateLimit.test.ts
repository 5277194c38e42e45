import {sampleClerks} from '../../../dev/samples/accounts';
import {apiClient, atOnce} from '../../../dev/testing/apiClient';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const LIMIT = 5;
const environment = {RATE_LIMIT_PER_MINUTE: String(LIMIT)};

async function statusFor(client, forwardedFor?: string) {
  const headers = forwardedFor && {'x-forwarded-for': forwardedFor};
  return (await client.get('/centres', headers)).status;
}

function exhaustLimit(client, forwardedFor?: string) {
  return atOnce(LIMIT, () => statusFor(client, forwardedFor));
}

describe('behind its proxy', () => {
  const backend = backendForEachTest({environment});

  it('serves an address up to the limit', async () => {
    expect(await exhaustLimit(backend.citizen)).toEqual(Array(LIMIT).fill(200));
  });

  it('then refuses it on every route, and says when to come back', async () => {
    await exhaustLimit(backend.citizen);

    const reply = await backend.citizen.lookUp();

    expect(reply).toMatchObject({status: 429, body: {code: 'RATE_LIMITED'}});
    expect(reply.headers.get('retry-after')).toMatch(/^[1-9]\d?$/);
  });

  it.each([
    ['another address', '192.0.2.1', '192.0.2.2', 200],
    [
      'an address that the caller added itself',
      '192.0.2.1',
      '192.0.2.2, 192.0.2.1',
      429,
    ],
    ['another address of one IPv6 network', '2001:db8::1', '2001:db8::2', 429],
  ])('counts %s rightly', async (_name, first, second, status) => {
    await exhaustLimit(backend.citizen, first);

    expect(await statusFor(backend.citizen, second)).toBe(status);
  });

  it('counts the clerks of one address apart', async () => {
    const busy = await backend.signIn();
    const colleague = await backend.signIn(sampleClerks.north2);
    await exhaustLimit(backend.citizen);

    await exhaustLimit(busy);

    expect([await statusFor(busy), await statusFor(colleague)]).toEqual([
      429, 200,
    ]);
  });

  it('counts a made-up token by its address', async () => {
    await exhaustLimit(backend.citizen);

    const {status} = await apiClient(backend.url, 'made-up').get(
      '/staff/turns',
    );

    expect(status).toBe(429);
  });

  it('does not fail on a caller who hung up before being counted', async () => {
    backend.api.server.once('request', request => request.socket.destroy());
    const reachingRoute = backend.faults.pauseNext('GET /centres');

    await expect(
      statusFor(apiClient(backend.url, 'made-up')),
    ).rejects.toThrow();

    await expect(reachingRoute).resolves.toBeDefined();
  });

  it('never refuses the health check', async () => {
    await exhaustLimit(backend.citizen);

    expect((await backend.citizen.get('/health')).status).toBe(200);
  });
});

describe('reached from elsewhere', () => {
  const backend = backendForEachTest({
    environment: {...environment, TRUST_PROXY: '10.0.0.1'},
  });

  it('does not believe a forwarded address', async () => {
    await exhaustLimit(backend.citizen, '192.0.2.1');

    expect(await statusFor(backend.citizen, '192.0.2.2')).toBe(429);
  });
});
