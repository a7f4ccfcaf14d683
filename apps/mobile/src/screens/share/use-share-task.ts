import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../hooks/use-dependencies';
import { useTextContext } from '../../hooks/use-text-context';
import { shareDiary, type ShareRequest } from '../../services/report-service';

type ShareState = { status: 'idle' | 'failed' } | { status: 'running'; fraction: number };

export interface ShareTask {
  state: ShareState;
  /** A call made while the previous one is running is dropped, as for a double tap. */
  start: (request: ShareRequest) => Promise<void>;
  cancel: () => void;
}

export function useShareTask(): ShareTask {
  const dependencies = useDependencies();
  const textContext = useTextContext();
  const [state, setState] = useState<ShareState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);

  // The share sheet must not open over another screen, least of all over the lock.
  useEffect(() => () => controllerRef.current?.abort(), []);

  const finish = (status: 'idle' | 'failed'): void => {
    controllerRef.current = undefined;
    setState({ status });
  };

  const start = async (request: ShareRequest): Promise<void> => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (fraction: number): void => setState({ status: 'running', fraction });
    onProgress(0);
    try {
      await shareDiary(dependencies, { ...request, textContext, signal, onProgress });
      if (!signal.aborted) finish('idle');
    } catch {
      if (!signal.aborted) finish('failed');
    }
  };

  const cancel = (): void => {
    controllerRef.current?.abort();
    finish('idle');
  };

  return { state, start, cancel };
}
