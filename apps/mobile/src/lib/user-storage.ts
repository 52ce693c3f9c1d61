import type { EnumerableStorage, KeyValueStorage } from '@/device/storage';

const USER_KEY_PREFIX = 'user.';

export interface UserStorage extends KeyValueStorage {
  /** Discards later writes, so that a task which outlives the session leaves nothing on disk. */
  close: () => void;
}

function getKeyPrefix(userId: string): string {
  return `${USER_KEY_PREFIX}${userId}.`;
}

/** Returns a view of `storage` whose keys belong to one user. */
export function openUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const prefix = getKeyPrefix(userId);
  let isClosed = false;

  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => (isClosed ? Promise.resolve() : storage.setItem(prefix + key, value)),
    removeItem: (key) => (isClosed ? Promise.resolve() : storage.removeItem(prefix + key)),
    close() {
      isClosed = true;
    },
  };
}

/** Deletes the stored data of every user other than `exceptUserId`. */
export async function clearUserStorage(storage: EnumerableStorage, exceptUserId?: string): Promise<void> {
  const keys = (await storage.getAllKeys())
    .filter((key) => key.startsWith(USER_KEY_PREFIX))
    .filter((key) => exceptUserId === undefined || !key.startsWith(getKeyPrefix(exceptUserId)));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
