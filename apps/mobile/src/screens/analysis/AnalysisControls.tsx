import type { Analysis } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RangeChip } from '../../components/calendar/RangeChip';
import { ChipGroup } from '../../components/ChipGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/layout';
import { useTextContext } from '../../hooks/use-text-context';
import { ANALYSIS_LEVELS, useAnalysisStore, type AnalysisFilter } from '../../store/analysis-store';
import { useRangeStore } from '../../store/range-store';
import { AnalysisTabs } from './AnalysisTabs';
import { FilterChip } from './FilterChip';

export function AnalysisControls({ analysis, filter }: { analysis?: Analysis; filter: AnalysisFilter }): ReactElement {
  const { t, catalog } = useTextContext();
  const { tab, level } = useAnalysisStore();
  const selection = useRangeStore((state) => state.selection);
  return (
    <View style={styles.controls}>
      <AnalysisTabs />
      <SegmentedControl
        label={t('analysis.levels.title')}
        options={ANALYSIS_LEVELS.map((value) => ({ value, label: t(`analysis.levels.${value}`) }))}
        value={level}
        onChange={(newLevel) => useAnalysisStore.setState({ level: newLevel })}
      />
      <ChipGroup style={styles.filters}>
        <RangeChip
          selection={selection}
          onChange={(newSelection) => useRangeStore.setState({ selection: newSelection })}
        />
        <FilterChip
          title={t('analysis.filters.allergen')}
          allLabel={t('analysis.filters.allAllergens')}
          placeholder={t('analysis.filters.noAllergenFilter')}
          ids={analysis?.allergenIds ?? []}
          selectedId={filter.allergenId}
          getName={catalog.getAllergenName}
          onChange={(allergenId) => useAnalysisStore.setState({ allergenId })}
        />
        {tab === 'medication' && (
          <FilterChip
            title={t('analysis.filters.medication')}
            allLabel={t('analysis.filters.allMedications')}
            placeholder={t('analysis.filters.noMedicationFilter')}
            ids={analysis?.medicationIds ?? []}
            selectedId={filter.medicationId}
            getName={catalog.getMedicationName}
            onChange={(medicationId) => useAnalysisStore.setState({ medicationId })}
          />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingBottom: SPACING.sm },
  filters: { marginTop: -SPACING.xs },
});
