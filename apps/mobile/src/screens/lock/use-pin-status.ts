import type { UseQueryResult } from '@tanstack/react-query';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { loadPinStatus, type PinStatus } from '../../services/pin-service';

const SECOND_MS = 1000;

/** During a lockout, reloads whenever the countdown reaches a whole second. */
export function usePinStatus(): UseQueryResult<PinStatus> {
  return useDiaryQuery(['pinStatus'], loadPinStatus, {
    gcTime: 0,
    staleTime: 0,
    refetchInterval: ({ state }) => {
      const remainingMs = state.data?.remainingLockoutMs ?? 0;
      return remainingMs > 0 && (remainingMs % SECOND_MS || SECOND_MS);
    },
  });
}
