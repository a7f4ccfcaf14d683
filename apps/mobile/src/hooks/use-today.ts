import { getDeviceDate, type LocalDate } from '@catkin/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useDependencies } from './use-dependencies';

const POLL_INTERVAL_MS = 15_000;

/** Returns the device's date, and renders again when midnight passes or the app returns on a later day. */
export function useToday(): LocalDate {
  const { appLifecycle, clock } = useDependencies();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const interval = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(onChange);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => getDeviceDate(clock.getNowMs()));
}
