import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** Omits the tinted circle. */
  isPlain?: boolean;
}

export function IconButton({ icon, label, isPlain, style, ...touchableProps }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} aria-label={label} style={[styles.target, style]}>
      <View style={[styles.circle, !isPlain && styles.tinted]}>
        <Icon name={icon} color={isPlain ? 'onSurfaceVariant' : 'primary'} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: SIZE.touchTarget, height: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  tinted: { backgroundColor: colors.primaryContainer },
}));
