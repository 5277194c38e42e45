import {readFileSync} from 'node:fs';
import {errorStatuses} from '@al-corriente/contract';
import {describeApi, OPENAPI_FILE} from './describeApi';

const written = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));

const operations = Object.entries(written.paths).flatMap(([path, methods]) =>
  Object.values(methods).map(operation => ({path, ...operation})),
);

it('is current in docs/openapi.json (if not, run `npm run openapi`)', async () => {
  expect(written).toEqual(await describeApi());
});

it('asks for the token on every staff route but sign-in, and nowhere else', () => {
  const secured = operations.filter(({security}) => security.length > 0);

  expect(secured).toEqual(
    operations.filter(({path}) => /^\/staff\/(?!sign-in)/.test(path)),
  );
});

it('names a route for every error that a route can answer', () => {
  const described = operations
    .flatMap(({responses}) => Object.values(responses))
    .flatMap(({description}) => description.split(' or '));

  expect(
    Object.keys(errorStatuses).filter(code => !described.includes(code)),
  ).toEqual(['ROUTE_NOT_FOUND']);
});
