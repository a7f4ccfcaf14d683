import { useEffect } from 'react';
import { useDependencies } from '../../hooks/use-dependencies';
import { deleteExpiredFiles } from '../../services/backup-service';

/** Deletes expired copies of shared files on mount, and whenever the app enters or leaves the foreground. */
export function useFileCleanup(): void {
  const dependencies = useDependencies();
  useEffect(() => {
    // The user can do nothing about a failure, and the next run deletes the same files.
    const runCleanup = (): void => void deleteExpiredFiles(dependencies).catch(() => undefined);
    runCleanup();
    return dependencies.appLifecycle.subscribe(runCleanup);
  }, [dependencies]);
}
