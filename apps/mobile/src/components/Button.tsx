import type { ReactElement } from 'react';
import type { ColorName } from '../constants/colors';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  destructive: 'onError',
};

export function Button({ label, variant = 'primary', icon, style, ...touchableProps }: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.button, styles[variant], style]}>
      {icon && <Icon name={icon} size={18} color={LABEL_COLORS[variant]} />}
      <AppText variant="rowTitle" color={LABEL_COLORS[variant]} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    minWidth: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer },
  text: { minHeight: SIZE.touchTarget, paddingHorizontal: 0 },
  destructive: { backgroundColor: colors.error },
}));
