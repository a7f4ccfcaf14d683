import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Returns whether the window is narrow for its text: on a small phone, or with a large text size. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
