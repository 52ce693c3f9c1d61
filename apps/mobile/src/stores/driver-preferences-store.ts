import type { SaveDriverProfileRequest } from '@tipahiya/shared';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/device/storage';
import { loadPersistedStore } from './persisted-store';

interface DriverPreferences {
  isSpeechEnabled: boolean;
  hasAcceptedLocationUse: boolean;
  /** The unsaved entries of the profile form. Android may end the app's process while the camera is open. */
  profileDraft: Partial<SaveDriverProfileRequest>;
}

export type DriverPreferencesStore = StoreApi<DriverPreferences>;

export function loadDriverPreferencesStore(storage: KeyValueStorage): Promise<DriverPreferencesStore> {
  return loadPersistedStore<DriverPreferences>({
    storage,
    key: 'driver-preferences',
    formatVersion: 1,
    initialState: { isSpeechEnabled: true, hasAcceptedLocationUse: false, profileDraft: {} },
  });
}

export function updateProfileDraft(
  store: DriverPreferencesStore,
  entries: DriverPreferences['profileDraft'],
): void {
  store.setState(({ profileDraft }) => ({ profileDraft: { ...profileDraft, ...entries } }));
}
