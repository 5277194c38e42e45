import {screen} from '@testing-library/react-native';
import {sampleReferences} from '../../../dev/samples/references';
import {button, openApp, tap, type} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const backend = backendForEachTest();
let phone;

beforeEach(async () => {
  phone = await openApp(backend);
  await tap('Reference Lookup');
});

async function lookUp(reference: string) {
  await type('20-digit reference', reference);
  await tap('Accept');
}

it('finds a reference pasted with spaces and hyphens', async () => {
  await lookUp(' 1207-0044 1809-3355 0219\n');

  expect(
    await screen.findByRole('heading', {name: 'Acta de nacimiento'}),
  ).toBeOnTheScreen();
});

it('gives haptic feedback on Accept', async () => {
  await lookUp(sampleReferences.valid);

  expect(phone.outputs.events).toEqual(['haptic']);
});

it.each([
  ['12070044180933550218', 'The reference is mistyped'],
  [sampleReferences.unknown, 'Reference not found'],
])('answers %s with "%s"', async (reference, message) => {
  await lookUp(reference);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('says why a reference with a letter cannot be accepted', async () => {
  await type('20-digit reference', '12O70044180933550219');

  expect(
    screen.getByRole('alert', {name: 'A reference has only digits.'}),
  ).toBeOnTheScreen();
  expect(button('Accept')).toBeDisabled();
});

it('offers no action on a cancelled reference', async () => {
  await lookUp(sampleReferences.cancelled);
  await screen.findByText('Cancelled');

  expect(screen.getAllByRole('button')).toEqual([button('Back')]);
});
