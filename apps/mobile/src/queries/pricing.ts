import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS, type MeterTariff, type Mode, type TipRate } from '@tipahiya/shared';
import { useServices } from '@/hooks/use-services';

export const TIP_RATES_QUERY_KEY = ['tip-rates'];

// An operator changes a rate in the database, so no event reports it.
const TIP_RATES_REFETCH_INTERVAL_MS = 10 * SECOND_MS;

export function useTipRatesQuery({ isPolling }: { isPolling: boolean }): UseQueryResult<TipRate[]> {
  const { http } = useServices();
  return useQuery({
    queryKey: TIP_RATES_QUERY_KEY,
    queryFn: async ({ signal }) => (await http.get<TipRate[]>('/tip-rates', { signal })).data,
    staleTime: 0,
    refetchInterval: isPolling && TIP_RATES_REFETCH_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function findRatePerKm(tipRates: TipRate[] | undefined, mode: Mode): string | undefined {
  return tipRates?.find((tipRate) => tipRate.mode === mode)?.ratePerKm;
}

/** `data` has no entry for a mode whose tariff the operator has not set. */
export function useMeterTariffsQuery(): UseQueryResult<MeterTariff[]> {
  const { http } = useServices();
  return useQuery({
    queryKey: ['meter-tariffs'],
    queryFn: async ({ signal }) => (await http.get<MeterTariff[]>('/meter-tariffs', { signal })).data,
    meta: { persist: true },
  });
}
