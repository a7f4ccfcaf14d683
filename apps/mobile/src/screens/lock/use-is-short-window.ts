import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** Whether the keypad and the illustrations need their compact sizes to fit without scrolling. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
