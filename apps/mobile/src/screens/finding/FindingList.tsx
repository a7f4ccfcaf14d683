import { getFindingDetail, type TriggerPair } from '@catkin/core';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListCardCell } from '../../components/ListCardCell';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/layout';
import { useOpenDay } from '../../hooks/use-open-day';
import { useTextContext } from '../../hooks/use-text-context';
import { getSymptomName, type AnalysisResult } from '../../services/analysis-service';
import { DoseCard } from './DoseCard';
import { explainPair } from './explanation';
import { ExplanationCard } from './ExplanationCard';
import { ExposedDayRow } from './ExposedDayRow';
import { TimelineCard } from './TimelineCard';
import { WindowsCard } from './WindowsCard';

/** The explanation and the charts of `pair`, above the days behind it. */
export function FindingList({ result, pair }: { result: AnalysisResult; pair: TriggerPair }): ReactElement {
  const context = useTextContext();
  const openDay = useOpenDay();
  const detail = useMemo(() => getFindingDetail(result.input, pair), [result, pair]);
  const days = detail.exposedDays;
  return (
    <FlatList
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item, index }) => (
        <ListCardCell index={index} rowCount={days.length}>
          <ExposedDayRow day={item} onPress={() => openDay(item.date)} />
        </ListCardCell>
      )}
      ListHeaderComponent={
        <View style={styles.cards}>
          <ExplanationCard {...explainPair(context, result.analysis, pair)} isRobust={pair.evidence === 'robust'} />
          <WindowsCard pair={pair} />
          <DoseCard detail={detail} />
          <TimelineCard
            dailyRatings={detail.dailyRatings}
            symptomName={getSymptomName(result, pair.fieldId)}
            allergenName={context.catalog.getAllergenName(pair.allergenId)}
          />
          {days.length > 0 && <Section title={context.t('analysis.finding.days.title')} />}
        </View>
      }
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  cards: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
