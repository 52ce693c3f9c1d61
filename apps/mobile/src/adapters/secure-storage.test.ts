import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

it('stores values so that only this iPhone can read them, also when locked', async () => {
  await secureStorage.setItem('session', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'value', { keychainAccessible: 'this-device-only' });
});
