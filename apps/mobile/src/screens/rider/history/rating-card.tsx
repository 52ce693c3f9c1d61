import type { Rating } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, StarRating, Text } from '@/components/ui';

function StarRow({ label, stars }: { label: string; stars: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Text className="flex-1">{label}</Text>
      <StarRating value={stars} accessibilityLabel={t('common.completedTrips.rating', { stars })} />
    </View>
  );
}

export function RatingCard({ rating }: { rating: Rating }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <StarRow label={t('rider.history.ratings.driver')} stars={rating.driverStars} />
      <StarRow label={t('rider.history.ratings.app')} stars={rating.appStars} />
      {rating.comment !== '' && <Text color="textMuted">{rating.comment}</Text>}
    </Card>
  );
}
