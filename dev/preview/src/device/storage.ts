import type { EnumerableStorage } from '@/device/storage';

export function createNamespacedStorage(namespace: string): EnumerableStorage {
  const prefix = `${namespace}/`;
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem(key, value) {
      localStorage.setItem(prefix + key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      localStorage.removeItem(prefix + key);
      return Promise.resolve();
    },
    getAllKeys() {
      const prefixedKeys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
      return Promise.resolve(prefixedKeys.map((key) => key.slice(prefix.length)));
    },
  };
}
