import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { SPACING } from '../../constants/layout';

interface NoteProps extends ViewProps {
  icon?: IconName;
  text: string;
}

/** A remark beside a small icon. `children` follow the text. */
export function Note({ icon = 'information-circle-outline', text, children, style }: NoteProps): ReactElement {
  return (
    <View style={[styles.note, style]}>
      <Icon name={icon} size={18} color="onSurfaceVariant" />
      <View style={styles.text}>
        <AppText variant="detail" color="onSurfaceVariant">
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: SPACING.sm }, text: { flex: 1 } });
