import { createContext, useEffect, useState } from 'react';
import { DURATION_MS } from '../../constants/motion';
import { useDependencies } from '../../hooks/use-dependencies';
import { useReferenceData } from '../../hooks/use-reference-data';
import { selectToday } from '../../store/day-store';

const BACKGROUND_TIMEOUT_MS = 60_000;

interface AppLock {
  isLocked: boolean;
  isCovered: boolean;
  unlock: () => void;
}

/** Provides `AppLock.unlock` to the lock route. */
export const UnlockContext = createContext<(() => void) | undefined>(undefined);

/** A negative duration means that the clock was set back, so the real one is unknown. */
function hasTimedOut(backgroundDurationMs: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= BACKGROUND_TIMEOUT_MS;
}

/** The state is not in a UI store, because an import resets those and must not lock or unlock the app. */
export function useAppLock(): AppLock {
  const { appLifecycle, clock } = useDependencies();
  const { pinEnabled } = useReferenceData().settings;
  const [isLocked, setIsLocked] = useState(pinEnabled);
  const [isCovered, setIsCovered] = useState(false);
  // A wipe from the lock screen removes the PIN.
  if (isLocked && !pinEnabled) setIsLocked(false);

  useEffect(() => {
    if (!pinEnabled) return;
    let backgroundStartMs: number | undefined;
    let uncoverTimeout: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = appLifecycle.subscribe((state) => {
      clearTimeout(uncoverTimeout);
      // `inactive` starts no timeout: the biometric prompt causes it.
      if (state === 'background') backgroundStartMs ??= clock.getNowMs();
      if (state !== 'active') return setIsCovered(true);

      const shouldLock = backgroundStartMs !== undefined && hasTimedOut(clock.getNowMs() - backgroundStartMs);
      backgroundStartMs = undefined;
      if (!shouldLock) return setIsCovered(false);
      setIsLocked(true);
      // The native stack and the overlay portal remove the diary's views after this render commits.
      uncoverTimeout = setTimeout(() => setIsCovered(false), DURATION_MS.slow);
    });

    return () => {
      unsubscribe();
      clearTimeout(uncoverTimeout);
      setIsCovered(false);
    };
  }, [appLifecycle, clock, pinEnabled]);

  const unlock = (): void => {
    selectToday();
    setIsLocked(false);
  };
  return { isLocked, isCovered, unlock };
}
