import { type ReactNode, useMemo } from 'react';
import { VehicleTopView } from '@/components/artwork';
import type { MapDriver } from '@/components/map';
import { CENTER_ANCHOR } from '@/components/map/point-markers';
import { useDriverPose } from '@/components/map/use-driver-pose';
import { BitmapMarker } from './bitmap-marker';
import { RouteLine } from './route-line';

// Each new heading costs a new bitmap, so small changes are rounded away.
const HEADING_STEP_DEGREES = 10;

/**
 * Rotates the drawing and moves the marker from JavaScript. In react-native-maps 1.27, Android's marker
 * has no setter for `rotation`, and the Google marker on iOS has no `animateMarkerToCoordinate`.
 */
export function DriverMarker({
  mode,
  positionSource,
  destination,
  zIndex,
}: MapDriver & { zIndex: number }): ReactNode {
  const pose = useDriverPose(positionSource);
  const headingDegrees =
    Math.round((pose?.headingDegrees ?? 0) / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES;
  const symbol = useMemo(
    () => <VehicleTopView mode={mode} headingDegrees={headingDegrees} />,
    [mode, headingDegrees],
  );
  if (!pose) return null;

  return (
    <>
      {destination && <RouteLine points={[pose.position, destination]} />}
      <BitmapMarker
        id="driver"
        coordinates={pose.position}
        anchor={CENTER_ANCHOR}
        symbol={symbol}
        symbolKey={`${mode}:${headingDegrees}`}
        zIndex={zIndex}
      />
    </>
  );
}
