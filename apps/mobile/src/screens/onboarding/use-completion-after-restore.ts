import { useEffect, useEffectEvent } from 'react';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { completeOnboarding } from '../../services/onboarding-service';
import { useImportStore } from '../../store/import-store';

/** Completes onboarding once a backup is restored. If that is interrupted, onboarding repeats and keeps the diary. */
export function useCompletionAfterRestore(): void {
  const runWrite = useDiaryWrite();
  const isRestored = useImportStore(({ step }) => step.name === 'done');
  const handleRestored = useEffectEvent(() => runWrite((dependencies) => completeOnboarding(dependencies, [])));

  useEffect(() => {
    if (isRestored) void handleRestored();
  }, [isRestored]);
}
