import { foldText } from '@catkin/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/FieldError';
import { Dialog } from '../../components/overlay/Dialog';
import { DialogActions } from '../../components/overlay/DialogActions';
import { TextField } from '../../components/TextField';
import { useDependencies } from '../../hooks/use-dependencies';
import { refreshQueries } from '../../hooks/use-diary-write';
import { REFERENCE_DATA_KEY } from '../../hooks/use-reference-data';
import { wipeAllData } from '../../services/wipe-service';
import { resetUiStores } from '../../store/create-ui-store';

/** Deletes all data after a typed confirmation. The root layout then shows onboarding. */
export function WipeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t('lock.wipe.title')} message={t('lock.wipe.message')} onClose={onClose}>
      <WipeForm onCancel={onClose} />
    </Dialog>
  );
}

function WipeForm({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const [typedText, setTypedText] = useState('');
  const keyword = t('lock.wipe.keyword');

  // Not useDiaryWrite: it reports a failure in a toast, and the lock screen shows none.
  const wipe = useMutation({
    networkMode: 'always',
    mutationFn: () => wipeAllData(dependencies),
    onSuccess: () => {
      resetUiStores();
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== REFERENCE_DATA_KEY });
      return refreshQueries(queryClient);
    },
  });

  return (
    <>
      <TextField
        label={t('lock.wipe.inputLabel', { keyword })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FieldError message={wipe.isError ? t('lock.wipe.failed') : undefined} />
      <DialogActions
        isDestructive
        confirmLabel={t('lock.wipe.confirm')}
        isConfirmDisabled={foldText(typedText) !== foldText(keyword) || wipe.isPending}
        onConfirm={wipe.mutate}
        onCancel={onCancel}
      />
    </>
  );
}
