import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
  title: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** A chevron by default; `null` shows nothing. It must not be a control of its own. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  detail,
  icon,
  isDestructive,
  trailing = <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {icon && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {detail ? (
          <AppText variant="detail" color="onSurfaceVariant">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingVertical: SPACING.sm + 2,
  },
  text: { flex: 1 },
});
