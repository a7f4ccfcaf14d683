import { MAX_RATING } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/use-theme';
import { AppText } from '../AppText';
import { createLinePath } from './line-path';

interface RatingLineProps {
  /** The mean rating of each period, or null when it has none. */
  means: (number | null)[];
  /** The share of each period's days with an exposure, from 0 to 1. */
  exposureShares: number[];
  startLabel: string;
  endLabel: string;
  markLabel: string;
  /** Read by screen readers. */
  description: string;
}

const PLOT = { top: 8, bottom: 96 };
const MARKS = { bottom: 116, minHeight: 2, maxHeight: 12, maxWidth: 6 };

const getY = (rating: number): number => PLOT.bottom - (rating / MAX_RATING) * (PLOT.bottom - PLOT.top);

/** A line of ratings over time, with a row of exposure marks below it. */
export function RatingLine({ means, exposureShares, ...labels }: RatingLineProps): ReactElement {
  const { colors, ratingColors } = useTheme();
  const [width, setWidth] = useState(0);
  const periodWidth = width / means.length;
  const markWidth = Math.min(MARKS.maxWidth, 0.8 * periodWidth);
  const markColor = ratingColors.medium.track;
  const getX = (index: number): number => (index + 0.5) * periodWidth;
  const path = createLinePath(means.map((mean, index) => (mean === null ? null : { x: getX(index), y: getY(mean) })));
  const renderCaption = (text: string | number): ReactElement => (
    <AppText variant="caption" color="onSurfaceVariant" isCompact>
      {text}
    </AppText>
  );

  return (
    <View accessible role="img" aria-label={labels.description} style={styles.chart}>
      <View style={styles.axis}>
        {renderCaption(MAX_RATING)}
        {renderCaption(MAX_RATING / 2)}
        {renderCaption(0)}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={MARKS.bottom}>
          {[0, MAX_RATING / 2, MAX_RATING].map((rating) => (
            <Line key={rating} x1={0} x2={width} y1={getY(rating)} y2={getY(rating)} stroke={colors.divider} />
          ))}
          <Path
            d={path}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {exposureShares.map((share, index) => {
            if (share === 0) return null;
            const height = Math.max(MARKS.minHeight, share * MARKS.maxHeight);
            const x = getX(index) - markWidth / 2;
            return (
              <Rect
                key={index}
                x={x}
                y={MARKS.bottom - height}
                width={markWidth}
                height={height}
                rx={1}
                fill={markColor}
              />
            );
          })}
        </Svg>
        <View style={styles.dates}>
          {renderCaption(labels.startLabel)}
          {renderCaption(labels.endLabel)}
        </View>
        <View style={styles.legend}>
          <View style={[styles.swatch, { backgroundColor: markColor }]} />
          {renderCaption(labels.markLabel)}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  axis: { height: PLOT.bottom + PLOT.top, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, gap: SPACING.xs },
  dates: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  swatch: { width: 4, height: MARKS.maxHeight, borderRadius: 1 },
});
