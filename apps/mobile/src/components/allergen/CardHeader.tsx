import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../AppText';

/** `children` sits at the trailing edge, or below a title that leaves no room. */
export function CardHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="rowTitle">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
