import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/layout';
import { useTextContext } from '../../../hooks/use-text-context';
import type { Column, ComparedPair } from '../../../i18n/analysis-columns';
import type { TableLayout } from './table-layout';
import { TableLine } from './TableLine';

/** "insufficient" takes the place of the leading columns d, p and odds ratio. */
const RESULT_COLUMN_COUNT = 3;

export interface TableRowData<Pair> {
  pair: Pair;
  /** The lines of the first column. The first is the main one. */
  names: string[];
  isBold?: boolean;
  onPress?: () => void;
}

interface TableRowProps<Pair> {
  row: TableRowData<Pair>;
  columns: Column<Pair>[];
  layout: TableLayout;
  isLast: boolean;
}

export function TableRow<Pair extends ComparedPair>({
  row,
  columns,
  layout,
  isLast,
}: TableRowProps<Pair>): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const { pair, names, isBold, onPress } = row;
  const allCells = columns.map(({ id, formatCell }, index) => ({
    id,
    text: formatCell(context, pair),
    width: layout.columnWidths[index],
  }));
  const cells = pair.comparison.isSufficient ? allCells : allCells.slice(RESULT_COLUMN_COUNT);
  const status = pair.comparison.isSufficient ? null : t('analysis.table.insufficient');

  const nameCell = (
    <View style={styles.names}>
      {names.map((name, index) => (
        <AppText
          key={index}
          variant="detail"
          weight={index === 0 ? 'semibold' : 'regular'}
          color={index === names.length - 1 ? 'onSurfaceVariant' : 'onSurface'}
          isCompact
        >
          {name}
        </AppText>
      ))}
    </View>
  );
  const line = (
    <TableLine position={isLast ? 'last' : 'middle'} nameWidth={layout.nameWidth} name={nameCell}>
      {status && (
        <AppText variant="detail" color="onSurfaceVariant" isCompact style={styles.status}>
          {status}
        </AppText>
      )}
      {cells.map(({ id, text, width }) => (
        <AppText
          key={id}
          aria-label={`${t(`analysis.columns.${id}`)}: ${text}`}
          variant="detail"
          weight={isBold ? 'semibold' : 'regular'}
          isCompact
          style={[styles.value, { width }]}
        >
          {text}
        </AppText>
      ))}
    </TableLine>
  );

  return onPress ? (
    <Touchable accessibilityHint={t('analysis.openDetails')} onPress={onPress}>
      {line}
    </Touchable>
  ) : (
    <View accessible>{line}</View>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1, gap: 2, paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  status: { flex: 1, paddingLeft: SPACING.lg },
  value: { flexShrink: 0, paddingRight: SPACING.md, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
