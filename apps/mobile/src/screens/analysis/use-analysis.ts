import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDependencies } from '../../hooks/use-dependencies';
import { useReferenceDataQuery } from '../../hooks/use-reference-data';
import { useToday } from '../../hooks/use-today';
import { runAnalysis, type AnalysisResult } from '../../services/analysis-service';
import { useAnalysisProgressStore } from '../../store/analysis-store';
import { useRangeStore } from '../../store/range-store';

const RESULT_LIFETIME_MS = 5 * 60_000;

const setProgress = (fraction: number): void => useAnalysisProgressStore.setState({ fraction });

/**
 * Returns the analysis of the selected range, shared by every screen that calls this.
 * The key names all that a result depends on, so an outdated result is never returned. A run is aborted when its
 * key changes or its screen loses focus.
 */
export function useAnalysis({
  skipsMedicationPairs,
}: {
  skipsMedicationPairs: boolean;
}): UseQueryResult<AnalysisResult> {
  const dependencies = useDependencies();
  const selection = useRangeStore((state) => state.selection);
  const today = useToday();
  // Every write reloads the reference data, so its load time identifies a version of the diary.
  const diaryVersion = useReferenceDataQuery().dataUpdatedAt;
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: ['analysis', selection, today, diaryVersion, skipsMedicationPairs],
    queryFn: ({ signal }) => {
      setProgress(0);
      return runAnalysis(dependencies, selection, { signal, skipsMedicationPairs, onProgress: setProgress });
    },
    subscribed: isFocused,
    // Keeps the other tab's result while the user reads this one.
    gcTime: RESULT_LIFETIME_MS,
  });
}
