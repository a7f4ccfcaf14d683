import type { ReactElement } from 'react';
import { medicationForm } from '../../../services/forms/medication-form';
import { RecordForm } from '../RecordForm';
import { MedicationInputs } from './MedicationInputs';

export function MedicationFormScreen(): ReactElement {
  return <RecordForm model={medicationForm}>{(form) => <MedicationInputs form={form} />}</RecordForm>;
}
