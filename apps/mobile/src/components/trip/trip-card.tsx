import { calculateTotalAmount, type Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VehicleSideView } from '@/components/artwork';
import { Card, Divider, StarRating, Text, useHasLargeText } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatRupees } from '@/lib/format';
import { formatDate } from '@/lib/format-date';
import { TripRoute } from './trip-route';

/** A completed trip in a list. */
export function TripCard({ trip, onPress }: { trip: Trip; onPress?: (trip: Trip) => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const { fare, tip, completedAt, rating } = trip;
  if (fare === null || tip === null || completedAt === null) return null;

  const modeName = t(`common.modes.${trip.mode}`);
  const date = formatDate(completedAt, 'dateTime', language);
  const amounts = t('common.completedTrips.amounts', { fare: formatRupees(fare), tip: formatRupees(tip) });
  const ratingLabel = rating ? t('common.completedTrips.rating', { stars: rating.driverStars }) : '';

  const content = (
    <>
      <View className="flex-row items-center gap-3">
        {!hasLargeText && <VehicleSideView mode={trip.mode} width={48} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="subtitle">{modeName}</Text>
            <Text variant="subtitle">{formatRupees(calculateTotalAmount(fare, tip))}</Text>
          </View>
          <Text variant="caption" color="textMuted">
            {date}
          </Text>
        </View>
      </View>
      <TripRoute compact route={trip} />
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" color="textMuted">
          {amounts}
        </Text>
        {rating && <StarRating value={rating.driverStars} accessibilityLabel={ratingLabel} />}
      </View>
    </>
  );
  if (!onPress) return <Card>{content}</Card>;

  const labelParts = [date, modeName, trip.pickup.text, trip.drop.text, amounts, ratingLabel];
  return (
    <Card onPress={() => onPress(trip)} accessibilityLabel={labelParts.filter(Boolean).join(', ')}>
      {content}
    </Card>
  );
}
