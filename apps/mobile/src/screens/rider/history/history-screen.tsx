import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/app-screen';
import { CompletedTripList } from '@/components/trip';
import type { HistoryScreenProps } from '@/navigation/rider-routes';

export function HistoryScreen({ navigation }: HistoryScreenProps<'TripList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('rider.history.title')} scrollable={false}>
      <CompletedTripList onTripPress={(trip) => navigation.navigate('TripDetail', { trip })} />
    </AppScreen>
  );
}
