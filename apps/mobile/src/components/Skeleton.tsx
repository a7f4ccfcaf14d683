import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';
import { ListCard } from './ListCard';

export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ListCard accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  tile: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '80%', height: SPACING.md, borderRadius: RADIUS.badge, backgroundColor: colors.primaryContainer },
  shortLine: { width: '45%', backgroundColor: colors.divider },
}));
