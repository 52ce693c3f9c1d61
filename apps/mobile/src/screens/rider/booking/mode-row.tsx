import { calculateTip, estimateMeterFareRange, type MeterTariff, type Mode } from '@tipahiya/shared';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VehicleSideView } from '@/components/artwork';
import { RadioRow, Text } from '@/components/ui';
import { useIsTallWindow } from '@/hooks/use-is-tall-window';
import { formatRatePerKm, formatRupees } from '@/lib/format';

const LINE_CLASS_NAME = 'flex-row flex-wrap justify-between gap-x-2';

interface ModeRowProps {
  mode: Mode;
  ratePerKm: string;
  meterTariff: MeterTariff | undefined;
  /** Null hides the estimates. */
  distanceKm: number | null;
  selected: boolean;
  onPress: () => void;
}

function describeFare(t: TFunction, distanceKm: number | null, meterTariff: MeterTariff | undefined): string {
  if (distanceKm === null || !meterTariff) return t('rider.modePicker.fareIsExtra');
  const { minFare, maxFare } = estimateMeterFareRange(distanceKm, meterTariff);
  const amounts = minFare === maxFare ? [minFare] : [minFare, maxFare];
  return t('rider.modePicker.meter', { range: amounts.map(formatRupees).join('–') });
}

export function ModeRow({
  mode,
  ratePerKm,
  meterTariff,
  distanceKm,
  selected,
  onPress,
}: ModeRowProps): ReactNode {
  const { t } = useTranslation();
  const isFullHeight = useIsTallWindow();
  const name = t(`common.modes.${mode}`);
  const fare = describeFare(t, distanceKm, meterTariff);
  const rate = formatRatePerKm(t, ratePerKm);
  const tip =
    distanceKm === null
      ? t('common.payment.tip')
      : t('rider.modePicker.tip', { amount: formatRupees(calculateTip(distanceKm, ratePerKm)) });

  return (
    <RadioRow
      title={name}

      selected={selected}
      onPress={onPress}
      accessibilityLabel={[name, fare, tip, rate].join(', ')}
      leading={
        <View className={`justify-center ${isFullHeight ? 'h-14' : 'h-9'}`}>
          <VehicleSideView mode={mode} width={isFullHeight ? 72 : 52} />
        </View>
      }
    >
      <View className="flex-1">
        <View className={LINE_CLASS_NAME}>
          <Text variant="bodyStrong" className="max-w-full">
            {name}
          </Text>
          <Text variant="bodyStrong" className="max-w-full">
            {tip}
          </Text>
        </View>
        <View className={LINE_CLASS_NAME}>
          <Text variant="caption" className="max-w-full">
            {fare}
          </Text>
          <Text variant="caption" color="textMuted">
            {rate}
          </Text>
        </View>
      </View>
    </RadioRow>
  );
}
