import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** True on a small phone, and on any phone once the text size leaves as little room. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
