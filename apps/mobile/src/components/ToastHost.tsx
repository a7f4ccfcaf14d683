import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { useDiaryQuery } from '../hooks/use-diary-query';
import { createThemedStyles } from '../hooks/use-theme';
import { hideToast, useToastStore, type Toast } from '../store/toast-store';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TIMEOUT_MS = { message: 4000, actionOrError: 8000, screenReaderAction: 30_000 };
/** Clears the tab bar and a form's Save button. */
const BOTTOM_OFFSET = 80;

function getTimeoutMs({ action, isError }: Toast, hasScreenReader?: boolean): number {
  // A screen reader has to step through the whole screen to reach the action.
  if (action && hasScreenReader) return TIMEOUT_MS.screenReaderAction;
  return action || isError ? TIMEOUT_MS.actionOrError : TIMEOUT_MS.message;
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Large text makes a footer button taller.
  const marginBottom = Math.max(0, useWindowDimensions().fontScale - 1) * SIZE.button;
  const toast = useToastStore((state) => state.toast);
  const { data: hasScreenReader } = useDiaryQuery(['hasScreenReader'], ({ screenReader }) => screenReader.isEnabled());

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, getTimeoutMs(toast, hasScreenReader));
    return () => clearTimeout(timeout);
  }, [toast, hasScreenReader]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View
        onLayout={({ nativeEvent }) =>
          useToastStore.setState({ toastHeight: nativeEvent.layout.height + marginBottom })
        }
        role={isError ? 'alert' : 'status'}
        style={[styles.toast, isError && styles.error, { marginBottom }]}
      >
        {isError && <Icon name="alert-circle" color="onError" />}
        <AppText color={isError ? 'onError' : 'onInverseSurface'} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="rowTitle" color={isError ? 'onError' : 'inversePrimary'} isCompact>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverseSurface,
  },
  error: { backgroundColor: colors.error },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
}));
