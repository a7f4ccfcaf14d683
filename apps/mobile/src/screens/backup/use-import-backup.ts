import { useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../hooks/use-dependencies';
import { refreshQueries } from '../../hooks/use-diary-write';
import { importBackup, pickBackupFile, previewImport, type ImportPreview } from '../../services/backup-service';
import { resetUiStores } from '../../store/create-ui-store';
import { setImportStep, useImportStore } from '../../store/import-store';
import { hideToast } from '../../store/toast-store';

interface ImportActions {
  chooseFile(): Promise<void>;
  replaceDiary(preview: ImportPreview): Promise<void>;
}

/** The actions report through the import store, which `ImportBackupDialogs` shows. Each ignores a double tap. */
export function useImportBackup(): ImportActions {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  async function chooseFile(): Promise<void> {
    if (useImportStore.getState().step.name === 'picking') return;
    setImportStep({ name: 'picking' });
    try {
      const file = await pickBackupFile(dependencies);
      if (!file) return setImportStep({ name: 'idle' });
      setImportStep({ name: 'reading' });
      const result = await previewImport(dependencies, file);
      setImportStep('error' in result ? { name: 'refused', ...result } : { name: 'confirming', ...result });
    } catch {
      setImportStep({ name: 'unreadable' });
    }
  }

  async function replaceDiary(preview: ImportPreview): Promise<void> {
    if (useImportStore.getState().step.name === 'importing') return;
    const showProgress = (fraction: number): void => setImportStep({ name: 'importing', fraction });
    // An Undo that is pressed during the import would write a record of the previous diary into the new one.
    hideToast();
    showProgress(0);
    try {
      await importBackup(dependencies, preview.backup, showProgress);
    } catch {
      return setImportStep({ name: 'failed', preview });
    }
    await refreshQueries(queryClient);
    resetUiStores();
    setImportStep({ name: 'done' });
  }

  return { chooseFile, replaceDiary };
}
