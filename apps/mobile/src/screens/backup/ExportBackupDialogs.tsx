import type { Timestamp } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { useDependencies } from '../../hooks/use-dependencies';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { exportBackup, recordExport } from '../../services/backup-service';
import { setExportStep, useExportStore } from '../../store/export-store';
import { showToast } from '../../store/toast-store';
import { DialogNote } from './DialogNote';
import { ProgressDialog } from './ProgressDialog';
import { useFileCleanup } from './use-file-cleanup';

const closeDialog = (): void => setExportStep('idle');

/** Shows the current step of an export. It is mounted once, inside the lock. */
export function ExportBackupDialogs(): ReactElement | null {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const runWrite = useDiaryWrite();
  const step = useExportStore((state) => state.step);
  useFileCleanup();

  // The share sheet does not report a cancel, and counting one as an export would suppress the reminder.
  function askWhetherSaved(exportedAt: Timestamp): void {
    const onPress = (): Promise<boolean> => runWrite(() => recordExport(dependencies, exportedAt));
    showToast({ message: t('backup.saved.question'), action: { label: t('backup.saved.confirm'), onPress } });
  }

  async function shareBackup(): Promise<void> {
    if (useExportStore.getState().step === 'exporting') return;
    setExportStep('exporting');
    try {
      askWhetherSaved(await exportBackup(dependencies));
    } catch {
      showToast({ message: t('backup.export.failed'), isError: true });
    }
    closeDialog();
  }

  if (step === 'idle') return null;
  if (step === 'exporting') return <ProgressDialog title={t('backup.export.progress')} />;
  return (
    <ConfirmDialog
      title={t('backup.export.title')}
      message={t('backup.export.message')}
      confirmLabel={t('backup.export.confirm')}
      onConfirm={shareBackup}
      onCancel={closeDialog}
    >
      <DialogNote icon="lock-open-outline" text={t('backup.export.notEncrypted')} />
    </ConfirmDialog>
  );
}
