import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenVault} from '../Device';

const service = 'mx.alcorriente.app.staff-token';

export const tokenVault: TokenVault = {
  async read() {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  async write(token) {
    const isStored = await setGenericPassword('staff', token, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    if (!isStored) {
      throw new Error('The keychain did not store the token.');
    }
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
