import type { ReactNode } from 'react';
import { type DimensionValue, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_SHADOW } from '@/theme';

export interface SheetProps {
  /** Pinned under the scrolling body. */
  footer?: ReactNode;
  maxHeight?: DimensionValue;
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A bottom panel as tall as its content, up to `maxHeight`. Its parent aligns it with `justify-end`. */
export function Sheet({ footer, maxHeight = '70%', onHeightChange, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="shrink rounded-t-sheet bg-surface"
      style={[SHEET_SHADOW, { maxHeight, paddingBottom: insets.bottom }]}
      onLayout={(event) => onHeightChange?.(Math.round(event.nativeEvent.layout.height))}
    >
      <View className="my-2.5 h-1 w-10 self-center rounded-full bg-disabled" />
      <ScrollView
        className="shrink grow-0"
        contentContainerClassName="gap-3 px-5 pb-3"
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        persistentScrollbar
      >
        {children}
      </ScrollView>
      {footer && <View className="gap-2 px-5 pb-3 pt-1">{footer}</View>}
    </View>
  );
}
