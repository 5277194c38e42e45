import {
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../../App';
import {testCards, type TestCard} from '../../processor/testCards';
import {sampleVehicle} from '../apiClient';
import type {TestBackend} from '../testBackend';
import {launchStore, type LaunchOptions, type TestPhone} from './testPhone';

// Every control is found by its role and label, as a screen reader finds it.

configure({asyncUtilTimeout: 15_000});

beforeEach(() => {
  // A real server answers in its own time, so tests wait for what they expect instead of wrapping it in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // The dropdown opens only once it has been measured.
  View.prototype.measureInWindow = report => report(16, 200, 358, 52);
});

const metrics = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

function showApp({store, device}: TestPhone) {
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App store={store} device={device} />
    </SafeAreaProvider>,
  );
}

export async function openApp(backend: TestBackend, options?: LaunchOptions) {
  const phone = await launchStore(backend.url, options);
  showApp(phone);
  return phone;
}

/** Opens on Internal Home. */
export async function openStaffApp(
  backend: TestBackend,
  options?: LaunchOptions,
) {
  const phone = await launchStore(backend.url, options);
  await phone.signIn();
  showApp(phone);
  return phone;
}

export async function restartApp(
  backend: TestBackend,
  phone: TestPhone,
  options?: LaunchOptions,
) {
  screen.unmount();
  return openApp(backend, {...options, disk: await phone.close()});
}

export function button(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

export async function readyButton(name: string | RegExp) {
  await waitFor(() => {
    expect(button(name)).toBeEnabled();
    expect(button(name)).not.toHaveStyle({pointerEvents: 'none'});
  });
  return button(name);
}

export async function tap(name: string | RegExp) {
  await userEvent.press(await readyButton(name));
}

export async function type(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pick(label: string, choice: string) {
  await userEvent.press(
    await screen.findByRole('combobox', {name: label, disabled: false}),
  );
  await userEvent.press(await screen.findByRole('radio', {name: choice}));
}

export async function lookUp({plate, serialLast5} = sampleVehicle) {
  await type('Plate', plate);
  await type('Last 5 characters of the serial', serialLast5);
  await tap('Look up');
}

/** Found behind a dialog too. */
export function findCheckout() {
  return screen.findByRole('document', {
    includeHiddenElements: true,
  });
}

/** Enters a card in the hosted checkout, which does not return to the app yet. */
export async function enterCard(
  backend: TestBackend,
  card: TestCard = testCards.visa,
) {
  const {url} = (await findCheckout()).props;
  backend.processor.ledger.pay(url.split('/').at(-1), card);
}

export async function returnFromCheckout(
  ending: 'success' | 'cancel' | 'failure',
) {
  const checkout = await findCheckout();
  fireEvent(checkout, 'return', checkout.props.returnUrlPrefix + ending);
}

export async function payWithCard(
  backend: TestBackend,
  card: TestCard = testCards.visa,
) {
  await enterCard(backend, card);
  await returnFromCheckout(
    card.outcome === 'AUTHORIZED' ? 'success' : 'failure',
  );
}
