import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import type { MeanBar } from '../../../components/charts/mean-bar';
import { MeanBars } from '../../../components/charts/MeanBars';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/layout';

import { CellTitle } from '../CellTitle';

interface ChartCellProps {
  title: string;
  badge?: string;
  /** Quieter than `badge`. */
  remark?: string;
  /** Null when there are too few entries to draw. */
  bars: MeanBar[] | null;
  onPress?: () => void;
}

/** One group of bars in a chart's card. */
export function ChartCell({ title, badge, remark, bars, onPress }: ChartCellProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <View style={styles.content}>
      <View style={styles.title}>
        <CellTitle title={title}>
          {badge !== undefined && <Badge label={badge} />}
          {remark !== undefined && (
            <AppText variant="detail" color="onSurfaceVariant">
              {remark}
            </AppText>
          )}
        </CellTitle>
        {onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
      </View>
      {bars && <MeanBars bars={bars} />}
    </View>
  );
  if (!onPress) return content;

  return (
    <Touchable accessibilityHint={t('analysis.openDetails')} onPress={onPress} style={styles.target}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs + 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // Extends the touch target over the padding of the card's cell.
  target: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
});
