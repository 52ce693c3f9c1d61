import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type {
  CreateFavouriteAddressRequest,
  CreateFavouriteRouteRequest,
  FavouriteAddress,
  FavouriteRoute,
} from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';
import { convertNotFoundToNull } from '@/lib/request-errors';

const QUERY_KEY = ['favourites'];
const ROUTES_PATH = '/favourites/routes';
const ADDRESSES_PATH = '/favourites/addresses';

export type Favourite = FavouriteAddress | FavouriteRoute;
type CreateFavouriteRequest = CreateFavouriteAddressRequest | CreateFavouriteRouteRequest;
type FavouriteMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

interface Favourites {
  routes: FavouriteRoute[];
  addresses: FavouriteAddress[];
}

function getListPath(favourite: Favourite | CreateFavouriteRequest): string {
  return 'pickup' in favourite ? ROUTES_PATH : ADDRESSES_PATH;
}

export function useFavouritesQuery(): UseQueryResult<Favourites> {
  const { http } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async ({ signal }) => {
      const [routes, addresses] = await Promise.all([
        http.get<FavouriteRoute[]>(ROUTES_PATH, { signal }),
        http.get<FavouriteAddress[]>(ADDRESSES_PATH, { signal }),
      ]);
      return { routes: routes.data, addresses: addresses.data };
    },
    meta: { persist: true },
  });
}

/** Succeeds once the lists show the change. An error refetches them too, because a reply may have been lost. */
function useFavouriteMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): FavouriteMutation<Variables> {
  const { queryClient } = useServices();
  const refetchLists = (): Promise<void> => queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  return useMutation({ mutationFn, onSuccess: refetchLists, onError: () => void refetchLists() });
}

export function useCreateFavouriteMutation(): FavouriteMutation<CreateFavouriteRequest> {
  const { http } = useServices();
  return useFavouriteMutation((request) => http.post(getListPath(request), request));
}

export function useRenameFavouriteMutation(favourite: Favourite): FavouriteMutation<string> {
  const { http } = useServices();
  return useFavouriteMutation((label) => http.patch(`${getListPath(favourite)}/${favourite.id}`, { label }));
}

export function useDeleteFavouriteMutation(): FavouriteMutation<Favourite> {
  const { http } = useServices();
  return useFavouriteMutation((favourite) =>
    http.delete(`${getListPath(favourite)}/${favourite.id}`).catch(convertNotFoundToNull),
  );
}
