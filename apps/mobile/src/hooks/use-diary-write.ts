import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppDependencies } from '../services/dependencies';
import { showToast } from '../store/toast-store';
import { useDependencies } from './use-dependencies';
import { REFERENCE_DATA_KEY } from './use-reference-data';

export type RunWrite = (write: (dependencies: AppDependencies) => Promise<unknown>) => Promise<boolean>;

/**
 * Returns a function that runs a write through a service and resolves to whether it succeeded.
 * A failure shows the error toast. A call made while the previous one is pending is dropped, as for a double tap.
 */
export function useDiaryWrite(): RunWrite {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const isPendingRef = useRef(false);

  return async (write) => {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    try {
      await write(dependencies);
      await refreshQueries(queryClient);
      return true;
    } catch {
      showToast({ message: t('common.errors.write'), isError: true });
      return false;
    } finally {
      isPendingRef.current = false;
    }
  };
}

/**
 * Marks every query as stale, and resolves once the reference data, which the other results refer to, has reloaded.
 * It never rejects: a failed reload becomes the query's error state, so it is not mistaken for a failed write.
 */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  const isReferenceData = ({ queryKey }: Query): boolean => queryKey[0] === REFERENCE_DATA_KEY;
  await queryClient.invalidateQueries({ predicate: isReferenceData });
  const otherQueries = { predicate: (query: Query) => !isReferenceData(query) };
  // Invalidation alone would let a first load that began before the write finish as fresh.
  await queryClient.cancelQueries(otherQueries);
  void queryClient.invalidateQueries(otherQueries);
}
