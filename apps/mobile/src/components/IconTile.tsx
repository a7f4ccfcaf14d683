import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  isDestructive?: boolean;
}

export function IconTile({ icon, size = SIZE.iconTile, isDestructive }: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isDestructive && styles.destructive, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color={isDestructive ? 'error' : 'primary'} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  destructive: { backgroundColor: colors.errorContainer },
}));
