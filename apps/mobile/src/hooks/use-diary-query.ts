import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { AppDependencies } from '../services/dependencies';
import { useDependencies } from './use-dependencies';

type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** Reads through a service. The result is cached under `queryKey` until the next write. */
export function useDiaryQuery<Data>(
  queryKey: QueryKey,
  load: (dependencies: AppDependencies) => Promise<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  const dependencies = useDependencies();
  return useQuery({ ...options, queryKey, queryFn: () => load(dependencies) });
}
