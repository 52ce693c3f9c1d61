import { HAIL_TIMEOUT_MS, SECOND_MS } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TripRoute } from '@/components/trip';
import { Button, CountdownDisc, Text } from '@/components/ui';
import { useCountdown } from '@/hooks/use-countdown';
import { formatDistance } from '@/lib/format';
import type { PendingHail } from '@/services/driver/hail-service';

interface HailCardProps {
  hail: PendingHail;
  isAccepting: boolean;
  isDisabled: boolean;
  isOffline: boolean;
  isCompact: boolean;
  onAccept: () => void;
  onIgnore: () => void;
}

export function HailCard({
  hail,
  isAccepting,
  isDisabled,
  isOffline,
  isCompact,
  onAccept,
  onIgnore,
}: HailCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2 py-1">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="title">
            {t('driver.hail.pickupDistance', { distance: formatDistance(t, hail.pickupDistanceKm) })}
          </Text>
          <Text variant="subtitle" color="textMuted">
            {t('driver.hail.routeDistance', { distance: formatDistance(t, hail.routeDistanceKm) })}
          </Text>
        </View>
        <HailCountdown hail={hail} />
      </View>
      <TripRoute compact={isCompact} route={hail} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          className="grow"
          label={t('driver.hail.ignore')}
          disabled={isDisabled}
          onPress={onIgnore}
        />
        <Button
          className="grow-[6]"
          label={t('driver.hail.accept')}
          loading={isAccepting}
          disabled={!isAccepting && (isDisabled || isOffline)}
          onPress={onAccept}
        />
      </View>
    </View>
  );
}

function HailCountdown({ hail }: { hail: PendingHail }): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(hail.expiresInMs, hail.receivedAtMs);
  return (
    <CountdownDisc
      remainingSeconds={remainingSeconds}
      totalSeconds={HAIL_TIMEOUT_MS / SECOND_MS}
      accessibilityLabel={t('driver.hail.secondsLeft', { count: remainingSeconds })}
    />
  );
}
