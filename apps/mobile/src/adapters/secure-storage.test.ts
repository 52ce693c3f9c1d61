import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 'after-first-unlock', setItemAsync: jest.fn() }));

it('stores values so that a locked iPhone can read them', async () => {
  await secureStorage.setItem('session', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'value', { keychainAccessible: 'after-first-unlock' });
});
