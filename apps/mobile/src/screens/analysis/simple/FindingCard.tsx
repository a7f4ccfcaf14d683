import type { Comparison } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { listComparisonBars } from '../../../components/charts/mean-bar';
import { MeanBars } from '../../../components/charts/MeanBars';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/layout';
import { useTextContext } from '../../../hooks/use-text-context';
import type { TextSegment } from '../../../i18n/text-segments';
import { Sentence } from '../Sentence';

interface FindingCardProps {
  sentence: TextSegment[];
  caveat: string | null;
  delay?: string | null;
  /** Drawn as bars. A card without it is a lesser finding, with a dashed outline and smaller text. */
  comparison?: Comparison;
  onPress?: () => void;
}

export function FindingCard({ sentence, caveat, delay, comparison, onPress }: FindingCardProps): ReactElement {
  const context = useTextContext();
  const bars = comparison && listComparisonBars(context, comparison);
  const remarks = [caveat, delay].filter(Boolean);
  const card = (
    <Card variant={bars ? 'plain' : 'dashed'}>
      <Sentence segments={sentence} variant={bars ? 'large' : 'body'} />
      {bars && <MeanBars bars={bars} />}
      {remarks.length > 0 && (
        <View style={styles.footer}>
          <View style={styles.remarks}>
            {remarks.map((remark) => (
              <AppText key={remark} variant="detail" color="onSurfaceVariant">
                {remark}
              </AppText>
            ))}
          </View>
          {onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
        </View>
      )}
    </Card>
  );
  if (!onPress) return card;

  return (
    <Touchable accessibilityHint={context.t('analysis.openDetails')} onPress={onPress}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  remarks: { flex: 1, gap: SPACING.xs },
});
