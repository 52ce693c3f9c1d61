import type { TripDriver } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RatingAverage } from '@/components/rating-average';
import { Avatar, NumberPlate, Text, useHasLargeText } from '@/components/ui';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { formatPhone } from '@/lib/format';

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
  const hasLargeText = useHasLargeText();
  const plate = (
    <NumberPlate vehicleNo={vehicleNo} accessibilityLabel={t('common.vehicleNo', { vehicleNo })} />
  );

  return (
    <View className="rounded-card bg-surface-muted p-3">
      {hasLargeText && plate}
      <View className="flex-row items-center gap-3">
        <DriverPhoto driver={driver} size={64} />
        <View className="flex-1">
          {!hasLargeText && plate}
          <View className="flex-row flex-wrap items-center gap-x-3 pt-1">
            <Text variant="bodyStrong">{t('rider.driver.name', { initial: driver.nameInitial })}</Text>
            <RatingAverage ratingAvg={driver.ratingAvg} />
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
    </View>
  );
}
