import {once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {fastify} from 'fastify';
import {drain} from './drain';

it('cuts off a connection that stays silent through the grace', async () => {
  const api = fastify();
  const {port} = new URL(await api.listen({host: '127.0.0.1', port: 0}));
  const silent = connect(port, '127.0.0.1');
  await once(api.server, 'connection');

  await drain(api, 10);

  expect(await text(silent)).toBe('');
});
