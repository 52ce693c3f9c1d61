import { calculateDistanceKm, type Coordinates } from '@tipahiya/shared';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { calculateHeadingDegrees, interpolateCoordinates } from './map-geometry';
import type { PositionSource } from './map-view-props';

export const DRIVER_MOVE_DURATION_MS = 1500;
// A marker covers a few dp between pings, so 20 frames a second look smooth and spare a slow phone.
const FRAME_INTERVAL_MS = 50;
// A shorter step is GPS noise, which would spin a parked vehicle.
const MIN_STEP_KM = 0.008;

interface DriverPose {
  position: Coordinates;
  headingDegrees: number;
}

/** Returns a position that moves gradually to each new one from `positionSource`, and its direction. */
export function useDriverPose(positionSource: PositionSource): DriverPose | null {
  const target = useSyncExternalStore(positionSource.subscribe, positionSource.getSnapshot);
  const [pose, setPose] = useState<DriverPose | null>(null);
  const frameCount = useReducedMotion() ? 1 : DRIVER_MOVE_DURATION_MS / FRAME_INTERVAL_MS;
  const getDisplayedPosition = useEffectEvent(() => pose?.position);

  if (target && !pose) setPose({ position: target, headingDegrees: 0 });
  if (!target && pose) setPose(null);

  useEffect(() => {
    const start = getDisplayedPosition();
    if (!start || !target || calculateDistanceKm(start, target) < MIN_STEP_KM) return;

    const headingDegrees = calculateHeadingDegrees(start, target);
    let frameIndex = 0;
    const timer = setInterval(() => {
      frameIndex += 1;
      setPose({ position: interpolateCoordinates(start, target, frameIndex / frameCount), headingDegrees });
      if (frameIndex >= frameCount) clearInterval(timer);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [target, frameCount]);

  return pose;
}
