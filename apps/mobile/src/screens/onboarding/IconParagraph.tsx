import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SPACING } from '../../constants/layout';

interface IconParagraphProps {
  icon: IconName;
  title: string;
  message: string;
  isUrgent?: boolean;
}

export function IconParagraph({ icon, title, message, isUrgent }: IconParagraphProps): ReactElement {
  return (
    <View style={styles.paragraph}>
      <IconTile icon={icon} isDestructive={isUrgent} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
