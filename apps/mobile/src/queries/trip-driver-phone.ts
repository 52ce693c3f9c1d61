import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS, type Trip } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';

/**
 * Returns the number of a completed trip's driver for as long as the server discloses it. The server is asked,
 * because lists and the disk cache never hold the number, and the phone's clock may be wrong.
 */
export function useTripDriverPhone(trip: Pick<Trip, 'id' | 'driver'>): string | null {
  const { http } = useServices();
  const { data: phone } = useQuery({
    queryKey: ['trips', trip.id, 'driver-phone'],
    queryFn: async ({ signal }) =>
      (await http.get<Trip>(`/trips/${trip.id}`, { signal })).data.driver?.phone ?? null,
    initialData: trip.driver?.phone,
    refetchInterval: ({ state }) => (state.data ? MINUTE_MS : false),
    gcTime: 0,
  });
  return phone ?? null;
}
