import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/app-screen';
import { AmountDue, PaymentBreakdown, TripRoute } from '@/components/trip';
import { Button, useAnnouncement } from '@/components/ui';
import { useSessionServices } from '@/hooks/use-services';
import type { RideNavigation } from '@/navigation/rider-routes';
import { CallDriverButton } from './call-driver-button';

export function PaymentSummaryScreen({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RideNavigation>();
  const { currentTrip } = useSessionServices();
  const title = t('rider.summary.title');
  useAnnouncement(title);

  return (
    <AppScreen
      title={title}
      hasBackButton={false}
      headerRight={
        <Button
          variant="text"
          size="compact"
          label={t('common.done')}
          onPress={() => currentTrip.dismissTrip(trip.id)}
        />
      }
      footer={
        !trip.rating && <Button label={t('rider.rate.action')} onPress={() => navigation.navigate('Rate')} />
      }
    >
      <AmountDue trip={trip} instruction={t('rider.summary.payCash')} />
      <PaymentBreakdown trip={trip} />
      <CallDriverButton trip={trip} />
      <TripRoute compact route={trip} />
    </AppScreen>
  );
}
