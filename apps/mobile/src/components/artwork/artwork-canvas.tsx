import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface ArtworkCanvasProps {
  width: number | '100%';
  viewBoxWidth: number;
  viewBoxHeight: number;
  children: ReactNode;
}

/** Keeps a drawing's aspect ratio and hides it from screen readers. */
export function ArtworkCanvas({
  width,
  viewBoxWidth,
  viewBoxHeight,
  children,
}: ArtworkCanvasProps): ReactNode {
  return (
    <View aria-hidden style={{ width, aspectRatio: viewBoxWidth / viewBoxHeight }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </Svg>
    </View>
  );
}
