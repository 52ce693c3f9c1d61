import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True where text needs the full width of a small screen, so that columns stack and pictures give way. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
