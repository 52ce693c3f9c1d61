import { type ReactNode, useState } from 'react';
import { Dimensions, type LayoutChangeEvent, View } from 'react-native';
import type { MapViewProps } from '@/components/map';
import { calculateInitialCamera } from '@/components/map/camera-controller';
import { type MapSize, NO_PADDING } from '@/components/map/map-geometry';
import { MapOverlay } from '@/components/map/map-overlay';
import { listPointMarkers } from '@/components/map/point-markers';
import { useCameraController } from '@/components/map/use-camera-controller';
import { DriverMarker, Marker, RouteLine } from './map-features';
import { StreetLayer } from './street-layer';
import { useAnimatedCamera } from './use-animated-camera';
import { useMapGestures } from './use-map-gestures';

/** Stands in for Google Maps, with the app's own markers and camera rules. */
export function PreviewMapView(props: MapViewProps): ReactNode {
  const { route, driver, isSearching, isStatic, padding = NO_PADDING } = props;
  const [size, setSize] = useState<MapSize | null>(null);
  const { width, height } = size ?? Dimensions.get('window');
  const [camera, moveCamera] = useAnimatedCamera(() => calculateInitialCamera(props, { width, height }));
  const controller = useCameraController(props, size, moveCamera);
  const focalPixel = { x: width / 2, y: (padding.top + height - padding.bottom) / 2 };
  const viewport = { width, height, camera, focalPixel };
  const gestureHandlers = useMapGestures(viewport, moveCamera, controller);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a screen under another one in the stack has no size.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View className="flex-1 overflow-hidden bg-map-land" onLayout={handleLayout}>
      <div
        data-testid="map"
        className={`absolute inset-0 isolate cursor-grab touch-none select-none ${isSearching || isStatic ? 'pointer-events-none' : ''}`}
        {...gestureHandlers}
      >
        <StreetLayer viewport={viewport} />
        {route && <RouteLine points={route} viewport={viewport} />}
        {listPointMarkers(props).map((marker) => (
          <Marker key={marker.id} {...marker} viewport={viewport} />
        ))}
        {driver && <DriverMarker {...driver} viewport={viewport} />}
      </div>
      <MapOverlay {...props} />
    </View>
  );
}
