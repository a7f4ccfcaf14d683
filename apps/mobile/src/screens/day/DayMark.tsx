import { getRatingBand } from '@catkin/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/use-theme';
import type { DaySummary } from '../../services/day-service';

interface DayMarkProps {
  summary?: DaySummary;
  dotColor?: ColorName;
  /** Inverts the rating's colours, so that it stands out without colour vision. */
  isSolid?: boolean;
  /** Shown without a `summary`. */
  placeholder?: ReactNode;
}

/** A day's highest rating, or a dot for a day with only other records. */
export function DayMark({ summary, dotColor = 'primary', isSolid, placeholder }: DayMarkProps): ReactElement {
  const { colors, ratingColors } = useTheme();
  if (summary?.highestRating === undefined) {
    const dot = <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />;
    return <View style={styles.mark}>{summary ? dot : placeholder}</View>;
  }
  const { container, text } = ratingColors[getRatingBand(summary.highestRating)];
  return (
    <View style={[styles.mark, { backgroundColor: isSolid ? text : container }]}>
      <AppText variant="caption" weight="bold" isCompact style={{ color: isSolid ? container : text }}>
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
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
});
