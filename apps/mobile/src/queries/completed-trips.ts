import { useIsFocused } from '@react-navigation/native';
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
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: COMPLETED_TRIPS_QUERY_KEY,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await http.get<TripPage>('/trips', { params: { status: 'completed', cursor }, signal })).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: selectTrips,
    // Drawer screens stay mounted, and would download every loaded page again at each reconnection.
    subscribed: isFocused,
    meta: { persist: true },
  });
}
