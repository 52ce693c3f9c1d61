import {
  calculateDistanceKm,
  calculateTip,
  calculateTrackDistanceKm,
  roundDistanceKm,
  type Address,
  type Coordinates,
  type Trip,
} from '@tipahiya/shared';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { StatusHeading } from '@/components/status-heading';
import { ArrivalEstimate, TipNotice } from '@/components/trip';
import { Badge, Card, FirstLineSlot, RoutePointSymbol, Text, type RoutePointKind } from '@/components/ui';
import { useOwnVehiclePosition } from '@/hooks/use-driver-state';
import { useDriverServices } from '@/hooks/use-services';
import { formatBilledDistance, formatRupees } from '@/lib/format';
import { selectTripFixes } from '@/services/driver/track-recorder';
import { StatRow } from '../stat-row';
import type { DrivingStatus } from './next-step-button';

const REACHED_DISTANCE_KM = 0.05;

interface TripHeadingProps {
  trip: Trip;
  status: DrivingStatus;
  destination: Coordinates;
}

export function TripHeading({ trip: { riderFirstName }, status, destination }: TripHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0.5">
      <StatusHeading className="max-w-full" text={t(`driver.trip.status.${status}`)} />
      {riderFirstName ? (
        <View accessible aria-label={t('driver.trip.rider', { name: riderFirstName })} className="max-w-full">
          <Badge tone="info" icon="person" label={riderFirstName} />
        </View>
      ) : null}
      {status !== 'arrived' && <RemainingDistance destination={destination} />}
    </View>
  );
}

function RemainingDistance({ destination }: { destination: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const position = useOwnVehiclePosition();
  if (position === null) return null;
  const distanceKm = calculateDistanceKm(position, destination);
  if (distanceKm >= REACHED_DISTANCE_KM)
    return <ArrivalEstimate textKey="driver.trip.remaining" distanceKm={distanceKm} />;
  return (
    <Text variant="bodyStrong" color="success">
      {t('driver.trip.reached')}
    </Text>
  );
}

export function DestinationAddress({ kind, address }: { kind: RoutePointKind; address: Address }): ReactNode {
  const { t } = useTranslation();
  const label = [t(`common.${kind}`), address.text, address.note].filter(Boolean).join(', ');
  return (
    <View accessible aria-label={label} className="flex-row gap-3">
      <FirstLineSlot variant="subtitle">
        <RoutePointSymbol kind={kind} />
      </FirstLineSlot>
      <View className="flex-1">
        <Text variant="subtitle">{address.text}</Text>
        {address.note ? <Text color="textMuted">{address.note}</Text> : null}
      </View>
    </View>
  );
}

export function RunningTotals({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { trackRecorder } = useDriverServices().driverTrip;
  const fixes = useStore(trackRecorder.store, (track) => selectTripFixes(track, trip.id));
  const distanceKm = useMemo(() => roundDistanceKm(calculateTrackDistanceKm(fixes)), [fixes]);
  const stats = [
    { label: t('common.payment.distance'), value: formatBilledDistance(t, distanceKm) },
    { label: t('driver.trip.tipSoFar'), value: formatRupees(calculateTip(distanceKm, trip.tipRate)) },
  ];
  return (
    <Card variant="muted" className="py-2.5">
      <View className="gap-1">
        <StatRow stats={stats} />
        <TipNotice />
      </View>
    </Card>
  );
}
