import { useIsFocused } from '@react-navigation/native';
import type { Trip } from '@tipahiya/shared';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TipNotice } from '@/components/trip';
import { Button, EmptyState, Text, useAnnouncement } from '@/components/ui';
import { useBookingShortcut } from '@/hooks/use-booking-shortcut';
import { formatRatePerKm } from '@/lib/format';
import { findRatePerKm, useTipRatesQuery } from '@/queries/pricing';
import { SearchButton } from '../booking/search-button';

function describeEnding(t: TFunction, { cancelledBy, timedOut }: Trip): { title: string; message: string } {
  if (cancelledBy === null)
    return { title: t('rider.ended.noDriver'), message: t('rider.ended.noDriverAdvice') };
  return {
    title: t(`rider.ended.cancelledBy.${cancelledBy}`),
    message: timedOut ? t('rider.ended.lostContact') : t('rider.ended.nothingToPay'),
  };
}

/** For a trip that found no driver or was cancelled. */
export function EndedTripSheet({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const ending = describeEnding(t, trip);
  useAnnouncement(ending.title);
  return <EmptyState compact illustration="noDriver" {...ending} />;
}

export function EndedTripActions({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { openBooking } = useBookingShortcut();
  const { data: tipRates } = useTipRatesQuery({ isPolling: useIsFocused() && trip.startedAt === null });
  const { mode, pickup, drop } = trip;
  const tipRate = findRatePerKm(tipRates, mode) ?? trip.tipRate;

  // A rider who was picked up is no longer at the pickup, so the same search would send a driver to nobody.
  if (trip.startedAt !== null) {
    return (
      <Button
        label={t('rider.history.bookAgain')}
        onPress={() => openBooking({ mode, drop, pickup: 'own_location' })}
      />
    );
  }

  return (
    <>
      <View accessible className="mb-1 rounded-card bg-surface-muted px-4 py-2">
        <Text variant="bodyStrong">
          {t('rider.ended.modeAndRate', {
            mode: t(`common.modes.${mode}`),
            rate: formatRatePerKm(t, tipRate),
          })}
        </Text>
        <TipNotice />
      </View>
      <SearchButton
        label={trip.status === 'no_driver' ? t('common.retry') : t('rider.ended.searchAgain')}
        request={{ mode, pickup, drop, tipRate }}
      />
      <Button
        variant="outline"
        size="compact"
        label={t('rider.ended.changeMode')}
        onPress={() => openBooking({ mode, pickup, drop })}
      />
    </>
  );
}
