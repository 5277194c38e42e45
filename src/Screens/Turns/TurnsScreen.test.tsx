import {screen} from '@testing-library/react-native';
import {sampleClerks} from '../../../dev/samples/accounts';
import {
  openStaffApp,
  pick,
  readyButton,
  tap,
} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const backend = backendForEachTest();

async function colleagueIssuesTurn(...moves: string[]) {
  const colleague = await backend.signIn(sampleClerks.north2);
  const {id} = (await colleague.post('/staff/turns', {serviceType: 'FEES'}))
    .body;
  const move = (name: string) => colleague.post(`/staff/turns/${id}/${name}`);
  for (const name of moves) {
    await move(name);
  }
  return move;
}

async function openTurns() {
  await openStaffApp(backend);
  await tap('Turns');
}

it.each([
  ['Waiting', [], ['Call', 'Cancel']],
  ['Called', ['call'], ['Serve', 'Skip', 'Cancel']],
  ['Skipped', ['call', 'skip'], ['Cancel']],
  ['Served', ['call', 'serve'], []],
  ['Cancelled', ['cancel'], []],
])(
  'offers only the legal moves for a turn that is %s',
  async (state, earlierMoves, offered) => {
    await colleagueIssuesTurn(...earlierMoves);
    await openTurns();
    await screen.findByText(state);

    const labels = screen
      .queryAllByRole('button', {name: /: Turn 1$/})
      .map(move => move.props.accessibilityLabel);

    expect(labels).toEqual(offered.map(move => `${move}: Turn 1`));
  },
);

it('issues a turn for the service that was picked', async () => {
  await openTurns();
  await tap('New turn');
  await pick('Service', 'Registration');

  await tap('Issue turn');

  expect(
    await screen.findByRole('heading', {name: 'Turn 1'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Registration')).toBeOnTheScreen();
});

it("shows a colleague's new turn by itself", async () => {
  await openTurns();
  await screen.findByText('No turns today.');

  await colleagueIssuesTurn();

  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
});

it('says that another clerk moved the turn first, and refreshes', async () => {
  const move = await colleagueIssuesTurn();
  await openTurns();
  await readyButton('Call: Turn 1');
  // The colleague's call lands while this phone's is on its way.
  backend.faults.set(async call => {
    if (call.startsWith('POST')) {
      backend.faults.set();
      await move('call');
    }
    return undefined;
  });

  await tap('Call: Turn 1');

  expect(
    await screen.findByText(/Another clerk moved this turn first/),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Called')).toBeOnTheScreen();
});

it('shows a move at once, without waiting for the list', async () => {
  await colleagueIssuesTurn();
  await openTurns();
  await readyButton('Call: Turn 1');
  backend.faults.set(call =>
    call === 'GET /staff/turns' ? 'hang' : undefined,
  );

  await tap('Call: Turn 1');

  expect(await screen.findByText('Called')).toBeOnTheScreen();
});

it('sends the clerk to the list when a new turn gets no answer', async () => {
  await openTurns();
  await tap('New turn');
  backend.faults.next('POST /staff/turns', 'drop');

  await tap('Issue turn');
  await tap('See the list');

  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
});
