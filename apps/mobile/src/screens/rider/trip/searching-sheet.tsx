import { SEARCH_TIMEOUT_MS, SECOND_MS } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VehicleSideView } from '@/components/artwork';
import { StatusHeading } from '@/components/status-heading';
import { TripRoute } from '@/components/trip';
import { ProgressBar, Spinner, Text, useHasLargeText } from '@/components/ui';
import { useCountdown } from '@/hooks/use-countdown';
import { formatCountdown } from '@/lib/format';
import type { CurrentTrip } from '@/services/current-trip-service';

function SearchProgress({ trip }: { trip: CurrentTrip }): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(trip.searchExpiresInMs ?? 0, trip.receivedAtMs);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar
          progress={1 - (remainingSeconds * SECOND_MS) / SEARCH_TIMEOUT_MS}
          accessibilityLabel={t('rider.searching.title')}
        />
      </View>
      <Text variant="label" color="textMuted" className="min-w-8 text-right">
        {formatCountdown(remainingSeconds)}
      </Text>
    </View>
  );
}

export function SearchingSheet({ trip }: { trip: CurrentTrip }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <StatusHeading text={t('rider.searching.title')} />
          <View className="flex-row items-center gap-2">
            <Spinner />
            <Text color="textMuted" className="flex-1">
              {t('rider.searching.hailedCount', { count: trip.hailedDriverCount })}
            </Text>
          </View>
        </View>
        {!hasLargeText && <VehicleSideView mode={trip.mode} />}
      </View>
      <SearchProgress trip={trip} />
      <TripRoute compact route={trip} />
    </>
  );
}
