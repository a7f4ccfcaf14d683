import type { TimelineItem } from '@catkin/core';
import { useTranslation } from 'react-i18next';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useUndoToast } from '../../hooks/use-undo-toast';
import { deleteItem, putItem } from '../../services/day-service';

/** Returns a function that saves a new `item` without a form, offers Undo, and resolves to whether it was saved. */
export function useQuickLog(): (item: TimelineItem, name: string) => Promise<boolean> {
  const { t } = useTranslation();
  const runWrite = useDiaryWrite();
  const showUndoToast = useUndoToast();

  return async (item, name) => {
    const isSaved = await runWrite((dependencies) => putItem(dependencies, item));
    if (isSaved) showUndoToast(t('day.logAgain.saved', { name }), (dependencies) => deleteItem(dependencies, item));
    return isSaved;
  };
}
