import type { ReactElement } from 'react';
import { useReferenceData } from '../../../hooks/use-reference-data';
import { useRouteParams } from '../../../hooks/use-route-params';
import { listRatableFields, symptomForm } from '../../../services/forms/symptom-form';
import type { FormParams } from '../form-href';
import { RecordForm } from '../RecordForm';
import type { FormState } from '../use-record-form';
import { NoSymptomFields } from './NoSymptomFields';
import { SymptomInputs } from './SymptomInputs';

function hasFields({ context }: FormState<'entries'>): boolean {
  return listRatableFields(context).length > 0;
}

export function SymptomFormScreen(): ReactElement {
  const { noSymptoms } = useRouteParams<FormParams>();
  const { symptomFields } = useReferenceData();
  const zeroRatings = Object.fromEntries(symptomFields.map(({ id }) => [id, 0]));
  return (
    <RecordForm model={symptomForm} presetValues={noSymptoms && { ratings: zeroRatings }} canSave={hasFields}>
      {(form) => (hasFields(form) ? <SymptomInputs form={form} /> : <NoSymptomFields />)}
    </RecordForm>
  );
}
