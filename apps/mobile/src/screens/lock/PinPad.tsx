import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dots } from '../../components/Dots';
import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';
import { Keypad, type KeypadProps } from './Keypad';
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
  const styles = useStyles();
  const { t } = useTranslation();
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
        <Dots
          aria-live="polite"
          label={t('lock.digitCount', { count: pin.length })}
          dotCount={Math.max(minLength, pin.length)}
          getDotStyle={(index) => [styles.dot, index < pin.length && styles.filledDot]}
          style={styles.dots}
        />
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

const useStyles = createThemedStyles(({ colors }) => ({
  pad: { flexGrow: 1, justifyContent: 'center' },
  prompt: { alignItems: 'center' },
  title: { fontSize: 22, lineHeight: 28 },
  dots: { gap: SPACING.lg },
  dot: { width: 14, height: 14, borderWidth: 2, borderColor: colors.primary },
  filledDot: { backgroundColor: colors.primary },
  // The minimum heights keep the keys in position when a message appears or the action changes.
  messages: { alignSelf: 'stretch', minHeight: 40 },
  action: { minHeight: 48 },
}));
