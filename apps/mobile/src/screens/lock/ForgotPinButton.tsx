import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { WipeDialog } from './WipeDialog';

export function ForgotPinButton(): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'warning' | 'wipe'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  return (
    <>
      <Button variant="text" label={t('lock.forgotPin')} onPress={() => setOpenDialog('warning')} />
      {openDialog === 'warning' && (
        <ConfirmDialog
          isDestructive
          title={t('lock.forgotPin')}
          message={t('lock.forgotPinMessage')}
          confirmLabel={t('lock.wipe.action')}
          onConfirm={() => setOpenDialog('wipe')}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'wipe' && <WipeDialog onClose={closeDialog} />}
    </>
  );
}
