import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';
import { Divider } from './Divider';

interface ListCardCellProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Draws one row's slice of a card, so that a virtualised list looks like a `ListCard`. */
export function ListCardCell({ index, rowCount, children }: ListCardCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
