import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../../constants/layout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

interface HeaderAction {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

interface CalendarHeaderProps {
  title: string;
  titleAction: HeaderAction;
  previous: HeaderAction;
  next: HeaderAction;
}

export function CalendarHeader({ title, titleAction, previous, next }: CalendarHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Touchable aria-label={titleAction.label} onPress={titleAction.onPress} style={styles.title}>
        <AppText variant="large" weight="semibold" isCompact>
          {title}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <IconButton icon="chevron-back" {...previous} />
      <IconButton icon="chevron-forward" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.sm },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: SIZE.touchTarget },
});
