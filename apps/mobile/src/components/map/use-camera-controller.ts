import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CameraController, type MoveCamera } from './camera-controller';
import type { MapSize } from './map-geometry';
import type { MapViewProps } from './map-view-props';

/** `size` is null until the map can take commands. `moveCamera` must keep its identity between renders. */
export function useCameraController(
  props: MapViewProps,
  size: MapSize | null,
  moveCamera: MoveCamera,
): CameraController {
  const isMotionReduced = useReducedMotion();
  const controller = useMemo(
    () => new CameraController((camera, durationMs) => moveCamera(camera, isMotionReduced ? 0 : durationMs)),
    [moveCamera, isMotionReduced],
  );
  const positionSource = props.driver?.positionSource;

  useEffect(() => {
    if (size) controller.updateViewport(props, size);
  }, [controller, props, size]);

  useEffect(() => positionSource?.subscribe(controller.handleDriverMove), [controller, positionSource]);

  return controller;
}
