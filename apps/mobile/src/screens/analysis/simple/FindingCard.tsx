import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { MeanBar } from '../../../components/charts/mean-bar';
import { MeanBars } from '../../../components/charts/MeanBars';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/layout';
import type { TextSegment } from '../../../i18n/text-segments';
import { Sentence } from '../Sentence';

interface FindingCardProps {
  sentence: TextSegment[];
  caveat: string | null;
  delay?: string | null;
  /** A card without bars is a lesser finding, with a dashed outline and smaller text. */
  bars?: MeanBar[];
  onPress?: () => void;
}

export function FindingCard({ sentence, caveat, delay, bars, onPress }: FindingCardProps): ReactElement {
  const { t } = useTranslation();
  const remarks = [caveat, delay].filter(Boolean);
  const card = (
    <Card variant={bars ? 'plain' : 'dashed'}>
      <Sentence segments={sentence} variant={bars ? 'large' : 'body'} />
      {bars && <MeanBars bars={bars} hidesCounts />}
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
    <Touchable accessibilityHint={t('analysis.openDetails')} onPress={onPress}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  remarks: { flex: 1, gap: SPACING.xs },
});
