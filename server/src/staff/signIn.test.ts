import {sampleCentres, sampleClerks} from '../../../dev/samples/accounts';
import {atOnce} from '../../../dev/testing/apiClient';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const backend = backendForEachTest();

const locked = {
  status: 423,
  body: {code: 'SIGN_IN_LOCKED', lockedUntil: '2027-01-15T16:15:00.000Z'},
};

beforeEach(() => backend.setTime('2027-01-15T16:00Z'));

function signIn(changes = {}, server = backend) {
  return server.citizen.post('/staff/sign-in', {
    ...sampleClerks.north1,
    ...changes,
  });
}

async function guessWrong(times: number, changes = {}) {
  const statuses = [];
  for (let guess = 0; guess < times; guess++) {
    statuses.push((await signIn({password: 'wrong', ...changes})).status);
  }
  return statuses;
}

it('lists the centres to choose from', async () => {
  const {body} = await backend.citizen.get('/centres');

  expect(body).toEqual([sampleCentres.north, sampleCentres.south]);
});

it('answers with a token, the user and the centre', async () => {
  expect((await signIn()).body).toEqual({
    token: expect.stringMatching(/^[\w-]{43}$/),
    user: {
      id: expect.any(String),
      username: 'ventanilla1',
      name: 'Ventanilla 1',
      centreId: 'norte',
      roles: ['CLERK'],
    },
    centre: sampleCentres.north,
  });
});

it('ignores case and outer spaces in the name', async () => {
  expect((await signIn({username: ' Ventanilla1 '})).status).toBe(200);
});

it.each([{username: 'nadie'}, {password: 'wrong'}, {centreId: 'sur'}])(
  'gives the same refusal for %j',
  async mistake => {
    expect(await signIn(mistake)).toMatchObject({
      status: 401,
      body: {
        code: 'INVALID_CREDENTIALS',
        message: 'The username, password or centre is wrong.',
      },
    });
  },
);

describe('the lock', () => {
  it.each(['ventanilla1', 'nadie'])(
    'comes with the fifth failure of %s',
    async username => {
      expect(await guessWrong(4, {username})).toEqual([401, 401, 401, 401]);
      expect(await signIn({username, password: 'wrong'})).toMatchObject(locked);
    },
  );

  it('keeps out the right password too', async () => {
    await guessWrong(5);
    backend.passMinutes(14.9);

    expect(await signIn()).toMatchObject(locked);
  });

  it('ends after 15 minutes, whatever was tried meanwhile', async () => {
    await guessWrong(5);
    backend.passMinutes(10);
    await guessWrong(5);
    backend.passMinutes(5);

    expect((await signIn()).status).toBe(200);
  });

  it('counts afresh once it has ended', async () => {
    await guessWrong(5);
    backend.passMinutes(15);

    expect(await guessWrong(5)).toEqual([401, 401, 401, 401, 423]);
  });

  it('counts afresh after a success at the fifth attempt', async () => {
    await guessWrong(4);
    await signIn();

    expect(await guessWrong(5)).toEqual([401, 401, 401, 401, 423]);
  });

  it('is not escaped by another spelling or another centre', async () => {
    await guessWrong(3, {username: 'VENTANILLA1 '});
    await guessWrong(2, {centreId: 'sur'});

    expect(await signIn()).toMatchObject(locked);
  });

  it('is not outrun by guesses sent at once', async () => {
    const replies = await atOnce(20, () => signIn({password: 'wrong'}));

    expect(replies.filter(({status}) => status === 401)).toHaveLength(4);
    expect(replies.filter(({status}) => status === 423)).toHaveLength(16);
  });

  it('holds on every server', async () => {
    await guessWrong(5);

    expect(await signIn({}, await backend.startSecondServer())).toMatchObject(
      locked,
    );
  });

  it('leaves other clerks alone', async () => {
    await guessWrong(5);

    expect((await signIn(sampleClerks.north2)).status).toBe(200);
  });
});
