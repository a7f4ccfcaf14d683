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

const closeDialog = (): void => setExportStep({ name: 'idle' });

/** Shows the current step of an export. It is mounted once, inside the lock. */
export function ExportBackupDialogs(): ReactElement | null {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const runWrite = useDiaryWrite();
  const step = useExportStore((state) => state.step);
  useFileCleanup();

  async function shareBackup(): Promise<void> {
    if (useExportStore.getState().step.name === 'exporting') return;
    setExportStep({ name: 'exporting' });
    try {
      setExportStep({ name: 'shared', exportedAt: await exportBackup(dependencies) });
    } catch {
      closeDialog();
      showToast({ message: t('backup.export.failed'), isError: true });
    }
  }

  async function confirmSaved(exportedAt: Timestamp): Promise<void> {
    if (await runWrite(() => recordExport(dependencies, exportedAt))) closeDialog();
  }

  switch (step.name) {
    case 'idle':
      return null;
    case 'confirming':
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
    case 'exporting':
      return <ProgressDialog title={t('backup.export.progress')} />;
    case 'shared':
      // The share sheet does not report a cancel, and counting one as an export would suppress the reminder.
      return (
        <ConfirmDialog
          title={t('backup.saved.title')}
          message={t('backup.saved.message')}
          confirmLabel={t('backup.saved.confirm')}
          cancelLabel={t('backup.saved.cancel')}
          onConfirm={() => confirmSaved(step.exportedAt)}
          onCancel={closeDialog}
        />
      );
  }
}
