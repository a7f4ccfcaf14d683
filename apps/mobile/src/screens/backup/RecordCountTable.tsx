import type { RecordType } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';
import type { ImportPreview } from '../../services/backup-service';

const DISPLAY_ORDER: RecordType[] = [
  'entries',
  'exposures',
  'foods',
  'intakes',
  'symptomFields',
  'userAllergens',
  'customAllergens',
  'customMedications',
];

/** Lists the current counts beside the backup's, for the record types that either has. */
export function RecordCountTable({ preview }: { preview: ImportPreview }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const rows = DISPLAY_ORDER.map((type) => ({
    label: t(`backup.recordTypes.${type}`),
    currentCount: preview.currentCounts[type],
    backupCount: preview.backup[type].length,
  })).filter(({ currentCount, backupCount }) => currentCount + backupCount > 0);

  return (
    <View>
      <View aria-hidden style={[styles.row, styles.header]}>
        <AppText variant="label" color="onSurfaceVariant" isCompact style={styles.count}>
          {t('backup.counts.current')}
        </AppText>
        <AppText variant="label" color="primary" isCompact style={styles.count}>
          {t('backup.counts.backup')}
        </AppText>
      </View>
      {rows.map((row) => (
        <View key={row.label} accessible role="group" aria-label={t('backup.counts.spoken', row)} style={styles.row}>
          <AppText variant="detail" isCompact style={styles.label}>
            {row.label}
          </AppText>
          <AppText variant="detail" color="onSurfaceVariant" isCompact style={styles.count}>
            {row.currentCount}
          </AppText>
          <AppText variant="detail" weight="semibold" isCompact style={styles.count}>
            {row.backupCount}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  header: { justifyContent: 'flex-end' },
  label: { flex: 1 },
  count: { minWidth: 52, flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
