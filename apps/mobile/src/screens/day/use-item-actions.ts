import type { TimelineItem } from '@catkin/core';
import { router } from 'expo-router';
import { useDependencies } from '../../hooks/use-dependencies';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useTextContext } from '../../hooks/use-text-context';
import { useUndoToast } from '../../hooks/use-undo-toast';
import { getRecordTitle } from '../../i18n/record-text';
import { deleteItem, putItem } from '../../services/day-service';
import { createCopy } from '../../services/log-again-service';
import { selectToday } from '../../store/day-store';
import { getFormHref } from '../forms/form-href';
import { useQuickLog } from './use-quick-log';

export type ItemActions = Record<'edit' | 'logAgain' | 'remove', (item: TimelineItem) => void>;

export function useItemActions(): ItemActions {
  const dependencies = useDependencies();
  const textContext = useTextContext();
  const runWrite = useDiaryWrite();
  const quickLog = useQuickLog();
  const showUndoToast = useUndoToast();

  return {
    edit: ({ type, record }) => router.navigate(getFormHref(type, { id: record.id })),

    async logAgain(item) {
      if (item.type === 'entries') {
        selectToday();
        router.navigate(getFormHref(item.type, { copyId: item.record.id }));
      } else if (await quickLog(createCopy(dependencies, item), getRecordTitle(textContext, item))) {
        selectToday();
      }
    },

    async remove(item) {
      if (!(await runWrite(() => deleteItem(dependencies, item)))) return;
      const message = textContext.t('day.deleted', { name: getRecordTitle(textContext, item) });
      showUndoToast(message, () => putItem(dependencies, item));
    },
  };
}
