import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '@/device/storage';

interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  /** Later releases must read this one's state. A new shape of `State` needs a new version and a `migrate` option. */
  formatVersion: 1;
  initialState: State;
}

/** Returns a store that holds the stored state, if that is readable, and writes each change to `storage`. */
export async function loadPersistedStore<State extends object>({
  storage,
  key,
  formatVersion,
  initialState,
}: PersistedStoreOptions<State>): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      storage: createJSONStorage(() => storage),
      version: formatVersion,
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
