import type { Coordinates } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { Polyline } from 'react-native-maps';
import { ROUTE_LINE_WIDTH } from '@/components/map/point-markers';
import { useThemeColors } from '@/theme';
import { convertToLatLng } from './lat-lng';

export function RouteLine({ points }: { points: readonly Coordinates[] }): ReactNode {
  const colors = useThemeColors();
  return (
    <Polyline
      coordinates={points.map(convertToLatLng)}
      strokeColor={colors.pickup}
      strokeWidth={ROUTE_LINE_WIDTH}
    />
  );
}
