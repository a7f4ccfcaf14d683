import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ReadError } from './ReadError';
import { Skeleton } from './Skeleton';

interface QueryResultProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton while `query` loads and an error with Retry when it fails; never an empty state for either. */
export function QueryResult<Data>({ query, children }: QueryResultProps<Data>): ReactNode {
  if (query.isError) return <ReadError onRetry={query.refetch} />;
  return query.isPending ? <Skeleton /> : children(query.data);
}
