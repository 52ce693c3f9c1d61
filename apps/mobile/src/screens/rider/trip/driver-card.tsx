import type { TripDriver } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, NumberPlate, Text } from '@/components/ui';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { formatPhone } from '@/lib/format';

function AverageRating({ ratingAvg }: { ratingAvg: number }): ReactNode {
  const { t } = useTranslation();
  const stars = ratingAvg.toFixed(1);
  const isRated = ratingAvg > 0;
  return (
    <View
      accessible
      aria-label={isRated ? t('common.completedTrips.rating', { stars }) : undefined}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={14} color="star" />
      <Text variant="label">{isRated ? stars : t('rider.driver.unrated')}</Text>
    </View>
  );
}

export function DriverPhoto({ driver, size }: { driver: TripDriver; size: number }): ReactNode {
  const { t } = useTranslation();
  const photoUri = usePhotoUri(driver.photoUrl);
  return (
    <Avatar
      name={driver.nameInitial}
      photoUrl={photoUri}
      size={size}
      accessibilityLabel={t('rider.driver.photo')}
    />
  );
}

export function DriverCard({ driver }: { driver: TripDriver }): ReactNode {
  const { t } = useTranslation();
  const { vehicleNo, badgeNo, phone } = driver;
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-surface-muted p-3">
      <DriverPhoto driver={driver} size={64} />
      <View className="flex-1">
        <NumberPlate vehicleNo={vehicleNo} accessibilityLabel={t('common.vehicleNo', { vehicleNo })} />
        <View className="flex-row flex-wrap items-center gap-x-3 pt-1">
          <Text variant="bodyStrong">{t('rider.driver.name', { initial: driver.nameInitial })}</Text>
          <AverageRating ratingAvg={driver.ratingAvg} />
        </View>
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="caption" color="textMuted">
            {t('rider.driver.badge', { badgeNo })}
          </Text>
          {phone !== undefined && (
            <Text variant="caption" color="textMuted">
              {formatPhone(phone)}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
