import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { PointMarker } from '@/components/map/point-markers';
import { useThemeName } from '@/theme';
import { convertToCoordinates, convertToLatLng } from './lat-lng';

const VIEW_TRACKING_DURATION_MS = 500;

interface BitmapMarkerProps extends PointMarker {
  /** Must change whenever `symbol` looks different, apart from the theme. */
  symbolKey?: string;
  zIndex: number;
}

/**
 * Google Maps shows a marker's view as a bitmap, which it redraws continually while `tracksViewChanges`
 * is set. This marker sets it only for a moment after its appearance changes.
 */
export function BitmapMarker({
  id,
  coordinates,
  anchor,
  symbol,
  symbolKey = id,
  zIndex,
  onDragEnd,
}: BitmapMarkerProps): ReactNode {
  const appearanceKey = `${useThemeName()}:${symbolKey}`;
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearanceKey(appearanceKey), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      identifier={id}
      coordinate={convertToLatLng(coordinates)}
      anchor={anchor}
      zIndex={zIndex}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      draggable={onDragEnd !== undefined}
      onDragEnd={(event) => onDragEnd?.(convertToCoordinates(event.nativeEvent.coordinate))}
    >
      {/* Android sizes and redraws the bitmap when its first native child is laid out. */}
      <View key={appearanceKey} collapsable={false}>
        {symbol}
      </View>
    </Marker>
  );
}
