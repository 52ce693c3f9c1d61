import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

/** A `ratingAvg` of 0 means that the driver has no rating yet. */
export function RatingAverage({ ratingAvg }: { ratingAvg: number }): ReactNode {
  const { t } = useTranslation();
  const stars = ratingAvg.toFixed(1);
  const isRated = ratingAvg > 0;

  return (
    <View
      accessible
      aria-label={isRated ? t('common.completedTrips.rating', { stars }) : undefined}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={16} color="star" />
      <Text variant="bodyStrong">{isRated ? stars : t('rider.driver.unrated')}</Text>
    </View>
  );
}
