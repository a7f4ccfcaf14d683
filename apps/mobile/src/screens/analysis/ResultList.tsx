import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, FlatList, StyleSheet, useWindowDimensions, type ScrollView } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { ListContent } from './analysis-view';
import { PinnedView, ScrollXContext } from './PinnedView';

interface ResultListProps extends ListContent {
  /** Scrolls away with the rows, since a small phone has no room to pin it. */
  header: ReactElement;
}

/**
 * One virtualised list for every level, so that `header` keeps its focus and its open sheet when the rows change.
 * For a table, the whole list scrolls sideways and the native driver holds each `PinnedView` in place, which is how
 * React Native's own sticky headers work.
 */
export function ResultList({ header, rows, table }: ResultListProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const [scrollX] = useState(() => new Animated.Value(0));
  const scrollViewRef = useRef<ScrollView>(null);
  const width = Math.max(windowWidth, (table?.width ?? 0) + 2 * SPACING.gutter);

  // iOS keeps its scroll offset when the content gets narrower.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [width]);

  return (
    <ScrollXContext value={scrollX}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        scrollEnabled={table !== undefined}
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver: true })}
      >
        <FlatList
          data={rows}
          renderItem={({ item }) => item}
          keyExtractor={({ key }) => String(key)}
          ListHeaderComponent={<PinnedView>{header}</PinnedView>}
          // The list's header has index 0.
          stickyHeaderIndices={table && [table.headerIndex + 1]}
          // On Android, clipping subviews fails with sticky and translated ones.
          removeClippedSubviews={false}
          windowSize={5}
          style={{ width }}
          contentContainerStyle={styles.content}
        />
      </Animated.ScrollView>
    </ScrollXContext>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md } });
