import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Address, Coordinates } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';

/** Looks up the label of `point`, such as "Near Forum Mall, Koramangala". Idle while `point` is null. */
export function useReverseGeocodeQuery(point: Coordinates | null): UseQueryResult<Address> {
  const { http } = useServices();
  const params = point && { lat: point.lat, lng: point.lng };
  return useQuery({
    queryKey: ['geocode', 'reverse', params],
    queryFn: async ({ signal }) => (await http.get<Address>('/geocode/reverse', { params, signal })).data,
    enabled: params !== null,
    staleTime: Infinity,
  });
}
