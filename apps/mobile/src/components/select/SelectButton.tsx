import type { ReactElement } from 'react';
import { RADIUS, SIZE, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

interface SelectButtonProps extends TouchableProps {
  /** Read by screen readers before `valueText`. */
  label: string;
  valueText: string;
}

/** Looks like a text field, and opens a chooser for its value. */
export function SelectButton({ label, valueText, ...touchableProps }: SelectButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} aria-label={`${label}, ${valueText}`} style={styles.button}>
      <AppText variant="large">{valueText}</AppText>
      <Icon name="chevron-down" size={18} color="onSurface" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    // A text field's height, with its border.
    minHeight: SIZE.button + 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
