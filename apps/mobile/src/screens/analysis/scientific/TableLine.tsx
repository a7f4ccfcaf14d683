import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createThemedStyles } from '../../../hooks/use-theme';
import { PinnedView } from '../PinnedView';

interface TableLineProps {
  position: 'header' | 'middle' | 'last';
  nameWidth: number;
  /** The content of the sticky first column. */
  name: ReactNode;
  children: ReactNode;
}

/** Draws one line of the table's card. The sticky cell also covers the gutter, to hide the cells that pass under it. */
export function TableLine({ position, nameWidth, name, children }: TableLineProps): ReactElement {
  const styles = useStyles();
  const isHeader = position === 'header';
  const isLast = position === 'last';
  return (
    <View style={styles.line}>
      <PinnedView style={[styles.pinned, { width: SPACING.gutter + nameWidth }]}>
        <View
          style={[styles.cells, styles.name, isHeader && [styles.header, styles.topLeft], isLast && styles.bottomLeft]}
        >
          {name}
        </View>
      </PinnedView>
      <View style={[styles.cells, isHeader && [styles.header, styles.topRight], isLast && styles.bottomRight]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexDirection: 'row', backgroundColor: colors.background },
  pinned: {
    zIndex: 1,
    marginLeft: -SPACING.gutter,
    paddingLeft: SPACING.gutter,
    flexDirection: 'row',
    backgroundColor: colors.background,
  },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  name: { borderLeftWidth: 1 },
  header: { alignItems: 'stretch', borderTopWidth: 1, backgroundColor: colors.primaryContainer },
  topLeft: { borderTopLeftRadius: RADIUS.card },
  topRight: { borderTopRightRadius: RADIUS.card },
  bottomLeft: { borderBottomLeftRadius: RADIUS.card },
  bottomRight: { borderBottomRightRadius: RADIUS.card },
}));
