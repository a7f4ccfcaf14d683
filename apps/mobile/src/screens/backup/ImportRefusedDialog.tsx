import { MAX_BACKUP_MEGABYTES, RECORD_TYPES, type BackupError } from '@catkin/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Dialog } from '../../components/overlay/Dialog';
import { DialogNote } from './DialogNote';

interface ImportRefusedDialogProps {
  error: BackupError;
  onChooseFile: () => void;
  onClose: () => void;
}

/** Names the record by its type and position, followed by the file's own key and value. */
function formatLocation({ path, value }: BackupError, t: TFunction): string {
  const [rootKey, index, key] = path;
  const type = RECORD_TYPES.find((recordType) => recordType === rootKey);
  const joinKeyAndValue = (name?: string | number): string => [name, value].filter(Boolean).join(': ');
  if (type === undefined || typeof index !== 'number') return joinKeyAndValue(rootKey);
  const recordText = t('backup.refused.record', { type: t(`backup.recordTypes.${type}`), position: index + 1 });
  return `${recordText}\n${joinKeyAndValue(key)}`;
}

export function ImportRefusedDialog({ error, onChooseFile, onClose }: ImportRefusedDialogProps): ReactElement {
  const { t } = useTranslation();
  const cause = t(`backup.causes.${error.code}`, { megabytes: MAX_BACKUP_MEGABYTES });
  const message = `${cause} ${t('backup.import.unchanged')}`;

  if (error.code === 'newerVersion') {
    return (
      <Dialog title={t('backup.refused.newerTitle')} message={message} onClose={onClose}>
        <Button label={t('common.actions.close')} onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('backup.refused.title')}
      message={message}
      confirmLabel={t('backup.import.chooseAnother')}
      cancelLabel={t('common.actions.close')}
      onConfirm={onChooseFile}
      onCancel={onClose}
    >
      {error.path.length > 0 && <DialogNote icon="document-text-outline" text={formatLocation(error, t)} />}
    </ConfirmDialog>
  );
}
