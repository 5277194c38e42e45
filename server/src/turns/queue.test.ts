import {randomUUID} from 'node:crypto';
import {sampleClerks} from '../../../dev/samples/accounts';
import {apiClient, atOnce} from '../../../dev/testing/apiClient';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const backend = backendForEachTest();

let clerk;

beforeEach(async () => {
  backend.setTime('2027-01-15T17:50-06:00');
  clerk = await backend.signIn();
});

async function issue(issuer = clerk, name?: string | null) {
  return (await issuer.post('/staff/turns', {serviceType: 'FEES', name})).body;
}

function move(turn, name: string, mover = clerk) {
  return mover.post(`/staff/turns/${turn.id}/${name}`);
}

async function turnThatIs(state: string) {
  const turn = await issue();
  const way = {
    WAITING: [],
    CALLED: ['call'],
    SERVED: ['call', 'serve'],
    SKIPPED: ['call', 'skip'],
    CANCELLED: ['cancel'],
  }[state];
  for (const name of way) {
    await move(turn, name);
  }
  return turn;
}

it('issues a waiting turn', async () => {
  expect(
    await clerk.post('/staff/turns', {serviceType: 'REGISTRATION'}),
  ).toMatchObject({
    status: 201,
    body: {
      number: 1,
      centreId: 'norte',
      serviceType: 'REGISTRATION',
      state: 'WAITING',
      calledAt: null,
    },
  });
});

it.each([
  ['<b>Peña & "Hijos"</b>', '<b>Peña & "Hijos"</b>'],
  ['  ', null],
  [null, null],
])('stores the name %j as %j', async (typed, stored) => {
  expect((await issue(clerk, typed)).name).toBe(stored);
});

it('numbers forty turns issued at once, on two servers, from 1 to 40', async () => {
  const {url} = await backend.startSecondServer();
  const clerks = [clerk, apiClient(url, clerk.token)];

  const turns = await atOnce(40, index => issue(clerks[index % 2]));

  expect(turns.map(({number}) => number).sort((a, b) => a - b)).toEqual(
    turns.map((_, index) => index + 1),
  );
});

it('lists the turns in order, and never gives a number again', async () => {
  await turnThatIs('SERVED');
  await turnThatIs('CANCELLED');
  await issue();

  expect((await clerk.get('/staff/turns')).body).toMatchObject([
    {number: 1, state: 'SERVED'},
    {number: 2, state: 'CANCELLED'},
    {number: 3, state: 'WAITING'},
  ]);
});

it.each([
  ['2027-01-15T23:59-06:00', [1, 2]],
  ['2027-01-16T00:00-06:00', [1]],
])(
  "restarts at the state's midnight: after another turn at %s the list is %j",
  async (time, numbers) => {
    await issue();
    backend.setTime(time);
    clerk = await backend.signIn();

    await issue();

    const {body} = await clerk.get('/staff/turns');
    expect(body.map(({number}) => number)).toEqual(numbers);
  },
);

it.each([
  ['WAITING', {call: 'CALLED', serve: 409, skip: 409, cancel: 'CANCELLED'}],
  [
    'CALLED',
    {call: 409, serve: 'SERVED', skip: 'SKIPPED', cancel: 'CANCELLED'},
  ],
  ['SKIPPED', {call: 409, serve: 409, skip: 409, cancel: 'CANCELLED'}],
  ['SERVED', {call: 409, serve: 409, skip: 409, cancel: 409}],
  ['CANCELLED', {call: 409, serve: 409, skip: 409, cancel: 409}],
])('moves a %s turn only as the rules allow', async (state, expected) => {
  const outcomes = {};

  for (const name of Object.keys(expected)) {
    const {status, body} = await move(await turnThatIs(state), name);
    outcomes[name] = body.state ?? status;
  }

  expect(outcomes).toEqual(expected);
});

it('remembers when a served turn was called', async () => {
  const turn = await turnThatIs('CALLED');
  backend.passMinutes(5);

  expect((await move(turn, 'serve')).body.calledAt).toBe(
    '2027-01-15T23:50:00.000Z',
  );
});

it('lets only one of two clerks call a turn', async () => {
  const turn = await issue();

  const replies = await atOnce(2, () => move(turn, 'call'));

  expect(replies.map(({body}) => body.state ?? body.code).sort()).toEqual([
    'CALLED',
    'ILLEGAL_TURN_MOVE',
  ]);
});

it('answers 404 for a turn that does not exist', async () => {
  expect((await move({id: randomUUID()}, 'call')).status).toBe(404);
});

describe('another centre', () => {
  let south;
  let turn;

  beforeEach(async () => {
    south = await backend.signIn(sampleClerks.south);
    turn = await issue();
  });

  it('has numbers of its own', async () => {
    expect((await issue(south)).number).toBe(1);
  });

  it('does not see the turn', async () => {
    expect((await south.get('/staff/turns')).body).toEqual([]);
  });

  it('cannot move the turn', async () => {
    expect(await move(turn, 'call', south)).toMatchObject({
      status: 404,
      body: {code: 'TURN_NOT_FOUND'},
    });
  });
});
