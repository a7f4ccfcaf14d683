import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Dialog } from '../../components/overlay/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { useTheme } from '../../hooks/use-theme';

interface ProgressDialogProps {
  title: string;
  message?: string;
  /** From 0 to 1. Absent for work of unknown length. */
  fraction?: number;
}

/** The user cannot close it: it ends with the work that it reports. */
export function ProgressDialog({ title, message, fraction }: ProgressDialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Dialog title={title} message={message} onClose={() => {}}>
      {fraction === undefined ? (
        <ActivityIndicator size="large" color={colors.primary} aria-label={title} />
      ) : (
        <ProgressBar fraction={fraction} label={title} />
      )}
    </Dialog>
  );
}
