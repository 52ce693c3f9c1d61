import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type NativeScrollEvent, type ScrollViewProps } from 'react-native';

// The content's own padding, which can be out of view with nothing cut off.
const EDGE_TOLERANCE = 8;

interface DividedScrollViewProps extends Omit<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> {
  ref?: Ref<ScrollView>;
}

function EdgeDivider({ isVisible }: { isVisible: boolean }): ReactNode {
  return <View className="h-px bg-border" style={{ opacity: isVisible ? 1 : 0 }} />;
}

/** Draws a divider at each edge where content passes under a pinned header or footer. */
export function DividedScrollView({ onLayout, ...scrollViewProps }: DividedScrollViewProps): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  function handleScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }): void {
    setIsScrolled(nativeEvent.contentOffset.y > EDGE_TOLERANCE);
  }

  return (
    <>
      <EdgeDivider isVisible={isScrolled} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={(event) => {
          setViewportHeight(event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        {...scrollViewProps}
      />
      <EdgeDivider isVisible={contentHeight > viewportHeight + EDGE_TOLERANCE} />
    </>
  );
}
