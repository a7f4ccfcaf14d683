import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` for Android back. Without `onBack`, the system handles the press. */
export function useBackPress(onBack: (() => void) | undefined): void {
  const handleBackPress = useEffectEvent((): boolean => {
    onBack?.();
    return onBack !== undefined;
  });

  // The latest subscriber receives a press first, so subscribing only once keeps a later overlay ahead.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
