import type { ReactElement } from 'react';
import { foodForm } from '../../../services/forms/food-form';
import { RecordForm } from '../RecordForm';
import { FoodInputs } from './FoodInputs';

export function FoodFormScreen(): ReactElement {
  return <RecordForm model={foodForm}>{(form) => <FoodInputs form={form} />}</RecordForm>;
}
