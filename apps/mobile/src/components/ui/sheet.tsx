import { useEffect, useRef, type ReactNode } from 'react';
import { View, type DimensionValue, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_SHADOW } from '@/theme';
import { DividedScrollView } from './divided-scroll-view';

export interface SheetProps {
  /** Pinned under the scrolling body. */
  footer?: ReactNode;
  /** A change scrolls the body to its top. */
  bodyKey?: string;
  maxHeight?: DimensionValue;
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A bottom panel as tall as its content, up to `maxHeight`. Its parent aligns it with `justify-end`. */
export function Sheet({
  footer,
  bodyKey,
  maxHeight = '70%',
  onHeightChange,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [bodyKey]);
  return (
    <View
      className="shrink rounded-t-sheet bg-surface"
      style={[SHEET_SHADOW, { maxHeight, paddingBottom: insets.bottom }]}
      onLayout={(event) => onHeightChange?.(Math.round(event.nativeEvent.layout.height))}
    >
      <View className="my-2.5 h-1 w-10 self-center rounded-full bg-disabled" />
      <DividedScrollView
        ref={scrollViewRef}
        className="shrink grow-0"
        contentContainerClassName={`gap-3 px-5 ${footer ? 'pb-1' : 'pb-3'}`}
        alwaysBounceVertical={false}
        persistentScrollbar
      >
        {children}
      </DividedScrollView>
      {footer && <View className="gap-2 px-5 pb-3 pt-2.5">{footer}</View>}
    </View>
  );
}
