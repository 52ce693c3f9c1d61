import { calculateDistanceKm, type Coordinates } from '@tipahiya/shared';
import { fitCamera, type MapCamera, type MapSize } from './map-geometry';
import type { MapViewProps } from './map-view-props';
import { DRIVER_MOVE_DURATION_MS } from './use-driver-pose';

/** A `durationMs` of 0 means no animation. */
export type MoveCamera = (camera: MapCamera, durationMs: number) => void;

const INDIA_CAMERA: MapCamera = { center: { lat: 21, lng: 79 }, zoom: 4 };
const FIT_DURATION_MS = 450;
// An animation over a longer distance would download the tiles along the way.
const MAX_ANIMATED_DISTANCE_KM = 30;
const GPS_DRIFT_KM = 0.05;
const PIN_TOLERANCE_KM = 0.002;

function listCameraPoints({
  isSearching,
  pickup,
  focusPoints,
  driver,
}: MapViewProps): readonly Coordinates[] {
  if (isSearching && pickup) return [pickup];
  const driverPosition = driver?.positionSource.getSnapshot();
  return driverPosition ? [...focusPoints, driverPosition] : focusPoints;
}

export function calculateInitialCamera(props: MapViewProps, size: MapSize): MapCamera {
  return fitCamera(listCameraPoints(props), size, props.padding) ?? INDIA_CAMERA;
}

function isWithinDistance(from: Coordinates | undefined, to: Coordinates, distanceKm: number): boolean {
  return from !== undefined && calculateDistanceKm(from, to) <= distanceKm;
}

function hasFocusChanged(previous: MapViewProps, next: MapViewProps): boolean {
  return (
    previous.recenterCount !== next.recenterCount ||
    previous.isSearching !== next.isSearching ||
    previous.centerPin?.kind !== next.centerPin?.kind ||
    previous.focusPoints.length !== next.focusPoints.length ||
    next.focusPoints.some(
      (point, index) => !isWithinDistance(previous.focusPoints[index], point, GPS_DRIFT_KM),
    )
  );
}

function hasPaddingChanged({ padding: previous }: MapViewProps, { padding: next }: MapViewProps): boolean {
  return previous?.top !== next?.top || previous?.bottom !== next?.bottom;
}

/** Decides when and where the camera moves, independently of the map library. */
export class CameraController {
  private props: MapViewProps | undefined;
  private size: MapSize | undefined;
  private lastFit: { key: string; center: Coordinates } | undefined;
  /** Where the camera was when `centerPin.onMoveEnd` was last called. */
  private pinCamera: MapCamera | undefined;
  private isSuspended = false;
  private isGestureActive = false;
  private hasUserMovedPin = false;

  constructor(private readonly moveCamera: MoveCamera) {}

  updateViewport(props: MapViewProps, size: MapSize): void {
    const previousProps = this.props ?? props;
    this.props = props;
    this.size = size;

    if (previousProps.recenterCount !== props.recenterCount) this.hasUserMovedPin = true;
    if (previousProps.centerPin?.kind !== props.centerPin?.kind) {
      this.hasUserMovedPin = false;
      this.pinCamera = undefined;
    }

    if (!this.isSuspended || hasFocusChanged(previousProps, props)) {
      this.fitPoints(FIT_DURATION_MS);
    } else if (this.pinCamera && !this.isGestureActive && hasPaddingChanged(previousProps, props)) {
      // A change of padding shifts the pin, and the chosen point has to stay under it.
      this.moveCamera(this.pinCamera, 0);
    }
  }

  readonly handleDriverMove = (): void => {
    if (!this.isSuspended) this.fitPoints(DRIVER_MOVE_DURATION_MS);
  };

  handleGestureStart(): void {
    if (!this.isGestureActive) this.props?.centerPin?.onMoveStart?.();
    this.isSuspended = true;
    this.isGestureActive = true;
    this.hasUserMovedPin = true;
  }

  handleCameraIdle(camera: MapCamera): void {
    const hasMoved =
      this.isGestureActive || !isWithinDistance(this.pinCamera?.center, camera.center, PIN_TOLERANCE_KM);
    this.isGestureActive = false;
    if (!this.props?.centerPin || !this.hasUserMovedPin || !hasMoved) return;
    this.pinCamera = camera;
    this.props.centerPin.onMoveEnd(camera.center);
  }

  private fitPoints(durationMs: number): void {
    if (!this.props || !this.size) return;
    const camera = fitCamera(listCameraPoints(this.props), this.size, this.props.padding);
    if (!camera) return;
    // The padding is part of the key, because Android cancels a running animation when it changes.
    const fitKey = JSON.stringify([camera, this.props.padding]);
    if (!this.isSuspended && fitKey === this.lastFit?.key) return;

    const isNearby = isWithinDistance(this.lastFit?.center, camera.center, MAX_ANIMATED_DISTANCE_KM);
    this.isSuspended = false;
    this.lastFit = { key: fitKey, center: camera.center };
    this.moveCamera(camera, isNearby ? durationMs : 0);
  }
}
