import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Coordinates, RouteResponse, Trip } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';

/** The route from the driver's position at acceptance to the pickup. It is fetched once for a trip. */
export function usePickupRouteQuery({ id, status, driver, pickup }: Trip): UseQueryResult<Coordinates[]> {
  const { http } = useServices();
  const origin = driver?.location;
  const params = { fromLat: origin?.lat, fromLng: origin?.lng, toLat: pickup.lat, toLng: pickup.lng };
  return useQuery({
    queryKey: ['geocode', 'pickup-route', id],
    queryFn: async ({ signal }) =>
      (await http.get<RouteResponse>('/geocode/route', { params, signal })).data.points,
    enabled: status === 'accepted' && origin !== undefined,
    staleTime: 'static',
  });
}
