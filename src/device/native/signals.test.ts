import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {foreground, network} from './signals';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it("turns off NetInfo's ping before it listens", () => {
  network.watch(jest.fn());

  const {configure, addEventListener} = NetInfo;
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('takes isConnected %p as online: %p', (isConnected, isOnline) => {
  const listener = jest.fn();
  network.watch(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;

  // Without its ping, NetInfo on iOS never finds the internet reachable.
  report({isConnected, isInternetReachable: false});

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('takes the state "%s" as foreground: %p', (state, isInForeground) => {
  const listener = jest.fn();
  foreground.watch(listener);
  const [, report] = AppState.addEventListener.mock.lastCall;

  report(state);

  expect(listener).toHaveBeenCalledWith(isInForeground);
});
