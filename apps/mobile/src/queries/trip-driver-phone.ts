import { useQuery } from '@tanstack/react-query';
import { isDriverPhoneVisible, MINUTE_MS, type Trip } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';

/**
 * Returns the number of a completed trip's driver for as long as the server discloses it. The server is asked,
 * because lists and the disk cache never hold the number, and the phone's clock may be wrong. That clock
 * decides only while the server does not answer.
 */
export function useTripDriverPhone(trip: Trip): string | null {
  const { http } = useServices();
  const {
    data: phone = null,
    isError,
    errorUpdatedAt,
  } = useQuery({
    queryKey: ['trips', trip.id, 'driver-phone'],
    queryFn: async ({ signal }) =>
      (await http.get<Trip>(`/trips/${trip.id}`, { signal })).data.driver?.phone ?? null,
    initialData: trip.driver?.phone,
    refetchInterval: ({ state }) => (state.data ? MINUTE_MS : false),
    gcTime: 0,
  });
  if (!isError) return phone;
  const completedAt = trip.completedAt === null ? null : new Date(trip.completedAt);
  return isDriverPhoneVisible({ status: trip.status, completedAt }, new Date(errorUpdatedAt)) ? phone : null;
}
