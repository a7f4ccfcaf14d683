import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/SwitchRow';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import type { SharePreview } from '../../services/report-service';

interface ShareContentsProps {
  preview: SharePreview;
  includesNotes: boolean;
  onToggleNotes: (includesNotes: boolean) => void;
}

export function ShareContents({ preview, includesNotes, onToggleNotes }: ShareContentsProps): ReactElement {
  const { t, formatter } = useTextContext();
  const entries = t('report.screen.entries', { count: preview.recordCount });
  return (
    <ListCard>
      <View accessible style={styles.row}>
        <IconTile icon="calendar-outline" />
        <View style={styles.text}>
          <AppText variant="rowTitle">{formatter.formatDateRange(preview.range)}</AppText>
          <AppText variant="detail" color="onSurfaceVariant">
            {t('report.screen.days', { entries, count: preview.loggedDayCount })}
          </AppText>
        </View>
      </View>
      <SwitchRow
        icon="create-outline"
        title={t('report.screen.notes')}
        detail={t('report.screen.noteCount', { count: preview.noteCount })}
        isOn={includesNotes}
        onToggle={onToggleNotes}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
