import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { useAnalysisStore } from '../../store/analysis-store';
import { getActiveFilter } from './analysis-view';
import { AnalysisControls } from './AnalysisControls';
import { AnalysisStatus } from './AnalysisStatus';
import { DisclaimerBanner } from './DisclaimerBanner';
import { Note } from './Note';
import { ResultList } from './ResultList';
import { useAnalysis } from './use-analysis';
import { useListContent } from './use-list-content';

export function AnalysisScreen(): ReactElement {
  const context = useTextContext();
  const { t } = context;
  const { tab, allergenId, medicationId } = useAnalysisStore();
  const query = useAnalysis({ skipsMedicationPairs: tab === 'triggers' });
  const result = query.data;
  const selectedFilter = { allergenId, medicationId };
  const filter = result ? getActiveFilter(selectedFilter, result.analysis) : selectedFilter;
  const content = useListContent(result && { context, result, filter });
  const hasMedicationResults = tab === 'medication' && Boolean(result?.analysis.medicationIds.length);

  return (
    <Screen
      isInTabs
      isScrollable={false}
      header={
        <ScreenHeader title={t('common.tabs.analysis')}>
          <IconButton icon="share-outline" label={t('analysis.share')} onPress={() => router.push('/share')} />
        </ScreenHeader>
      }
    >
      <ResultList
        header={
          <>
            <AnalysisControls analysis={result?.analysis} filter={filter} />
            {hasMedicationResults && <Note text={t('analysis.medication.caution')} style={styles.caution} />}
          </>
        }
        rows={content?.rows ?? [<AnalysisStatus key="status" query={query} />]}
        table={content?.table}
      />
      <DisclaimerBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({ caution: { paddingBottom: SPACING.md } });
