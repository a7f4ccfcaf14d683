import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/layout';
import { DayMark } from './DayMark';

const BANDS = [
  { band: 'low', range: '0–3' },
  { band: 'medium', range: '4–6' },
  { band: 'high', range: '7–10' },
] as const;

export function HeatMapLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('day.calendar.legend')}>
      <View style={styles.legend}>
        {BANDS.map(({ band, range }) => (
          <Badge key={band} band={band} label={`${range} ${t(`common.ratings.${band}`)}`} />
        ))}
        <View style={styles.otherRecords}>
          <DayMark summary={{}} />
          <AppText variant="detail" color="onSurfaceVariant">
            {t('day.calendar.otherRecords')}
          </AppText>
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  otherRecords: { flexDirection: 'row', alignItems: 'center' },
});
