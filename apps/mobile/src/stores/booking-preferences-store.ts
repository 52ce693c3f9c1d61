import type { Address, Mode } from '@tipahiya/shared';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/device/storage';
import { loadPersistedStore } from './persisted-store';

const MAX_RECENT_DESTINATION_COUNT = 6;

interface BookingPreferences {
  mode: Mode;
  /** Newest first. */
  recentDestinations: Address[];
}

export type BookingPreferencesStore = StoreApi<BookingPreferences>;

export function loadBookingPreferencesStore(storage: KeyValueStorage): Promise<BookingPreferencesStore> {
  return loadPersistedStore<BookingPreferences>({
    storage,
    key: 'booking-preferences',
    formatVersion: 1,
    initialState: { mode: 'auto', recentDestinations: [] },
  });
}

/** Returns the first few `destinations` that differ in their text. */
export function selectRecentDestinations(destinations: Address[]): Address[] {
  return destinations
    .filter(({ text }, index) => destinations.findIndex((other) => other.text === text) === index)
    .slice(0, MAX_RECENT_DESTINATION_COUNT);
}

export function addRecentDestination(
  store: BookingPreferencesStore,
  { lat, lng, text, note }: Address,
): void {
  store.setState(({ recentDestinations }) => ({
    recentDestinations: selectRecentDestinations([{ lat, lng, text, note }, ...recentDestinations]),
  }));
}
