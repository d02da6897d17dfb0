import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True when the system's font scale leaves no room for texts side by side. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
