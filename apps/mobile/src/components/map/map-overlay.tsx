import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PulseRings } from '@/components/ui';
import { NO_PADDING } from './map-geometry';
import type { MapViewProps } from './map-view-props';
import { getOverlayPinKind, PIN_TIP_OFFSET, RoutePin } from './point-markers';

/**
 * Draws the centre pin and the search rings over the padded area, and names that area for screen readers.
 * The rings are not a marker, because Android would rasterise a marker again for every frame.
 */
export function MapOverlay(props: MapViewProps): ReactNode {
  const { accessibilityLabel, isSearching, padding = NO_PADDING } = props;
  const pinKind = getOverlayPinKind(props);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      pointerEvents="none"
      className="absolute inset-x-0 items-center justify-center"
      style={{ top: padding.top, bottom: padding.bottom }}
    >
      {isSearching && (
        <View className="absolute">
          <PulseRings />
        </View>
      )}
      {pinKind && (
        <View style={{ top: -PIN_TIP_OFFSET }}>
          <RoutePin kind={pinKind} />
        </View>
      )}
    </View>
  );
}
