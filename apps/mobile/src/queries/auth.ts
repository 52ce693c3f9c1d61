import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  RequestCodeRequest,
  RequestCodeResponse,
  SetRoleRequest,
  User,
  VerifyCodeRequest,
  VerifyCodeResponse,
} from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';
import { hasErrorCode } from '@/lib/request-errors';

export function useRequestCodeMutation(): UseMutationResult<RequestCodeResponse, Error, RequestCodeRequest> {
  const { http } = useServices();
  return useMutation({
    mutationFn: async (request) => (await http.post<RequestCodeResponse>('/auth/request-code', request)).data,
  });
}

export function useVerifyCodeMutation(): UseMutationResult<void, Error, VerifyCodeRequest> {
  const { http, sessionManager } = useServices();
  return useMutation({
    mutationFn: async (request) => {
      const { data: session } = await http.post<VerifyCodeResponse>('/auth/verify', request);
      await sessionManager.beginSession(session);
    },
  });
}

export function useSetRoleMutation(): UseMutationResult<void, Error, SetRoleRequest> {
  const { http, sessionManager } = useServices();
  return useMutation({
    mutationFn: async (request) => {
      const { data: user } = await http.post<User>('/auth/role', request).catch((error: unknown) => {
        // The reply to an earlier attempt was lost, or the role was chosen on another phone.
        if (hasErrorCode(error, 'ROLE_ALREADY_SET')) return http.get<User>('/users/me');
        throw error;
      });
      await sessionManager.completeRegistration(user);
    },
  });
}

/** Needs the server, which revokes the token, sets a driver offline, and refuses a driver who is on a trip. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { http, sessionManager } = useServices();
  return useMutation({
    mutationFn: () => sessionManager.signOut(() => http.post('/auth/sign-out')),
  });
}
