import {
  useMutation,
  useQuery,
  type DefinedInitialDataOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { UpdateUserRequest, User } from '@tipahiya/shared';
import { useServices, useSessionServices } from '@/hooks/use-services';
import type { SessionServices } from '@/services/session-services';

export const USER_QUERY_KEY = ['user'];

export function createUserQueryOptions({
  http,
  initialUser,
}: SessionServices): DefinedInitialDataOptions<User> {
  return {
    queryKey: USER_QUERY_KEY,
    queryFn: async ({ signal }) => (await http.get<User>('/users/me', { signal })).data,
    initialData: initialUser,
    staleTime: Infinity,
  };
}

export function useUser(): User {
  return useQuery(createUserQueryOptions(useSessionServices())).data;
}

export function useUpdateUserMutation(): UseMutationResult<User, Error, UpdateUserRequest> {
  const { http, queryClient } = useServices();
  return useMutation({
    mutationFn: async (request) => (await http.patch<User>('/users/me', request)).data,
    onSuccess: async (user) => {
      // A refetch that began before the change would bring the previous name back.
      await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
      queryClient.setQueryData(USER_QUERY_KEY, user);
    },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const { http, sessionManager } = useServices();
  return useMutation({
    mutationFn: () => sessionManager.signOut(() => http.delete('/users/me')),
  });
}
