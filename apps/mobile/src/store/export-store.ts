import { createUiStore } from './create-ui-store';

type ExportStep = 'idle' | 'confirming' | 'exporting';

/** Kept outside the screens, because the app can lock while the system's share sheet is open. */
export const useExportStore = createUiStore<{ step: ExportStep; isReminderDismissed: boolean }>({
  step: 'idle',
  isReminderDismissed: false,
});

export function setExportStep(step: ExportStep): void {
  useExportStore.setState({ step });
}

export function dismissBackupReminder(): void {
  useExportStore.setState({ isReminderDismissed: true });
}
