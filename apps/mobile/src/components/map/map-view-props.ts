import type { Coordinates, Mode } from '@tipahiya/shared';
import type { RoutePointKind } from '@/components/ui';

/** A position that changes outside React, so that an update re-renders only the subscribed marker. */
export interface PositionSource {
  subscribe: (onChange: () => void) => () => void;
  /** Must return the same object until the position changes, as `useSyncExternalStore` requires. */
  getSnapshot: () => Coordinates | null;
}

export interface MapDriver {
  mode: Mode;
  /** Must keep its identity between renders. */
  positionSource: PositionSource;
  /** The end of a straight line that starts at the moving marker. */
  destination?: Coordinates;
}

export interface MapCenterPin {
  kind: RoutePointKind;
  onMoveStart?: () => void;
  /** Receives the point under the pin when the map settles after a gesture or the locate button. */
  onMoveEnd: (center: Coordinates) => void;
}

/** The height in dp that other views cover at each edge of the map. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** What a screen shows on the map. */
export interface MapContent {
  accessibilityLabel: string;
  /**
   * The camera fits these points and the driver, compared by value. A gesture suspends that until the
   * points or `recenterCount` change. With nothing to fit, the map opens on India.
   */
  focusPoints: readonly Coordinates[];
  pickup?: Coordinates | null;
  drop?: Coordinates | null;
  /** Makes the pickup and drop markers draggable. */
  onMarkerDragEnd?: (kind: RoutePointKind, coordinates: Coordinates) => void;
  ownLocation?: Coordinates | null;
  route?: readonly Coordinates[];
  driver?: MapDriver;
  /** Shows a fixed pin at the centre of the padded area, over a map that moves. */
  centerPin?: MapCenterPin;
  /** Locks the camera on `pickup` and draws pulsing rings around it. */
  isSearching?: boolean;
  /** Disables gestures, for a map inside a scrolling screen. */
  isStatic?: boolean;
}

/** The map fills its parent. */
export interface MapViewProps extends MapContent {
  padding?: MapPadding;
  /** Each increment returns the camera to `focusPoints` and resumes following the driver. */
  recenterCount?: number;
}
