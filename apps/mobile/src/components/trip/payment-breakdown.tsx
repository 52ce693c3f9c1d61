import { calculateTotalAmount, type Trip } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card, Divider } from '@/components/ui';
import { formatBilledDistance, formatRatePerKm, formatRupees } from '@/lib/format';
import { TipNotice } from './tip-notice';

interface PaymentBreakdownProps {
  trip: Pick<Trip, 'fare' | 'tip' | 'tipRate' | 'actualDistanceKm' | 'distanceSource'>;
}

/** Renders nothing for a trip that has not been completed. */
export function PaymentBreakdown({ trip }: PaymentBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { fare, tip, tipRate, actualDistanceKm, distanceSource } = trip;
  if (fare === null || tip === null || actualDistanceKm === null || distanceSource === null) return null;
  const distance = formatBilledDistance(t, actualDistanceKm);

  return (
    <Card variant="muted">
      <AmountRow
        label={t('common.payment.distance')}
        value={distance}
        detail={t(`common.payment.distanceSources.${distanceSource}`)}
      />
      <AmountRow label={t('common.payment.fare')} value={formatRupees(fare)} />
      <AmountRow
        label={t('common.payment.tip')}
        value={formatRupees(tip)}
        detail={`${distance} × ${formatRatePerKm(t, tipRate)}`}
      />
      <Divider />
      <AmountRow
        emphasized
        label={t('common.payment.total')}
        value={formatRupees(calculateTotalAmount(fare, tip))}
      />
      <TipNotice />
    </Card>
  );
}
