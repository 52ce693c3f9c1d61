import type { Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRiderServices, useSessionServices } from '@/hooks/use-services';
import type { HistoryScreenProps } from '@/navigation/rider-routes';
import { RatingForm } from './rating-form';

/** Follows the payment summary, and leads to the booking screen. */
export function RateCurrentTripScreen({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { currentTrip } = useSessionServices();
  const { confirmationStore } = useRiderServices();
  const closeTrip = (): void => currentTrip.dismissTrip(trip.id);

  function handleRated(): void {
    confirmationStore.setState(t('rider.rate.thanks'));
    closeTrip();
  }

  return <RatingForm trip={trip} onRated={handleRated} onSkip={closeTrip} />;
}

/** Opens from a trip's detail in History, and returns to it. */
export function RatePastTripScreen({ navigation, route }: HistoryScreenProps<'RatePastTrip'>): ReactNode {
  const returnToDetail = (): void => navigation.popTo('TripDetail', route.params);
  return <RatingForm trip={route.params.trip} onRated={returnToDetail} onSkip={returnToDetail} />;
}
