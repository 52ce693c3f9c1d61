import { useMutation } from '@tanstack/react-query';
import { calculateDistanceKm, isActiveStatus, type CreateTripRequest, type Trip } from '@tipahiya/shared';
import { useSessionServices } from '@/hooks/use-services';
import { hasErrorCode } from '@/lib/request-errors';
import { TIP_RATES_QUERY_KEY } from './pricing';

export type SearchRequest = Omit<CreateTripRequest, 'id'>;

interface TripSearch {
  startSearch: () => void;
  isPending: boolean;
  /** Null once the mode or a point differs from those of the failed request. */
  error: Error | null;
}

function isSameSearch(first: SearchRequest, second: SearchRequest): boolean {
  return (
    first.mode === second.mode &&
    calculateDistanceKm(first.pickup, second.pickup) === 0 &&
    calculateDistanceKm(first.drop, second.drop) === 0
  );
}

export function useTripSearch(request: SearchRequest): TripSearch {
  const { http, queryClient, currentTrip, dependencies } = useSessionServices();
  const createTrip = async (body: CreateTripRequest): Promise<Trip> =>
    (await http.post<Trip>('/trips', body)).data;
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: async (body: CreateTripRequest) => {
      const trip = await createTrip(body);
      // An ended trip is that of an earlier attempt whose reply was lost.
      return isActiveStatus(trip.status) ? trip : createTrip({ ...body, id: dependencies.createUuid() });
    },
    onSuccess: currentTrip.applyNewTrip,
    onError: async (requestError) => {
      // The mutation stays pending during this refetch, so the error appears together with the new rate.
      if (hasErrorCode(requestError, 'TIP_RATE_CHANGED')) {
        await queryClient.invalidateQueries({ queryKey: TIP_RATES_QUERY_KEY });
      }
      // After a lost reply or ACTIVE_TRIP_EXISTS, the server has a trip that the app does not know.
      void currentTrip.refetch();
    },
  });
  const failedRequest = error && isSameSearch(variables, request) ? variables : null;

  return {
    // A retry keeps the id, so that a request whose reply was lost does not become a second trip.
    startSearch: () => mutate({ ...request, id: failedRequest?.id ?? dependencies.createUuid() }),
    isPending,
    error: failedRequest && error,
  };
}
