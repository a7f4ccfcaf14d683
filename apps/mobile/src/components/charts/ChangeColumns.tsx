import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { useTheme } from '../../hooks/use-theme';
import { formatChange } from '../../i18n/statistics-text';
import { AppText } from '../AppText';

export interface ChangeColumn {
  /** Unique within a chart. */
  label: string;
  /** In rating points. Null when there are too few entries. */
  change: number | null;
  isHighlighted: boolean;
}

const MAX_PLOT_HEIGHT = 76;
/** The full height stands for at least this many rating points, so that a tiny change looks tiny. */
const MIN_SPAN = 2;

/** Columns above and below a zero line. */
export function ChangeColumns({ columns }: { columns: ChangeColumn[] }): ReactElement {
  const context = useTextContext();
  const { colors } = useTheme();
  const changes = columns.map(({ change }) => change ?? 0);
  const lowest = Math.min(0, ...changes);
  const highest = Math.max(0, ...changes);
  const scale = MAX_PLOT_HEIGHT / Math.max(MIN_SPAN, highest - lowest);
  const zeroY = highest * scale;
  const getTop = (change: number): number => zeroY - Math.max(0, change) * scale;
  const description = columns
    .map(({ label, change }) => {
      const value = change === null ? context.t('analysis.table.insufficient') : formatChange(context, change);
      return `${label}: ${value}`;
    })
    .join('. ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {columns.map(({ label, change, isHighlighted }, index) => (
        <View key={label} style={styles.column}>
          <AppText variant="detail" weight="semibold" isCentered isCompact style={{ top: getTop(changes[index]) }}>
            {formatChange(context, change)}
          </AppText>
          <Svg width="100%" height={(highest - lowest) * scale + 1}>
            <Line x1="0" x2="100%" y1={zeroY + 0.5} y2={zeroY + 0.5} stroke={colors.divider} />
            <Rect
              x="18%"
              width="64%"
              y={getTop(changes[index])}
              height={Math.abs(changes[index]) * scale}
              rx={4}
              fill={isHighlighted ? colors.primary : colors.outline}
            />
          </Svg>
          <AppText
            variant="caption"
            weight={isHighlighted ? 'bold' : 'medium'}
            color={isHighlighted ? 'primary' : 'onSurfaceVariant'}
            isCentered
            isCompact
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: SPACING.xs },
});
