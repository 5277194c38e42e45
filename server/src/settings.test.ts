import {
  readSettings,
  serverSettingsSchema,
  toolSettingsSchema,
} from './settings';

const required = {
  DATABASE_URL: 'postgres://api:secret@db.example/al_corriente',
  PUBLIC_URL: 'https://pagos.example',
  CARD_PROCESSOR_URL: 'https://gateway.example/v1',
  CARD_PROCESSOR_KEY: 'secret',
  BANK_AGREEMENTS: '[{"bank": "Banco del Centro", "agreement": "104233"}]',
};

function read(changes = {}) {
  return readSettings(serverSettingsSchema, {...required, ...changes});
}

it('fills in the defaults', () => {
  expect(read()).toEqual({
    ...required,
    BANK_AGREEMENTS: [{bank: 'Banco del Centro', agreement: '104233'}],
    HOST: '127.0.0.1',
    PORT: 4000,
    TRUST_PROXY: 'loopback',
    TIME_ZONE: 'America/Mexico_City',
    RATE_LIMIT_PER_MINUTE: 300,
    SWEEP_SECONDS: 30,
  });
});

it('names every missing setting at once', () => {
  const faults = Object.keys(required).map(
    name => `Setting ${name}: is required`,
  );

  expect(() => readSettings(serverSettingsSchema, {})).toThrow(
    faults.join('\n'),
  );
});

it.each([
  ['PUBLIC_URL', 'http://localhost:4000'],
  ['CARD_PROCESSOR_URL', 'http://127.0.0.1:4001'],
  ['CARD_PROCESSOR_URL', 'http://[::1]:4001'],
  ['TRUST_PROXY', 'loopback, 10.0.0.7,172.16.0.0/12, fd00::/8'],
  ['TIME_ZONE', 'America/Tijuana'],
])('takes %s=%s', (name, value) => {
  expect(read({[name]: value})[name]).toBe(value);
});

it('drops the last slash of an address', () => {
  expect(read({PUBLIC_URL: 'https://pagos.example/api/'}).PUBLIC_URL).toBe(
    'https://pagos.example/api',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://db.example'],
  ['PUBLIC_URL', 'pagos.example'],
  ['PUBLIC_URL', 'http://pagos.example'],
  ['PUBLIC_URL', 'https://pagos.example/?app'],
  ['CARD_PROCESSOR_URL', 'http://localhost.example'],
  ['CARD_PROCESSOR_KEY', ''],
  ['CARD_PROCESSOR_KEY', 'two\nlines'],
  ['BANK_AGREEMENTS', 'Banco del Centro'],
  ['BANK_AGREEMENTS', '[]'],
  ['BANK_AGREEMENTS', '[{"bank": "Banco del Centro"}]'],
  ['PORT', ''],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TIME_ZONE', 'Mexico'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['SWEEP_SECONDS', '30s'],
])('refuses %s=%j by name', (name, value) => {
  expect(() => read({[name]: value})).toThrow(`Setting ${name}`);
});

it('does not repeat a bad value, which may hold a password', () => {
  expect(() => read({DATABASE_URL: 'mysql://api:secret@db.example'})).toThrow(
    new Error('Setting DATABASE_URL: must start with postgres://'),
  );
});

it("asks the operator's tool for the database alone", () => {
  const {DATABASE_URL} = required;

  expect(readSettings(toolSettingsSchema, {DATABASE_URL})).toEqual({
    DATABASE_URL,
    TIME_ZONE: 'America/Mexico_City',
  });
});
