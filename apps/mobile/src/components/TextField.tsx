import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { FONT_FAMILY, MAX_FONT_SCALE, TEXT_STYLES } from '../constants/typography';
import { createThemedStyles, useTheme } from '../hooks/use-theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Only marks the frame for `error`, whose text the caller shows elsewhere. */
  isErrorTextHidden?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isErrorTextHidden,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focused, error ? styles.invalid : null]}>
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE.default}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {!isErrorTextHidden && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  // No lineHeight: on iOS it shifts the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_STYLES.large.fontSize,
    color: colors.onSurface,
  },
  multiline: {
    minHeight: 80,
    maxHeight: 140,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
}));
