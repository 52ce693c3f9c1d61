import { View } from 'react-native';
import type { MapViewProps } from '@/components/map';

export const MAP_TEST_ID = 'map';

/** Draws nothing, and leaves its props on the element for `TestApp.getMapProps`. */
export function FakeMapView(mapProps: MapViewProps) {
  return <View testID={MAP_TEST_ID} aria-label={mapProps.accessibilityLabel} {...{ mapProps }} />;
}
