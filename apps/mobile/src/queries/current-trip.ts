import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SendTripMessageRequest, Trip } from '@tipahiya/shared';
import { useSyncExternalStore } from 'react';
import { useSessionServices } from '@/hooks/use-services';
import type { CurrentTrip } from '@/services/current-trip-service';

/** Returns the active trip, or the ended trip that the user has not dismissed. */
export function useCurrentTrip(): CurrentTrip | null {
  const { currentTrip } = useSessionServices();
  return useSyncExternalStore(currentTrip.subscribe, currentTrip.getTrip);
}

export function useCancelTripMutation(tripId: string): UseMutationResult<Trip, Error, void> {
  const { http, currentTrip, initialUser } = useSessionServices();
  return useMutation({
    mutationFn: async () => (await http.post<Trip>(`/trips/${tripId}/cancel`)).data,
    onSuccess: (trip) => {
      // Only the other party needs a screen that reports the cancellation.
      if (trip.cancelledBy === initialUser.role) currentTrip.dismissTrip(trip.id);
      currentTrip.applyUpdate(trip);
    },
    // A refusal means that the trip has moved on, and a lost reply that it may have.
    onError: () => void currentTrip.refetch(),
  });
}

export function useSendTripMessageMutation(
  tripId: string,
): UseMutationResult<Trip, Error, SendTripMessageRequest> {
  const { http, currentTrip } = useSessionServices();
  return useMutation({
    mutationFn: async (request) => (await http.post<Trip>(`/trips/${tripId}/messages`, request)).data,
    onSuccess: currentTrip.applyUpdate,
  });
}
