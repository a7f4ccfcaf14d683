import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SIZE, SPACING } from '../../../constants/layout';
import type { ColumnId } from '../../../i18n/analysis-columns';
import { useAnalysisStore } from '../../../store/analysis-store';
import type { TableLayout } from './table-layout';
import { getNextSort, NAME_COLUMN_ID } from './table-sort';
import { TableLine } from './TableLine';

interface SortButtonProps {
  columnId: string;
  titles: string[];
  style: StyleProp<ViewStyle>;
}

function SortButton({ columnId, titles, style }: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const sort = useAnalysisStore((state) => state.sort);
  const isSorted = sort?.columnId === columnId;
  const action = t('analysis.table.sortBy', { column: titles.join(', ') });
  return (
    <Touchable
      aria-label={
        isSorted ? `${action}, ${t(`analysis.table.${sort.isAscending ? 'ascending' : 'descending'}`)}` : action
      }
      onPress={() => useAnalysisStore.setState({ sort: getNextSort(sort, columnId) })}
      style={[styles.button, style]}
    >
      {isSorted && <Icon name={sort.isAscending ? 'arrow-up' : 'arrow-down'} size={12} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={isSorted ? 'onSurface' : 'primary'}
        isCompact
        style={columnId !== NAME_COLUMN_ID && styles.valueTitle}
      >
        {titles.join('\n')}
      </AppText>
    </Touchable>
  );
}

interface TableHeaderProps {
  nameTitles: string[];
  columnIds: ColumnId[];
  layout: TableLayout;
}

export function TableHeader({ nameTitles, columnIds, layout }: TableHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TableLine
      position="header"
      nameWidth={layout.nameWidth}
      name={<SortButton columnId={NAME_COLUMN_ID} titles={nameTitles} style={styles.name} />}
    >
      {columnIds.map((id, index) => (
        <SortButton
          key={id}
          columnId={id}
          titles={[t(`analysis.columns.${id}`)]}
          style={[styles.value, { width: layout.columnWidths[index] }]}
        />
      ))}
    </TableLine>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1, paddingLeft: SPACING.md },
  value: { justifyContent: 'flex-end', paddingRight: SPACING.md },
  valueTitle: { textAlign: 'right' },
});
