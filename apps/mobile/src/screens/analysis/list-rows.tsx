import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCardCell } from '../../components/ListCardCell';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/layout';
import { createKey } from './analysis-view';

/** Returns a row with the usual space below it. */
export function createRow(key: string, content: ReactNode): ReactElement {
  return (
    <View key={key} style={styles.row}>
      {content}
    </View>
  );
}

/** Returns `rows` under a heading, or nothing when there are none. */
export function listSectionRows(key: string, title: string, rows: ReactElement[]): ReactElement[] {
  if (rows.length === 0) return [];
  return [
    <View key={key} style={styles.heading}>
      <Section title={title} />
    </View>,
    ...rows,
  ];
}

/** Returns one row per keyed cell, which together look like one card. A card can hold hundreds of cells. */
export function listCardRows(key: string, cells: ReactElement[]): ReactElement[] {
  return cells.map((cell, index) => (
    <View key={createKey(key, String(cell.key))} style={index === cells.length - 1 && styles.row}>
      <ListCardCell index={index} rowCount={cells.length}>
        <View style={styles.cell}>{cell}</View>
      </ListCardCell>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  cell: { paddingVertical: SPACING.md },
});
