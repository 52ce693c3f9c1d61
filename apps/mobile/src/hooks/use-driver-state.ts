import type { Coordinates, Trip } from '@tipahiya/shared';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { PendingHail } from '@/services/driver/hail-service';
import { useDriverServices } from './use-services';

/** Unlike `useCurrentTrip`, this includes the steps that the server has yet to confirm. */
export function useDriverTrip(): Trip | null {
  return useStore(useDriverServices().driverTrip.store, (state) => state.trip);
}

export function usePendingHails(): PendingHail[] {
  return useStore(useDriverServices().hailService.store, (state) => state.hails);
}

/** Re-renders the caller for each fix. */
export function useOwnVehiclePosition(): Coordinates | null {
  const { positionSource } = useDriverServices();
  return useSyncExternalStore(positionSource.subscribe, positionSource.getSnapshot);
}
