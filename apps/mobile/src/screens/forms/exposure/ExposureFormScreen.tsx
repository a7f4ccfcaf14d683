import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteParams } from '../../../hooks/use-route-params';
import { useUndoToast } from '../../../hooks/use-undo-toast';
import { deleteExposures, exposureForm } from '../../../services/forms/exposure-form';
import type { FormParams } from '../form-href';
import { RecordForm } from '../RecordForm';
import { ExposureInputs } from './ExposureInputs';

export function ExposureFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { allergenId } = useRouteParams<FormParams>();
  const showUndoToast = useUndoToast();

  const offerUndoForRepeat = (recordIds: string[]): void => {
    if (recordIds.length === 1) return;
    const message = t('forms.exposure.repeatSaved', { dayCount: recordIds.length });
    showUndoToast(message, (dependencies) => deleteExposures(dependencies, recordIds));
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
