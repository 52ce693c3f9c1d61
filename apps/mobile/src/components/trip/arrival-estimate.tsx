import { estimateArrivalMinutes } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type RoutePointKind } from '@/components/ui';
import { formatDistance } from '@/lib/format';

interface ArrivalEstimateProps {
  textKey: `rider.trip.distanceTo.${RoutePointKind}` | 'driver.trip.remaining';
  distanceKm: number;
}

export function ArrivalEstimate({ textKey, distanceKm }: ArrivalEstimateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="bodyStrong" color="primary" className="max-w-full">
      {t(textKey, { distance: formatDistance(t, distanceKm), minutes: estimateArrivalMinutes(distanceKm) })}
    </Text>
  );
}
