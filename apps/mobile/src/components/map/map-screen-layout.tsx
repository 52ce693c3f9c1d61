import { type ComponentType, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Sheet, type SheetProps } from '@/components/ui';
import type { MapContent, MapViewProps } from './map-view-props';

// The camera keeps its own margin around the points, so only part of the 56 dp button row is reserved.
const TOP_BAR_PADDING = 24;

export interface MapScreenLayoutProps {
  MapView: ComponentType<MapViewProps>;
  map: MapContent;
  topLeft?: ReactNode;
  topCenter?: ReactNode;
  topRight?: ReactNode;
  /** Floats under the top buttons. */
  banner?: ReactNode;
  /** Shows the locate button, which recentres the camera and then calls `onPress`. */
  locate?: { label: string; onPress?: () => void };
  footer?: ReactNode;
  sheetMaxHeight?: SheetProps['maxHeight'];
  children: ReactNode;
}

/** A full-screen map under floating buttons and a sheet, which holds `children` and `footer`. */
export function MapScreenLayout({
  MapView,
  map,
  topLeft,
  topCenter,
  topRight,
  banner,
  locate,
  footer,
  sheetMaxHeight,
  children,
}: MapScreenLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [recenterCount, setRecenterCount] = useState(0);
  const padding = { top: insets.top + TOP_BAR_PADDING + bannerHeight, bottom: sheetHeight };

  function handleLocatePress(): void {
    setRecenterCount(recenterCount + 1);
    locate?.onPress?.();
  }

  return (
    <View className="flex-1 bg-map-land" style={{ paddingTop: insets.top }}>
      <View className="absolute inset-0">
        <MapView {...map} padding={padding} recenterCount={recenterCount} />
      </View>
      <View pointerEvents="box-none" className="flex-row items-center gap-2 px-4 py-2">
        <View pointerEvents="box-none" className="min-h-12 min-w-12">
          {topLeft}
        </View>
        <View pointerEvents="box-none" className="flex-1 items-center">
          {topCenter}
        </View>
        <View pointerEvents="box-none" className="min-w-12 flex-row gap-2">
          {topRight}
        </View>
      </View>
      <View
        className="gap-2 px-4"
        onLayout={(event) => setBannerHeight(Math.round(event.nativeEvent.layout.height))}
      >
        {banner}
      </View>
      <View pointerEvents="box-none" className="flex-1 items-end justify-end overflow-hidden">
        {locate && (
          <View className="mb-3 mr-4">
            <IconButton
              variant="map"
              icon="locate"
              color="primary"
              label={locate.label}
              onPress={handleLocatePress}
            />
          </View>
        )}
      </View>
      <Sheet footer={footer} maxHeight={sheetMaxHeight} onHeightChange={setSheetHeight}>
        {children}
      </Sheet>
    </View>
  );
}
