import { calculateDistanceKm, type Coordinates, type Trip } from '@tipahiya/shared';
import type { TFunction } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useDependencies } from '@/hooks/use-services';
import { formatCoordinates, formatDistance } from '@/lib/format';
import { useReverseGeocodeQuery } from '@/queries/reverse-geocode';
import { SAME_ADDRESS_RADIUS_KM } from '@/stores/route-draft-store';

type Route = Pick<Trip, 'pickup' | 'drop'>;

/** Describes `position` by the nearer end of the route, for when the server cannot name a landmark. */
function describePositionByRoute(t: TFunction, position: Coordinates, { pickup, drop }: Route): string {
  const address =
    calculateDistanceKm(position, pickup) <= calculateDistanceKm(position, drop) ? pickup : drop;
  const distanceKm = calculateDistanceKm(position, address);
  if (distanceKm < SAME_ADDRESS_RADIUS_KM) return address.text;
  return t('common.emergency.distanceFromAddress', {
    distance: formatDistance(t, distanceKm),
    address: address.text,
  });
}

interface EmergencyLocationProps {
  trip: Route;
  /** Used until the phone has a fix of its own. */
  fallbackPosition: Coordinates;
}

export function EmergencyLocation({ trip, fallbackPosition }: EmergencyLocationProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useDependencies();
  const [ownPosition, setOwnPosition] = useState<Coordinates | null>(null);
  const position = ownPosition ?? fallbackPosition;
  const { data: landmark } = useReverseGeocodeQuery(position);

  useEffect(() => {
    location.getCurrentFix().then(setOwnPosition, () => setOwnPosition(null));
  }, [location]);

  return (
    <Card variant="muted">
      <View accessible className="gap-1">
        <Text variant="label" color="textMuted">
          {t('common.emergency.location')}
        </Text>
        <Text variant="title">{landmark?.text ?? describePositionByRoute(t, position, trip)}</Text>
        <Text color="textMuted">
          {t('common.emergency.coordinates', {
            coordinates: formatCoordinates(position),
          })}
        </Text>
      </View>
    </Card>
  );
}
