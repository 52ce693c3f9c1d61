import type { Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/app-screen';
import { VehicleSideView } from '@/components/artwork';
import { PaymentBreakdown, TripRoute } from '@/components/trip';
import { Button, Chip, Text } from '@/components/ui';
import { useBookingShortcut } from '@/hooks/use-booking-shortcut';
import { useLanguage } from '@/hooks/use-language';
import { useDependencies } from '@/hooks/use-services';
import { formatDate } from '@/lib/format-date';
import type { HistoryScreenProps } from '@/navigation/rider-routes';
import { useCompletedTripsQuery } from '@/queries/completed-trips';
import { CallDriverButton } from '../trip/call-driver-button';
import { DriverCard } from '../trip/driver-card';
import { RatingCard } from './rating-card';

// A pin extends upwards from its point.
const MAP_PADDING = { top: 24, bottom: 0 };

function RebookButtons({ trip: { mode, pickup, drop } }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { canBook, openBooking } = useBookingShortcut();
  if (!canBook) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        className="max-w-full grow"
        label={t('rider.history.bookReturn')}
        onPress={() => openBooking({ mode, pickup: drop, drop: pickup })}
      />
      <Button
        className="max-w-full grow"
        label={t('rider.history.bookAgain')}
        onPress={() => openBooking({ mode, pickup, drop })}
      />
    </View>
  );
}

function RouteMap({ trip: { pickup, drop } }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const points = [pickup, drop];
  return (
    <View className="h-44 overflow-hidden rounded-card">
      <MapView
        isStatic
        padding={MAP_PADDING}
        accessibilityLabel={t('rider.map')}
        pickup={pickup}
        drop={drop}
        route={points}
        focusPoints={points}
      />
    </View>
  );
}

export function TripDetailScreen({ navigation, route }: HistoryScreenProps<'TripDetail'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: trips } = useCompletedTripsQuery();
  // The list has the rating that was given after this screen opened.
  const trip = trips?.find(({ id }) => id === route.params.trip.id) ?? route.params.trip;

  return (
    <AppScreen title={t('rider.history.detailTitle')} footer={<RebookButtons trip={trip} />}>
      <RouteMap trip={trip} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View accessible className="max-w-full">
          <Text variant="subtitle">{t(`common.modes.${trip.mode}`)}</Text>
          <Text variant="caption" color="textMuted">
            {formatDate(trip.completedAt ?? trip.createdAt, 'dateTime', language)}
          </Text>
        </View>
        {trip.rating ? (
          <VehicleSideView mode={trip.mode} />
        ) : (
          <Chip
            icon="star"
            label={t('rider.rate.action')}
            onPress={() => navigation.navigate('RatePastTrip', { trip })}
          />
        )}
      </View>
      <TripRoute route={trip} />
      <PaymentBreakdown trip={trip} />
      {trip.driver && <DriverCard driver={trip.driver} />}
      <CallDriverButton trip={trip} />
      {trip.rating && <RatingCard rating={trip.rating} />}
    </AppScreen>
  );
}
