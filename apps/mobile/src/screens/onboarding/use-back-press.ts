import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` for Android back. Without `onBack`, the system handles the press. */
export function useBackPress(onBack: (() => void) | undefined): void {
  const handleBackPress = useEffectEvent((): boolean => {
    onBack?.();
    return onBack !== undefined;
  });

  // Subscribed once, so that a dialog that opens later receives the press first.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
