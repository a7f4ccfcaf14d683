import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiaryWrite } from '../../../hooks/use-diary-write';
import { deleteExposures, exposureForm } from '../../../services/forms/exposure-form';
import { showToast } from '../../../store/toast-store';
import type { FormParams } from '../form-href';
import { RecordForm } from '../RecordForm';
import { ExposureInputs } from './ExposureInputs';

export function ExposureFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { allergenId } = useLocalSearchParams<FormParams>();
  const runWrite = useDiaryWrite();

  const offerUndoForRepeat = (recordIds: string[]): void => {
    if (recordIds.length === 1) return;
    showToast({
      message: t('forms.exposure.repeatSaved', { dayCount: recordIds.length }),
      action: {
        label: t('common.actions.undo'),
        onPress: () => void runWrite((dependencies) => deleteExposures(dependencies, recordIds)),
      },
    });
  };

  return (
    <RecordForm
      model={exposureForm}
      presetValues={allergenId ? { allergenId } : undefined}
      onSaved={offerUndoForRepeat}
    >
      {(form) => <ExposureInputs form={form} />}
    </RecordForm>
  );
}
