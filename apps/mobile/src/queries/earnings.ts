import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Earnings } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';

export const EARNINGS_QUERY_KEY = ['earnings'];

export function useEarningsQuery(): UseQueryResult<Earnings> {
  const { http } = useServices();
  return useQuery({
    queryKey: EARNINGS_QUERY_KEY,
    queryFn: async ({ signal }) => (await http.get<Earnings>('/drivers/me/earnings', { signal })).data,
    meta: { persist: true },
  });
}
