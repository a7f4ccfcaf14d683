import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Dialog } from '../../components/overlay/Dialog';
import { setImportStep, useImportStore } from '../../store/import-store';
import { ImportConfirmSheet } from './ImportConfirmSheet';
import { ImportRefusedDialog } from './ImportRefusedDialog';
import { ProgressDialog } from './ProgressDialog';
import { useImportBackup } from './use-import-backup';

const closeDialog = (): void => setImportStep({ name: 'idle' });

/** Shows the current step of an import. It is mounted once, wherever the app is unlocked. */
export function ImportBackupDialogs(): ReactElement | null {
  const { t } = useTranslation();
  const { chooseFile, replaceDiary } = useImportBackup();
  const step = useImportStore((state) => state.step);

  switch (step.name) {
    case 'idle':
    case 'picking':
      return null;
    case 'reading':
      return <ProgressDialog title={t('backup.import.reading')} />;
    case 'unreadable':
      return (
        <ConfirmDialog
          title={t('backup.unreadable.title')}
          message={`${t('backup.unreadable.message')} ${t('backup.import.unchanged')}`}
          confirmLabel={t('backup.import.chooseAnother')}
          cancelLabel={t('common.actions.close')}
          onConfirm={chooseFile}
          onCancel={closeDialog}
        />
      );
    case 'refused':
      return <ImportRefusedDialog error={step.error} onChooseFile={chooseFile} onClose={closeDialog} />;
    case 'confirming':
      return (
        <ImportConfirmSheet
          preview={step.preview}
          onConfirm={() => replaceDiary(step.preview)}
          onCancel={closeDialog}
        />
      );
    case 'importing':
      return (
        <ProgressDialog
          title={t('backup.import.progress')}
          message={t('backup.import.progressMessage')}
          fraction={step.fraction}
        />
      );
    case 'failed':
      return (
        <ConfirmDialog
          title={t('backup.failed.title')}
          message={`${t('backup.import.unchanged')} ${t('backup.failed.message')}`}
          confirmLabel={t('common.actions.retry')}
          cancelLabel={t('common.actions.close')}
          onConfirm={() => replaceDiary(step.preview)}
          onCancel={closeDialog}
        />
      );
    case 'done':
      return (
        <Dialog title={t('backup.done.title')} message={t('backup.done.message')} onClose={closeDialog}>
          <Button label={t('common.actions.done')} onPress={closeDialog} />
        </Dialog>
      );
  }
}
