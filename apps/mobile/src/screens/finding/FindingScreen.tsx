import { getTriggerFinding, type TriggerPair } from '@catkin/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/layout';
import { useRouteParams } from '../../hooks/use-route-params';
import { useTextContext } from '../../hooks/use-text-context';
import { formatRangeSelection } from '../../i18n/range-text';
import type { TextContext } from '../../i18n/record-text';
import { AS_TEMPLATE, createName, fillTemplate, joinSegments } from '../../i18n/text-segments';
import { getSymptomName, type AnalysisResult } from '../../services/analysis-service';
import { useRangeStore } from '../../store/range-store';
import { AnalysisStatus } from '../analysis/AnalysisStatus';
import { DisclaimerBanner } from '../analysis/DisclaimerBanner';
import { useAnalysis } from '../analysis/use-analysis';
import { FindingList } from './FindingList';

function getTitle({ t, catalog }: TextContext, result: AnalysisResult, pair: TriggerPair): string {
  const allergen = createName(catalog.getAllergenName(pair.allergenId));
  const symptom = createName(getSymptomName(result, pair.fieldId));
  return joinSegments(fillTemplate(t('analysis.finding.title', AS_TEMPLATE), { allergen, symptom }));
}

/** A strength without its direction would read as a trigger, so lower ratings are named instead. */
function describeLink({ t }: TextContext, pair: TriggerPair): string | null {
  const finding = getTriggerFinding(pair);
  if (finding === null) return null;
  return finding.section === 'lower' ? t('analysis.sections.lower') : t(`analysis.strengths.${finding.strength}`);
}

export function FindingScreen(): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const insets = useSafeAreaInsets();
  const { allergenId, fieldId } = useRouteParams<{ allergenId: string; fieldId: string }>();
  const selection = useRangeStore((state) => state.selection);
  const query = useAnalysis({ skipsMedicationPairs: true });
  const result = query.data;
  const pair = result?.analysis.triggers.find((other) => other.allergenId === allergenId && other.fieldId === fieldId);
  const title = result && pair ? getTitle(context, result, pair) : t('common.tabs.analysis');
  const subtitle = [formatRangeSelection(context, selection), pair && describeLink(context, pair)]
    .filter(Boolean)
    .join(' · ');

  return (
    // The banner covers the bottom inset here, as the tab bar does in a tab.
    <Screen isInTabs isScrollable={false} header={<ScreenHeader navigation="back" title={title} subtitle={subtitle} />}>
      {result && pair ? (
        <FindingList result={result} pair={pair} />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {result ? (
            <EmptyState
              icon="search-outline"
              title={t('analysis.finding.missingTitle')}
              message={t('analysis.finding.missingMessage')}
            >
              <Button label={t('analysis.finding.missingAction')} onPress={() => router.dismissTo('/analysis')} />
            </EmptyState>
          ) : (
            <AnalysisStatus query={query} />
          )}
        </ScrollView>
      )}
      <DisclaimerBanner bottomInset={insets.bottom} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl } });
