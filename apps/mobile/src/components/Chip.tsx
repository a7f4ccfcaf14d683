import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Tints the chip. With the role `checkbox` or `radio`, it is also the checked state. */
  isSelected?: boolean;
  numberOfLines?: number;
}

/** The touch target extends past the drawn chip, so wrapped rows need no vertical gap. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  numberOfLines,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'onSurface';
  const isCheckable = touchableProps.role === 'checkbox' || touchableProps.role === 'radio';
  return (
    <Touchable aria-checked={isCheckable ? isSelected : undefined} {...touchableProps} style={[styles.target, style]}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="detail" weight="semibold" color={color} numberOfLines={numberOfLines}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
