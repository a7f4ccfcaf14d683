import type { ReactElement, ReactNode } from 'react';
import { Dialog } from './Dialog';
import { DialogActions, type DialogActionsProps } from './DialogActions';

interface ConfirmDialogProps extends DialogActionsProps {
  title: string;
  message?: string;
  children?: ReactNode;
}

export function ConfirmDialog({ title, message, children, ...actionProps }: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} message={message} onClose={actionProps.onCancel}>
      {children}
      <DialogActions {...actionProps} />
    </Dialog>
  );
}
