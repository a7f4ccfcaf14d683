import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/layout';
import { Keypad, type KeypadProps } from './Keypad';
import { PinDots } from './PinDots';
import { useIsShortWindow } from './use-is-short-window';

interface PinPadProps extends Pick<KeypadProps, 'isDisabled' | 'extraAction'> {
  /** Drawn above the title. */
  mark?: ReactNode;
  title: string;
  /** Announced to screen readers, unlike `hint`. */
  error?: string;
  hint?: string;
  pin: string;
  minLength: number;
  maxLength?: number;
  onChange: (pin: string) => void;
  /** The action below the keypad. */
  children?: ReactNode;
}

export function PinPad(props: PinPadProps): ReactElement {
  const { title, error, hint, pin, minLength, maxLength = minLength, onChange } = props;
  const gap = useIsShortWindow() ? SPACING.sm : SPACING.lg;

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={[styles.pad, { gap }]}>
      <View style={[styles.prompt, { gap }]}>
        {props.mark}
        <AppText role="heading" variant="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <PinDots dotCount={Math.max(minLength, pin.length)} digitCount={pin.length} />
        <View style={styles.messages}>
          {error && (
            <AppText role="alert" color="error" isCentered>
              {error}
            </AppText>
          )}
          {hint && (
            <AppText color="onSurfaceVariant" isCentered>
              {hint}
            </AppText>
          )}
        </View>
      </View>
      <Keypad
        isDisabled={props.isDisabled}
        extraAction={props.extraAction}
        onDigit={(digit) => pin.length < maxLength && onChange(pin + digit)}
        onDelete={() => onChange(pin.slice(0, -1))}
      />
      <View style={styles.action}>{props.children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, justifyContent: 'center' },
  prompt: { alignItems: 'center' },
  title: { fontSize: 22, lineHeight: 28 },
  // The minimum heights keep the keys in position when a message appears or the action changes.
  messages: { alignSelf: 'stretch', minHeight: 40 },
  action: { minHeight: 48 },
});
