import type { Coordinates } from '@tipahiya/shared';
import { type PointerEvent, type ReactNode, useState } from 'react';
import { VehicleTopView } from '@/components/artwork';
import type { MapDriver } from '@/components/map';
import type { Point } from '@/components/map/map-geometry';
import { CENTER_ANCHOR, type PointMarker, ROUTE_LINE_WIDTH } from '@/components/map/point-markers';
import { useDriverPose } from '@/components/map/use-driver-pose';
import { convertToPixel, offsetCoordinates, type Viewport } from './viewport';

interface FeatureProps {
  viewport: Viewport;
}

export function RouteLine({
  points,
  viewport,
}: FeatureProps & { points: readonly Coordinates[] }): ReactNode {
  const pixels = points.map((point) => convertToPixel(point, viewport));
  return (
    <svg aria-hidden className="pointer-events-none absolute h-full w-full fill-none stroke-pickup">
      <polyline
        points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        strokeWidth={ROUTE_LINE_WIDTH}
        strokeLinecap="round"
      />
    </svg>
  );
}

export function Marker({
  id,
  coordinates,
  anchor,
  symbol,
  onDragEnd,
  viewport,
}: FeatureProps & PointMarker): ReactNode {
  const [drag, setDrag] = useState<{ startPixel: Point; position: Coordinates } | null>(null);
  const { x, y } = convertToPixel(drag?.position ?? coordinates, viewport);

  function handlePointerDown(event: PointerEvent): void {
    event.stopPropagation();
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ startPixel: { x: event.clientX, y: event.clientY }, position: coordinates });
  }

  function handlePointerMove({ clientX, clientY }: PointerEvent): void {
    if (!drag) return;
    const pixel = { x: clientX, y: clientY };
    setDrag({
      ...drag,
      position: offsetCoordinates(coordinates, drag.startPixel, pixel, viewport.camera.zoom),
    });
  }

  function handleDragEnd(): void {
    if (drag && drag.position !== coordinates) onDragEnd?.(drag.position);
    setDrag(null);
  }

  return (
    <div
      data-testid={`${id}-marker`}
      className={`absolute z-10 ${onDragEnd ? 'cursor-move' : 'pointer-events-none'}`}
      style={{ transform: `translate(${x}px, ${y}px) translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)` }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onLostPointerCapture={handleDragEnd}
    >
      {symbol}
    </div>
  );
}

export function DriverMarker({
  mode,
  positionSource,
  destination,
  viewport,
}: FeatureProps & MapDriver): ReactNode {
  const pose = useDriverPose(positionSource);
  if (!pose) return null;
  const symbol = <VehicleTopView mode={mode} headingDegrees={pose.headingDegrees} />;
  return (
    <>
      {destination && <RouteLine points={[pose.position, destination]} viewport={viewport} />}
      <Marker
        id="driver"
        coordinates={pose.position}
        anchor={CENTER_ANCHOR}
        symbol={symbol}
        viewport={viewport}
      />
    </>
  );
}
