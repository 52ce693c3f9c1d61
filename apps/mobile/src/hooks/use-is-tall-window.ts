import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 780;

/** False where a sheet has to be compact to leave room for the map. */
export function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
