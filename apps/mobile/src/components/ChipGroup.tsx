import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../constants/layout';

interface ChipGroupProps extends ViewProps {
  /** One line that scrolls sideways to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup({ isScrollable, style, ...viewProps }: ChipGroupProps): ReactElement {
  if (!isScrollable) return <View {...viewProps} style={[styles.wrapping, style]} />;
  return (
    <ScrollView
      {...viewProps}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollerContent}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  scrollerContent: { columnGap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
