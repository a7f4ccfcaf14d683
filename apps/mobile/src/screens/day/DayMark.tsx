import { getRatingBand } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/use-theme';
import type { DaySummary } from '../../services/day-service';

interface DayMarkProps {
  summary?: DaySummary;
  dotColor?: ColorName;
  /** Draws a dash, instead of a blank, when there is no `summary`. */
  hasEmptyDash?: boolean;
}

/** A day's highest rating, or a dot for a day with only other records. */
export function DayMark({ summary, dotColor = 'primary', hasEmptyDash }: DayMarkProps): ReactElement {
  const { colors, ratingColors } = useTheme();
  if (summary?.highestRating === undefined) {
    return (
      <View style={styles.mark}>
        {summary && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
        {!summary && hasEmptyDash && <View style={[styles.dash, { backgroundColor: colors.primaryOutline }]} />}
      </View>
    );
  }
  const { container, text } = ratingColors[getRatingBand(summary.highestRating)];
  return (
    <View style={[styles.mark, { backgroundColor: container }]}>
      <AppText variant="caption" weight="bold" isCompact style={{ color: text }}>
        {summary.highestRating}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: SPACING.xl,
    minHeight: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  dash: { width: SPACING.md, height: 2, borderRadius: RADIUS.full },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
});
