import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/layout';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { useToday } from '../../hooks/use-today';
import { isBackupDue } from '../../services/backup-service';
import { dismissBackupReminder, setExportStep, useExportStore } from '../../store/export-store';
import { useLastExportText } from './use-last-export-text';

/** Renders nothing until a backup is due. Dismissing it lasts until the app restarts. */
export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const lastExportText = useLastExportText();
  const isDismissed = useExportStore((state) => state.isReminderDismissed);
  const { data: isDue } = useDiaryQuery(['isBackupDue', today], (dependencies) => isBackupDue(dependencies, today));

  if (!isDue || isDismissed) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="share-outline"
        title={t('backup.reminder.title')}
        detail={lastExportText}
        trailing={null}
        onPress={() => setExportStep('confirming')}
        style={styles.row}
      />
      <IconButton isPlain icon="close" label={t('backup.reminder.dismiss')} onPress={dismissBackupReminder} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 0, paddingRight: SPACING.xs },
  row: { flex: 1 },
});
