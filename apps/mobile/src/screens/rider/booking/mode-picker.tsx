import type { UseQueryResult } from '@tanstack/react-query';
import {
  calculateRouteDistanceKm,
  findRouteErrorCode,
  MODES,
  type MeterTariff,
  type Mode,
  type TipRate,
} from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { QueryStatus } from '@/components/request-error';
import { TipNotice } from '@/components/trip';
import { Button, FieldError, Text } from '@/components/ui';
import type { LabelledRoute } from '@/hooks/use-route-draft';
import { useDependencies, useRiderServices } from '@/hooks/use-services';
import { formatDistance } from '@/lib/format';
import { findRatePerKm } from '@/queries/pricing';
import { ModeRow } from './mode-row';
import { RoutePointRow } from './route-point-row';
import { SearchButton } from './search-button';

interface ModePickerFooterProps {
  route: LabelledRoute;
  tipRates: UseQueryResult<TipRate[]>;
}

interface ModePickerProps extends ModePickerFooterProps {
  meterTariffs: MeterTariff[];
}

/** Returns null for a route that is incomplete or cannot be booked. */
function findDistanceKm({ pickup, drop }: LabelledRoute): number | null {
  if (!pickup || !drop || findRouteErrorCode(pickup.point, drop.point)) return null;
  return calculateRouteDistanceKm(pickup.point, drop.point);
}

export function ModePicker({ route, tipRates, meterTariffs }: ModePickerProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { preferencesStore } = useRiderServices();
  const { mode: selectedMode } = useStore(preferencesStore);
  const distanceKm = findDistanceKm(route);
  const estimateKey = meterTariffs.length > 0 ? 'estimateWithMeter' : 'estimate';

  function selectMode(mode: Mode): void {
    haptics.play('selection');
    preferencesStore.setState({ mode });
  }

  return (
    <View className="-my-1 gap-1.5">
      <View className="justify-center">
        <View className="absolute left-[5px] h-7 w-0.5 bg-disabled" />
        <RoutePointRow kind="pickup" point={route.pickup} />
        <RoutePointRow kind="drop" point={route.drop} />
      </View>
      <QueryStatus query={tipRates} />
      <View role="radiogroup" aria-label={t('rider.modePicker.title')} className="gap-1.5">
        {MODES.map((mode) => {
          const ratePerKm = findRatePerKm(tipRates.data, mode);
          return (
            ratePerKm !== undefined && (
              <ModeRow
                key={mode}
                mode={mode}
                ratePerKm={ratePerKm}
                meterTariff={meterTariffs.find((tariff) => tariff.mode === mode)}
                distanceKm={distanceKm}
                selected={mode === selectedMode}
                onPress={() => selectMode(mode)}
              />
            )
          );
        })}
      </View>
      <View accessible>
        {distanceKm !== null && (
          <Text variant="caption" color="textMuted">
            {t(`rider.modePicker.${estimateKey}`, { distance: formatDistance(t, distanceKm) })}
          </Text>
        )}
        <TipNotice />
      </View>
    </View>
  );
}

export function ModePickerFooter({ route: { pickup, drop }, tipRates }: ModePickerFooterProps): ReactNode {
  const { t } = useTranslation();
  const { mode } = useStore(useRiderServices().preferencesStore);
  const label = t('rider.modePicker.search');
  const tipRate = findRatePerKm(tipRates.data, mode);
  const routeErrorCode = pickup && drop && findRouteErrorCode(pickup.point, drop.point);

  if (pickup && drop && tipRate !== undefined && !routeErrorCode) {
    return (
      <SearchButton label={label} request={{ mode, tipRate, pickup: pickup.address, drop: drop.address }} />
    );
  }
  return (
    <>
      {routeErrorCode && <FieldError message={t(`errors.api.${routeErrorCode}`)} />}
      <Button disabled label={label} onPress={() => undefined} />
    </>
  );
}
