import {requireReachable} from './database';

it('gives each cause when a host refuses on both IPv6 and IPv4', async () => {
  const refusal = new AggregateError([
    new Error('connect ECONNREFUSED ::1:5432'),
    new Error('connect ECONNREFUSED 127.0.0.1:5432'),
  ]);

  await expect(
    requireReachable({query: () => Promise.reject(refusal)}),
  ).rejects.toThrow(
    'connect ECONNREFUSED ::1:5432, connect ECONNREFUSED 127.0.0.1:5432',
  );
});
