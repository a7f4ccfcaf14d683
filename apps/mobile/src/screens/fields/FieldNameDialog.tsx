import { LIMITS, type SymptomField } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/overlay/Dialog';
import { DialogActions } from '../../components/overlay/DialogActions';
import { TextField } from '../../components/TextField';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useReferenceData } from '../../hooks/use-reference-data';
import { addFields, renameField, validateFieldName, type FieldNameError } from '../../services/field-service';

interface FieldNameDialogProps {
  /** The field to rename. Without one, the dialog adds a field. */
  field?: SymptomField;
  onClose: () => void;
}

export function FieldNameDialog({ field, onClose }: FieldNameDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={field ? t('fields.rename') : t('fields.add')} onClose={onClose}>
      <FieldNameForm field={field} onClose={onClose} />
    </Dialog>
  );
}

function FieldNameForm({ field, onClose }: FieldNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { symptomFields } = useReferenceData();
  const runWrite = useDiaryWrite();
  const [name, setName] = useState(field?.name ?? '');
  const [error, setError] = useState<FieldNameError>();

  const saveName = async (): Promise<void> => {
    // Adding the name of an archived field restores that field, so only active ones conflict.
    const otherFields = symptomFields.filter(({ id, archived }) => (field ? id !== field.id : !archived));
    const nameError = validateFieldName(name, otherFields);
    setError(nameError);
    if (nameError) return;
    const isSaved = await runWrite((dependencies) =>
      field ? renameField(dependencies, field, name) : addFields(dependencies, [name]),
    );
    if (isSaved) onClose();
  };

  return (
    <>
      <TextField
        autoFocus
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        enterKeyHint="done"
        submitBehavior="submit"
        value={name}
        error={error && t(`fields.errors.${error}`, { limit: LIMITS.fieldNameLength })}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={saveName}
      />
      <DialogActions confirmLabel={t('common.actions.save')} onConfirm={saveName} onCancel={onClose} />
    </>
  );
}
