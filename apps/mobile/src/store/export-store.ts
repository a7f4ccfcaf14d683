import type { Timestamp } from '@catkin/core';
import { createUiStore } from './create-ui-store';

type ExportStep = { name: 'idle' | 'confirming' | 'exporting' } | { name: 'shared'; exportedAt: Timestamp };

/** Kept outside the screens, because the app can lock while the system's share sheet is open. */
export const useExportStore = createUiStore<{ step: ExportStep; isReminderDismissed: boolean }>({
  step: { name: 'idle' },
  isReminderDismissed: false,
});

export function setExportStep(step: ExportStep): void {
  useExportStore.setState({ step });
}

export function dismissBackupReminder(): void {
  useExportStore.setState({ isReminderDismissed: true });
}
