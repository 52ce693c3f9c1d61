import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SupportContact } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';

/** `data` is null when the operator has set no support number. */
export function useSupportPhoneQuery(): UseQueryResult<string | null> {
  const { http } = useServices();
  return useQuery({
    queryKey: ['support-phone'],
    queryFn: async ({ signal }) => (await http.get<SupportContact>('/support', { signal })).data.phone,
    meta: { persist: true },
  });
}
