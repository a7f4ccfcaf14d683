import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { FormField } from './FormField';
import type { FormState } from './use-record-form';

export function NoteField({ form }: { form: FormState<'entries'> | FormState<'exposures'> }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField name="note">
      <TextField
        multiline
        isLabelHidden
        label={t('forms.note.label')}
        placeholder={t('forms.note.placeholder')}
        value={form.values.note}
        error={form.getError('note')}
        onChangeText={(note) => form.updateValues({ note })}
      />
    </FormField>
  );
}
