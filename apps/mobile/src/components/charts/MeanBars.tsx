import { MAX_RATING } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { useTheme } from '../../hooks/use-theme';
import type { TextContext } from '../../i18n/record-text';
import { formatMean } from '../../i18n/statistics-text';
import { AppText } from '../AppText';
import type { MeanBar } from './mean-bar';

const BAR_HEIGHT = 14;
const BAR_RADIUS = 5;

/** Returns the text alternative of a chart of `bars`. */
function describeMeanBars(context: TextContext, bars: MeanBar[]): string {
  const { t } = context;
  return bars
    .map(({ label, mean, entryCount }) => {
      const meanText = t('analysis.charts.spokenMean', { label, mean: formatMean(context, mean) });
      return entryCount === undefined ? meanText : `${meanText}, ${t('analysis.charts.spokenCount', { entryCount })}`;
    })
    .join('. ');
}

/** Horizontal bars on the rating scale. It is laid out by column, so that the longest label sets where bars start. */
export function MeanBars({ bars, hidesCounts }: { bars: MeanBar[]; hidesCounts?: boolean }): ReactElement {
  const context = useTextContext();
  const { colors } = useTheme();
  const renderColumn = (renderCell: (bar: MeanBar) => ReactElement): ReactElement => (
    <View style={styles.column}>{bars.map(renderCell)}</View>
  );
  const showsCounts = !hidesCounts && bars.every(({ entryCount }) => entryCount !== undefined);
  const textProps = { isCompact: true, numberOfLines: 1, style: styles.text };

  return (
    <View accessible role="img" aria-label={describeMeanBars(context, bars)} style={styles.chart}>
      {renderColumn(({ label }) => (
        <AppText key={label} {...textProps} variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
      ))}
      <View style={[styles.column, styles.bars]}>
        {bars.map(({ label, mean, isReference }) => (
          <Svg key={label} width="100%" height={BAR_HEIGHT}>
            <Rect width="100%" height={BAR_HEIGHT} rx={BAR_RADIUS} fill={colors.primaryContainer} />
            <Rect
              width={`${(100 * mean) / MAX_RATING}%`}
              height={BAR_HEIGHT}
              rx={BAR_RADIUS}
              fill={isReference ? colors.outline : colors.primary}
            />
          </Svg>
        ))}
      </View>
      {renderColumn(({ label, mean }) => (
        <AppText key={label} {...textProps} variant="detail" weight="semibold" style={[styles.text, styles.mean]}>
          {formatMean(context, mean)}
        </AppText>
      ))}
      {showsCounts &&
        renderColumn(({ label, entryCount }) => (
          <AppText
            key={label}
            {...textProps}
            variant="caption"
            color="onSurfaceVariant"
            style={[styles.text, styles.count]}
          >
            {context.t('analysis.charts.count', { entryCount })}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  column: { justifyContent: 'space-around' },
  bars: { flex: 1 },
  text: { lineHeight: 20 },
  mean: { minWidth: 24, textAlign: 'right' },
  count: { minWidth: 36, textAlign: 'right' },
});
