import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/app-screen';
import { QueryStatus } from '@/components/request-error';
import { CompletedTripList } from '@/components/trip';
import { Text } from '@/components/ui';
import { useEarningsQuery } from '@/queries/earnings';
import { TipBalanceCard } from './tip-balance-card';
import { WeekChart } from './week-chart';

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const earningsQuery = useEarningsQuery();
  const { data: earnings, dataUpdatedAt, refetch } = earningsQuery;
  // No event reports a settlement or a new day, and the drawer keeps this screen mounted.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (!earnings) {
    return (
      <AppScreen title={t('driver.earnings.title')}>
        <QueryStatus fillsScreen query={earningsQuery} />
      </AppScreen>
    );
  }

  const header = (
    <>
      <QueryStatus query={earningsQuery} />
      <WeekChart days={earnings.days} fetchedAtMs={dataUpdatedAt} />
      <TipBalanceCard earnings={earnings} />
      <Text role="heading" variant="subtitle" className="-mb-3 pt-2">
        {t('driver.earnings.trips')}
      </Text>
    </>
  );
  return (
    <AppScreen title={t('driver.earnings.title')} scrollable={false}>
      <CompletedTripList header={header} onRefresh={refetch} />
    </AppScreen>
  );
}
