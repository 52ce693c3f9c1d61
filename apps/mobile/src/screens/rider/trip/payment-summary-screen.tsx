import { useNavigation } from '@react-navigation/native';
import { calculateTotalAmount, type Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/app-screen';
import { PaymentBreakdown, TripRoute } from '@/components/trip';
import { Button, SuccessDisc, Text, useAnnouncement } from '@/components/ui';
import { useIsTallWindow } from '@/hooks/use-is-tall-window';
import { useSessionServices } from '@/hooks/use-services';
import { formatRupees } from '@/lib/format';
import type { RideNavigation } from '@/navigation/rider-routes';
import { CallDriverButton } from './call-driver-button';

function AmountDue({ trip: { fare, tip } }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const isTallWindow = useIsTallWindow();
  if (fare === null || tip === null) return null;

  return (
    <View className={`items-center gap-4 ${isTallWindow ? '' : 'flex-row'}`}>
      <SuccessDisc />
      <View accessible className={isTallWindow ? 'items-center' : 'flex-1'}>
        <Text color="textMuted">{t('rider.summary.payCash')}</Text>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatRupees(calculateTotalAmount(fare, tip))}
        </Text>
      </View>
    </View>
  );
}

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
          label={t('rider.done')}
          onPress={() => currentTrip.dismissTrip(trip.id)}
        />
      }
      footer={
        !trip.rating && <Button label={t('rider.rate.action')} onPress={() => navigation.navigate('Rate')} />
      }
    >
      <AmountDue trip={trip} />
      <PaymentBreakdown trip={trip} />
      <CallDriverButton trip={trip} />
      <TripRoute compact route={trip} />
    </AppScreen>
  );
}
