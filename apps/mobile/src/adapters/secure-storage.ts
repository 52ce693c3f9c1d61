import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '@/device/storage';

// With the default, WHEN_UNLOCKED, the location task of a locked iPhone could not read the session token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
