import { type DOMAttributes, type MouseEvent, useEffect, useState } from 'react';
import type { CameraController, MoveCamera } from '@/components/map/camera-controller';
import type { MapCamera, Point } from '@/components/map/map-geometry';
import { transformCamera, type Viewport } from './viewport';

const IDLE_DELAY_MS = 200;
const ZOOM_PER_WHEEL_PIXEL = 1 / 250;

function getEventPixel(event: MouseEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

/** Returns handlers that pan on a drag and zoom on the wheel or a double click. */
export function useMapGestures(
  viewport: Viewport,
  moveCamera: MoveCamera,
  controller: CameraController,
): DOMAttributes<HTMLElement> {
  const [dragStart, setDragStart] = useState<{ pixel: Point; viewport: Viewport } | null>(null);
  const { camera } = viewport;

  useEffect(() => {
    if (dragStart) return;
    const timer = setTimeout(() => controller.handleCameraIdle(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, controller, dragStart]);

  function applyGesture(nextCamera: MapCamera): void {
    controller.handleGestureStart();
    moveCamera(nextCamera, 0);
  }

  function zoomAtPointer(event: MouseEvent, zoomDelta: number): void {
    const pixel = getEventPixel(event);
    applyGesture(transformCamera(viewport, pixel, pixel, zoomDelta));
  }

  return {
    onPointerDown(event) {
      if (!event.isPrimary) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      setDragStart({ pixel: getEventPixel(event), viewport });
    },
    onPointerMove(event) {
      if (!dragStart || !event.isPrimary) return;
      applyGesture(transformCamera(dragStart.viewport, dragStart.pixel, getEventPixel(event), 0));
    },
    onLostPointerCapture: () => setDragStart(null),
    onWheel: (event) => zoomAtPointer(event, -event.deltaY * ZOOM_PER_WHEEL_PIXEL),
    onDoubleClick: (event) => zoomAtPointer(event, 1),
  };
}
