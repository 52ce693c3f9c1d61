import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '@/device/storage';

interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  /** Increase this when `State` changes shape: stored state of another version is discarded. */
  formatVersion: number;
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
      migrate: () => initialState,
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
