import { type ComponentType, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Sheet, type SheetProps } from '@/components/ui';
import type { MapContent, MapViewProps } from './map-view-props';

// The camera keeps its own margin around the points, so only part of the 56 dp button row is reserved.
const MIN_TOP_PADDING = 40;
// The row's own padding, and the height of a pin less the camera's margin.
const NOTICE_MARGIN = 20;
// The button and its bottom margin.
const LOCATE_BUTTON_HEIGHT = 60;

export interface MapScreenLayoutProps {
  MapView: ComponentType<MapViewProps>;
  map: MapContent;
  topLeft: ReactNode;
  topRight?: ReactNode;
  /** `MapNotice` elements, which stack between the top buttons. */
  notices?: ReactNode;
  /** Shows the locate button, which recentres the camera and then calls `onPress`. */
  locate?: { label: string; onPress?: () => void };
  footer?: ReactNode;
  sheetBodyKey?: SheetProps['bodyKey'];
  sheetMaxHeight?: SheetProps['maxHeight'];
  children: ReactNode;
}

/** A full-screen map under floating buttons and a sheet, which holds `children` and `footer`. */
export function MapScreenLayout({
  MapView,
  map,
  topLeft,
  topRight,
  notices,
  locate,
  footer,
  sheetBodyKey,
  sheetMaxHeight,
  children,
}: MapScreenLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const [hasRoomForLocate, setHasRoomForLocate] = useState(true);
  const [recenterCount, setRecenterCount] = useState(0);
  const padding = {
    top: insets.top + Math.max(MIN_TOP_PADDING, noticesHeight + NOTICE_MARGIN),
    bottom: sheetHeight,
  };

  function handleLocatePress(): void {
    setRecenterCount(recenterCount + 1);
    locate?.onPress?.();
  }

  return (
    <View className="flex-1 bg-map-land" style={{ paddingTop: insets.top }}>
      <View className="absolute inset-0">
        <MapView {...map} padding={padding} recenterCount={recenterCount} />
      </View>
      <View pointerEvents="box-none" className="flex-row items-start gap-2 px-4 py-2">
        {topLeft}
        <View
          pointerEvents="box-none"
          className="flex-1 items-center gap-1.5"
          onLayout={(event) => setNoticesHeight(Math.round(event.nativeEvent.layout.height))}
        >
          {notices}
        </View>
        <View pointerEvents="box-none" className="w-12">
          {topRight}
        </View>
      </View>
      <View
        pointerEvents="box-none"
        className="flex-1 items-end justify-end"
        onLayout={(event) => setHasRoomForLocate(event.nativeEvent.layout.height >= LOCATE_BUTTON_HEIGHT)}
      >
        {locate && hasRoomForLocate && (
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
      <Sheet
        footer={footer}
        bodyKey={sheetBodyKey}
        maxHeight={sheetMaxHeight}
        onHeightChange={setSheetHeight}
      >
        {children}
      </Sheet>
    </View>
  );
}
