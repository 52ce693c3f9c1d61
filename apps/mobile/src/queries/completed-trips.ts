import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Trip, TripPage } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';

/** The cached value is an `InfiniteData<TripPage>`. */
export const COMPLETED_TRIPS_QUERY_KEY = ['trips', 'completed'];

function selectTrips(data: InfiniteData<TripPage>): Trip[] {
  return data.pages.flatMap((page) => page.items);
}

/** `data` holds the trips of the loaded pages, newest first. */
export function useCompletedTripsQuery(): UseInfiniteQueryResult<Trip[]> {
  const { http } = useServices();
  return useInfiniteQuery({
    queryKey: COMPLETED_TRIPS_QUERY_KEY,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await http.get<TripPage>('/trips', { params: { status: 'completed', cursor }, signal })).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: selectTrips,
    meta: { persist: true },
  });
}
