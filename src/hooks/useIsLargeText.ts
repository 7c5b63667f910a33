import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Returns whether the system's text size is so large that rows should stack their columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
