import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. None is presented as a native modal, which would draw above overlays and the lock. */
export function useStackOptions(): NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
    // iOS 26 otherwise takes a drag to the right anywhere on the screen as "back", also on a rating slider.
    fullScreenGestureEnabled: false,
  };
}
