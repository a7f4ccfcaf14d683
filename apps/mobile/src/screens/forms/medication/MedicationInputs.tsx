import type { ReactElement } from 'react';
import { FieldError } from '../../../components/FieldError';
import { RECORD_ICONS } from '../../../components/icon-names';
import { TextField } from '../../../components/TextField';
import { useTextContext } from '../../../hooks/use-text-context';
import { FormField } from '../FormField';
import { SelectedItem } from '../SelectedItem';
import type { FormState } from '../use-record-form';
import { getMedicationKind } from './medication-text';
import { MedicationSearch } from './MedicationSearch';

export function MedicationInputs({ form }: { form: FormState<'intakes'> }): ReactElement {
  const { t, catalog } = useTextContext();
  const { name, selection, dose, latestDose } = form.values;
  const medication = typeof selection === 'object' ? catalog.findMedication(selection.medicationId) : undefined;
  return (
    <>
      <FormField name="medication">
        {selection ? (
          <>
            <SelectedItem
              icon={RECORD_ICONS.intakes}
              title={medication ? catalog.getMedicationName(medication.id) : name.trim()}
              detail={getMedicationKind(t, medication)}
              onPress={() => form.updateValues({ selection: undefined, dose: dose === latestDose ? '' : dose })}
            />
            <FieldError message={form.getError('medication')} />
          </>
        ) : (
          <MedicationSearch form={form} />
        )}
      </FormField>
      <FormField name="dose">
        <TextField
          label={t('forms.medication.dose')}
          placeholder={t('forms.medication.dosePlaceholder')}
          autoCapitalize="none"
          enterKeyHint="done"
          value={dose}
          error={form.getError('dose')}
          onChangeText={(text) => form.updateValues({ dose: text })}
        />
      </FormField>
    </>
  );
}
