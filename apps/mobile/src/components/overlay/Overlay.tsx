import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DURATION_MS } from '../../constants/motion';
import { useBackPress } from '../../hooks/use-back-press';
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
  useBackPress(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay(id);
  }, [id]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onClose}
        // Fabric would flatten this view, and drop the escape handler with it.
        collapsable={false}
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
