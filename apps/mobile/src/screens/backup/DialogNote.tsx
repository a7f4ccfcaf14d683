import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';

export function DialogNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color="primary" />
      <AppText variant="detail">{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
}));
