import { useMutation, type InfiniteData, type UseMutationResult } from '@tanstack/react-query';
import type { CreateRatingRequest, Rating, TripPage } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';
import { COMPLETED_TRIPS_QUERY_KEY } from './completed-trips';

function addRatingToPage(page: TripPage, rating: Rating): TripPage {
  return {
    ...page,
    items: page.items.map((trip) => (trip.id === rating.tripId ? { ...trip, rating } : trip)),
  };
}

export function useRateTripMutation(): UseMutationResult<Rating, Error, CreateRatingRequest> {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: async (request) => (await http.post<Rating>('/ratings', request)).data,
    onSuccess: (rating) =>
      queryClient.setQueryData<InfiniteData<TripPage>>(
        COMPLETED_TRIPS_QUERY_KEY,
        (data) => data && { ...data, pages: data.pages.map((page) => addRatingToPage(page, rating)) },
      ),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: COMPLETED_TRIPS_QUERY_KEY }),
  });
}
