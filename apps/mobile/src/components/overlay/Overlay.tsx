import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DURATION_MS } from '../../constants/motion';
import { useTheme } from '../../hooks/use-theme';
import { registerOverlay, useOverlayStore } from '../../store/overlay-store';

interface OverlayProps {
  /** Read by screen readers. */
  label: string;
  /** Called for a tap on the scrim, Android back and the iOS escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal layer under a sheet or a dialog. It is a portal, because a React Native `Modal` draws above the lock.
 * A portal renders one commit late, so a text input's state must live inside `children`.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const { colors } = useTheme();
  const isTopmost = useOverlayStore(({ overlayIds }) => overlayIds.at(-1) === id);
  const handleBackPress = useEffectEvent((): boolean => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const unregister = registerOverlay(id);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      unregister();
      subscription.remove();
    };
  }, [id]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          entering={FadeIn.duration(DURATION_MS.normal)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        >
          <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}
