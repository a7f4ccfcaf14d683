import { getLocalDate, getLocalTime } from '@catkin/core';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { useTextContext } from '../../hooks/use-text-context';
import type { ImportPreview } from '../../services/backup-service';
import { DialogNote } from './DialogNote';
import { RecordCountTable } from './RecordCountTable';

interface ImportConfirmDialogProps {
  preview: ImportPreview;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportConfirmDialog({ preview, onConfirm, onCancel }: ImportConfirmDialogProps): ReactElement {
  const { t, formatter } = useTextContext();
  const { backup, currentCounts, futureRecordCount } = preview;
  const mode = Object.values(currentCounts).some((count) => count > 0) ? 'replace' : 'restore';
  const date = formatter.formatDate(getLocalDate(backup.exportedAt), 'dayMonthYear');
  const time = formatter.formatTime(getLocalTime(backup.exportedAt));

  return (
    <ConfirmDialog
      title={t(`backup.${mode}.title`)}
      message={t(`backup.${mode}.message`, { date, time })}
      confirmLabel={t(`backup.${mode}.confirm`)}
      isDestructive={mode === 'replace'}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <RecordCountTable preview={preview} />
      {futureRecordCount > 0 && (
        <DialogNote icon="time-outline" text={t('backup.import.futureRecords', { count: futureRecordCount })} />
      )}
    </ConfirmDialog>
  );
}
