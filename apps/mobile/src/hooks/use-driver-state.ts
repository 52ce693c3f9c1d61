import type { Coordinates, Trip } from '@tipahiya/shared';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { PendingHail } from '@/services/driver/hail-service';
import { useIsOffline } from './use-connectivity';
import { useDriverServices } from './use-services';

/** Unlike `useCurrentTrip`, this includes the steps that the server has yet to confirm. */
export function useDriverTrip(): Trip | null {
  return useStore(useDriverServices().driverTrip.store, (state) => state.trip);
}

export function usePendingHails(): PendingHail[] {
  return useStore(useDriverServices().hailService.store, (state) => state.hails);
}

/** True while the phone cannot send a position, so that the server will not hail the driver. */
export function useIsReportingBlocked(): boolean {
  const { deviceAccess, foregroundService } = useDriverServices();
  const { locationAccess } = useStore(deviceAccess.store);
  const serviceHealth = useStore(foregroundService.healthStore);
  const isOffline = useIsOffline();
  return isOffline || serviceHealth === 'interrupted' || (locationAccess ?? 'granted') !== 'granted';
}

/** Re-renders the caller for each fix. */
export function useOwnVehiclePosition(): Coordinates | null {
  const { positionSource } = useDriverServices();
  return useSyncExternalStore(positionSource.subscribe, positionSource.getSnapshot);
}
