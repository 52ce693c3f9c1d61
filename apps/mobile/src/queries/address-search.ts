import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Coordinates, GeocodeResult } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';

/** Idle while `query` is null. A change of `query` aborts the request in flight, and keeps `data` meanwhile. */
export function useAddressSearchQuery(
  query: string | null,
  origin: Coordinates | null,
): UseQueryResult<GeocodeResult[]> {
  const { http } = useServices();
  const params = { query, lat: origin?.lat, lng: origin?.lng };
  return useQuery({
    queryKey: ['geocode', 'search', params],
    queryFn: async ({ signal }) =>
      (await http.get<GeocodeResult[]>('/geocode/search', { params, signal })).data,
    enabled: query !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
