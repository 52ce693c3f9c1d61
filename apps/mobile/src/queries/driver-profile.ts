import {
  useMutation,
  useQuery,
  type QueryClient,
  type QueryObserverOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS, type DriverProfile, type SaveDriverProfileRequest } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';
import { convertNotFoundToNull } from '@/lib/request-errors';
import type { CoreServices } from '@/services/core-services';
import { USER_QUERY_KEY } from './user';

const QUERY_KEY = ['driver-profile'];
const PENDING_REFETCH_INTERVAL_MS = 15 * SECOND_MS;
const PHOTO_UPLOAD_TIMEOUT_MS = MINUTE_MS;

export interface DriverProfileSubmission {
  fields: SaveDriverProfileRequest;
  /** Null keeps the stored photo. */
  photoBase64: string | null;
}

/** The data is null for a driver who has not submitted a profile. */
export function createDriverProfileQueryOptions({
  http,
}: CoreServices): QueryObserverOptions<DriverProfile | null> {
  return {
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) =>
      http.get<DriverProfile>('/drivers/me', { signal }).then(({ data }) => data, convertNotFoundToNull),
    refetchInterval: ({ state }) => state.data?.verification === 'pending' && PENDING_REFETCH_INTERVAL_MS,
    meta: { persist: true },
  };
}

export async function applyDriverProfile(queryClient: QueryClient, profile: DriverProfile): Promise<void> {
  // A refetch that began before the change would bring the previous profile back.
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  queryClient.setQueryData(QUERY_KEY, profile);
}

/** The driver's services poll a pending profile, so a screen does not. */
export function useDriverProfileQuery(): UseQueryResult<DriverProfile | null> {
  return useQuery({ ...createDriverProfileQueryOptions(useServices()), refetchInterval: false });
}

export function useSaveDriverProfileMutation(): UseMutationResult<
  DriverProfile,
  Error,
  DriverProfileSubmission
> {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: async ({ fields, photoBase64 }) => {
      const { data: profile } = await http.put<DriverProfile>('/drivers/me', fields);
      if (photoBase64 === null) return profile;
      const options = { timeout: PHOTO_UPLOAD_TIMEOUT_MS };
      return (await http.put<DriverProfile>('/drivers/me/photo', { imageBase64: photoBase64 }, options)).data;
    },
    onSuccess: (profile) => applyDriverProfile(queryClient, profile),
    // The first request may have taken effect.
    onError: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY }),
  });
}

export function useSetOnlineMutation(): UseMutationResult<DriverProfile, Error, boolean> {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: async (online) => (await http.put<DriverProfile>('/drivers/me/online', { online })).data,
    onSuccess: (profile) => applyDriverProfile(queryClient, profile),
    // A refusal means that the verification has changed, and a lost reply that the online state may have.
    onError: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
