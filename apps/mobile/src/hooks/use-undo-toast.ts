import { useTranslation } from 'react-i18next';
import { showToast } from '../store/toast-store';
import { useDiaryWrite, type RunWrite } from './use-diary-write';

type Write = Parameters<RunWrite>[0];

/** Returns a function that shows `message` with Undo. When `undo` fails, an error with Retry takes its place. */
export function useUndoToast(): (message: string, undo: Write) => void {
  const { t } = useTranslation();
  const runWrite = useDiaryWrite();

  async function runUndo(undo: Write): Promise<void> {
    if (await runWrite(undo)) return;
    const action = { label: t('common.actions.retry'), onPress: () => runUndo(undo) };
    showToast({ message: t('common.errors.undo'), isError: true, action });
  }

  return (message, undo) =>
    showToast({ message, action: { label: t('common.actions.undo'), onPress: () => runUndo(undo) } });
}
