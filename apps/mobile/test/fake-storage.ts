import type { EnumerableStorage } from '@/device/storage';

export class FakeStorage implements EnumerableStorage {
  readonly items = new Map<string, string>();

  getItem = async (key: string) => this.items.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.items.set(key, value);
  removeItem = async (key: string) => void this.items.delete(key);
  getAllKeys = async () => [...this.items.keys()];

  /** Returns every key and value as one text. */
  readContents() {
    return [...this.items].flat().join('\n');
  }
}
