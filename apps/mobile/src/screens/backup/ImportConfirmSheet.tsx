import { getLocalDate, getLocalTime } from '@catkin/core';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { DialogActions } from '../../components/overlay/DialogActions';
import { Sheet } from '../../components/overlay/Sheet';
import { useTextContext } from '../../hooks/use-text-context';
import type { ImportPreview } from '../../services/backup-service';
import { DialogNote } from './DialogNote';
import { RecordCountTable } from './RecordCountTable';

interface ImportConfirmSheetProps {
  preview: ImportPreview;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A sheet rather than a dialog, so that its buttons stay visible while the counts scroll on a small phone. */
export function ImportConfirmSheet({ preview, onConfirm, onCancel }: ImportConfirmSheetProps): ReactElement {
  const { t, formatter } = useTextContext();
  const { backup, currentCounts, futureRecordCount } = preview;
  const mode = Object.values(currentCounts).some((count) => count > 0) ? 'replace' : 'restore';
  const date = formatter.formatDate(getLocalDate(backup.exportedAt), 'dayMonthYear');
  const time = formatter.formatTime(getLocalTime(backup.exportedAt));

  return (
    <Sheet
      title={t(`backup.${mode}.title`)}
      onClose={onCancel}
      footer={
        <DialogActions
          confirmLabel={t(`backup.${mode}.confirm`)}
          isDestructive={mode === 'replace'}
          onConfirm={onConfirm}
          onCancel={onCancel}
        />
      }
    >
      <AppText color="onSurfaceVariant">{t(`backup.${mode}.message`, { date, time })}</AppText>
      {futureRecordCount > 0 && (
        <DialogNote icon="time-outline" text={t('backup.import.futureRecords', { count: futureRecordCount })} />
      )}
      <RecordCountTable preview={preview} />
    </Sheet>
  );
}
