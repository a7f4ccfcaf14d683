import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadReferenceData, type ReferenceData } from '../services/reference-data-service';
import { useDependencies } from './use-dependencies';

export const REFERENCE_DATA_KEY = 'referenceData';

export function useReferenceDataQuery(): UseQueryResult<ReferenceData> {
  const dependencies = useDependencies();
  return useQuery({ queryKey: [REFERENCE_DATA_KEY], queryFn: () => loadReferenceData(dependencies) });
}

/** For screens below `StartupGate`, which mounts them only once the data has loaded. */
export function useReferenceData(): ReferenceData {
  const { data } = useReferenceDataQuery();
  if (!data) throw new Error('useReferenceData was called before StartupGate loaded the data');
  return data;
}
