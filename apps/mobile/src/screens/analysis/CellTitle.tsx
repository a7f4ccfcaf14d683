import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/layout';

interface CellTitleProps {
  title: string;
  /** Makes it the heading of its card. */
  isHeading?: boolean;
  /** Sits at the end of the title's line, or below a long title. */
  children?: ReactNode;
}

export function CellTitle({ title, isHeading, children }: CellTitleProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'heading' : 'rowTitle'}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  title: { maxWidth: '100%' },
});
