import type { Coordinates } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';
import type { RoutePointKind } from '@/components/ui';
import { useThemeColors } from '@/theme';
import type { Point } from './map-geometry';
import type { MapContent } from './map-view-props';

const PIN_WIDTH = 32;
const PIN_HEIGHT = 46;
const PIN_TIP_Y = 42;
const PIN_ANCHOR: Point = { x: 0.5, y: PIN_TIP_Y / PIN_HEIGHT };

export const CENTER_ANCHOR: Point = { x: 0.5, y: 0.5 };
/** The distance in dp from the centre of a `RoutePin` down to its tip. */
export const PIN_TIP_OFFSET = PIN_TIP_Y - PIN_HEIGHT / 2;
export const ROUTE_LINE_WIDTH = 4;

export interface PointMarker {
  id: RoutePointKind | 'ownLocation' | 'driver';
  coordinates: Coordinates;
  /** The point of `symbol` that lies on `coordinates`, in fractions of its size. */
  anchor: Point;
  symbol: ReactNode;
  onDragEnd?: (coordinates: Coordinates) => void;
}

/** Returns every marker but the driver's, from back to front. */
export function listPointMarkers(content: MapContent): PointMarker[] {
  const { ownLocation, onMarkerDragEnd } = content;
  const overlayPinKind = getOverlayPinKind(content);
  const markers: PointMarker[] = [];
  if (ownLocation) {
    markers.push({
      id: 'ownLocation',
      coordinates: ownLocation,
      anchor: CENTER_ANCHOR,
      symbol: <OwnLocationDot />,
    });
  }
  for (const kind of ['drop', 'pickup'] as const) {
    const coordinates = content[kind];
    if (!coordinates || kind === overlayPinKind) continue;
    const onDragEnd = onMarkerDragEnd && ((position: Coordinates): void => onMarkerDragEnd(kind, position));
    markers.push({ id: kind, coordinates, anchor: PIN_ANCHOR, symbol: <RoutePin kind={kind} />, onDragEnd });
  }
  return markers;
}

/** Returns the pin that is drawn over the map's centre in place of its marker. */
export function getOverlayPinKind({ isSearching, centerPin }: MapContent): RoutePointKind | undefined {
  return isSearching ? 'pickup' : centerPin?.kind;
}

/** The route rail's blue dot or red square, on a stem. */
export function RoutePin({ kind }: { kind: RoutePointKind }): ReactNode {
  const colors = useThemeColors();
  const isRound = kind === 'pickup';
  return (
    <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
      <Ellipse cx={16} cy={PIN_TIP_Y} rx={7} ry={3.5} fill={colors[kind]} opacity={0.35} />
      <Rect transform="translate(14.5 26)" width={3} height={17} rx={1.5} fill={colors.text} />
      <Rect
        transform="translate(3 2)"
        width={26}
        height={26}
        rx={isRound ? 13 : 6}
        fill={colors[kind]}
        stroke={colors.markerOutline}
        strokeWidth={2.5}
      />
      <Rect
        transform="translate(12 11)"
        width={8}
        height={8}
        rx={isRound ? 4 : 1}
        fill={colors.markerOutline}
      />
    </Svg>
  );
}

function OwnLocationDot(): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg width={40} height={40}>
      <Circle cx={20} cy={20} r={20} fill={colors.pickup} opacity={0.18} />
      <Circle cx={20} cy={20} r={7.5} fill={colors.pickup} stroke={colors.markerOutline} strokeWidth={2.5} />
    </Svg>
  );
}
