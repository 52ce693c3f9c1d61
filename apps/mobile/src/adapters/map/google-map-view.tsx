import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import MapView, { type Camera, PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapViewProps } from '@/components/map';
import { calculateInitialCamera, type MoveCamera } from '@/components/map/camera-controller';
import { type MapCamera, type MapSize, NO_PADDING, STREET_ZOOM } from '@/components/map/map-geometry';
import { MapOverlay } from '@/components/map/map-overlay';
import { listPointMarkers } from '@/components/map/point-markers';
import { useCameraController } from '@/components/map/use-camera-controller';
import { useThemeName } from '@/theme';
import { BitmapMarker } from './bitmap-marker';
import { DriverMarker } from './driver-marker';
import { convertToCoordinates, convertToLatLng } from './lat-lng';
import { MAP_STYLES } from './map-styles';
import { RouteLine } from './route-line';

function convertToGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function GoogleMapView(props: MapViewProps): ReactNode {
  const { route, driver, isSearching, isStatic, padding = NO_PADDING } = props;
  const themeName = useThemeName();
  const mapRef = useRef<MapView>(null);
  const [size, setSize] = useState<MapSize | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState(() =>
    convertToGoogleCamera(calculateInitialCamera(props, Dimensions.get('window'))),
  );

  const moveCamera = useCallback<MoveCamera>((camera, durationMs) => {
    // animateCamera replaces a duration of 0 with its default.
    if (durationMs === 0) mapRef.current?.setCamera(convertToGoogleCamera(camera));
    else mapRef.current?.animateCamera(convertToGoogleCamera(camera), { duration: durationMs });
  }, []);
  const controller = useCameraController(props, isReady ? size : null, moveCamera);

  // The event's region has no zoom level, so the camera is read from the map.
  function handleRegionChangeComplete(): void {
    mapRef.current?.getCamera().then(
      ({ center, zoom = STREET_ZOOM }) =>
        controller.handleCameraIdle({ center: convertToCoordinates(center), zoom }),
      () => undefined, // The native view was removed before it could answer.
    );
  }

  const markers = listPointMarkers(props);
  return (
    <View
      className="flex-1 bg-map-land"
      pointerEvents={isSearching || isStatic ? 'none' : 'auto'}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={MAP_STYLES[themeName]}
        initialCamera={initialCamera}
        // Android's setter dereferences the GoogleMap, which is null in a laid-out view until onMapReady.
        mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
        // `padding` already includes the safe area, which iOS would add again.
        paddingAdjustmentBehavior="never"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeStart={(_region, { isGesture }) => {
          if (isGesture) controller.handleGestureStart();
        }}
        onRegionChangeComplete={handleRegionChangeComplete}
      >
        {route && route.length > 1 && <RouteLine points={route} />}
        {markers.map((marker, index) => (
          <BitmapMarker key={marker.id} {...marker} zIndex={index} />
        ))}
        {driver && <DriverMarker {...driver} zIndex={markers.length} />}
      </MapView>
      <MapOverlay {...props} />
    </View>
  );
}
