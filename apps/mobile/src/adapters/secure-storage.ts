import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '@/device/storage';

// With the default, WHEN_UNLOCKED, the location task of a locked iPhone could not read the session token.
// THIS_DEVICE_ONLY keeps a backup from carrying the token to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
