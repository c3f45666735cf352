import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True when text is so large that columns should stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
