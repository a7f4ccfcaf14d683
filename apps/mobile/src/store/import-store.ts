import type { BackupError } from '@catkin/core';
import type { ImportPreview } from '../services/backup-service';
import { createUiStore } from './create-ui-store';

export type ImportStep =
  | { name: 'idle' | 'picking' | 'reading' | 'unreadable' | 'done' }
  | { name: 'refused'; error: BackupError }
  | { name: 'confirming' | 'failed'; preview: ImportPreview }
  | { name: 'importing'; fraction: number };

/** Kept outside the screens, because the app can lock while the system's file picker is open. */
export const useImportStore = createUiStore<{ step: ImportStep }>({ step: { name: 'idle' } });

export function setImportStep(step: ImportStep): void {
  useImportStore.setState({ step });
}
