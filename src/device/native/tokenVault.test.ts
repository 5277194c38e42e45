import {setGenericPassword} from 'react-native-keychain';
import {tokenVault} from './tokenVault';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only'},
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      entries.set(service, {username, password});
      return {service};
    }),
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
});

it('reads back the token that it stored', async () => {
  await tokenVault.write('token');

  expect(await tokenVault.read()).toBe('token');
});

it('has no token once cleared', async () => {
  await tokenVault.write('token');

  await tokenVault.clear();

  expect(await tokenVault.read()).toBeNull();
});

it('keeps the token from moving to another phone', async () => {
  await tokenVault.write('token');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('this device only');
});

it('fails when the keychain answers false', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenVault.write('token')).rejects.toThrow('did not store');
});
