import { calculateDistanceKm, MINUTE_MS, SECOND_MS, type Coordinates } from '@tipahiya/shared';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArrivalEstimate } from '@/components/trip';
import { Badge, type RoutePointKind } from '@/components/ui';
import { useMonotonicTimeMs } from '@/hooks/use-monotonic-time';
import { useRiderServices } from '@/hooks/use-services';
import type { DriverPosition } from '@/services/rider/driver-position-service';

const MAX_FRESH_POSITION_AGE_MS = 30 * SECOND_MS;

interface DistanceLineProps {
  kind: RoutePointKind;
  destination: Coordinates;
}

function useDriverPosition(): DriverPosition | null {
  const { driverPosition } = useRiderServices();
  return useSyncExternalStore(driverPosition.subscribe, driverPosition.getSnapshot);
}

export function DistanceLine({ kind, destination }: DistanceLineProps): ReactNode {
  const position = useDriverPosition();
  if (position === null) return null;

  return (
    <ArrivalEstimate
      textKey={`rider.trip.distanceTo.${kind}`}
      distanceKm={calculateDistanceKm(position, destination)}
    />
  );
}

/** Renders nothing while the driver's position is fresh. */
export function PositionAge(): ReactNode {
  const { t } = useTranslation();
  const position = useDriverPosition();
  const timeMs = useMonotonicTimeMs();
  const ageMs = position ? position.ageMs + Math.max(0, timeMs - position.receivedAtMs) : 0;
  if (ageMs <= MAX_FRESH_POSITION_AGE_MS) return null;

  const label =
    ageMs < MINUTE_MS
      ? t('rider.trip.positionAgeSeconds', { seconds: Math.floor(ageMs / SECOND_MS) })
      : t('rider.trip.positionAgeMinutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
  return <Badge tone="warning" icon="time-outline" label={label} className="mt-1" />;
}
