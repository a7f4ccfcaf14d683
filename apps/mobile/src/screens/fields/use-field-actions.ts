import type { SymptomField } from '@catkin/core';
import { useTranslation } from 'react-i18next';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useReferenceData } from '../../hooks/use-reference-data';
import { deleteField, saveFieldOrder, setFieldArchived } from '../../services/field-service';
import { showToast } from '../../store/toast-store';

export interface FieldActions {
  activeFields: SymptomField[];
  archivedFields: SymptomField[];
  /** The indices refer to `activeFields`. Resolves to whether the order was saved. */
  moveField(fromIndex: number, toIndex: number): Promise<boolean>;
  archiveField(field: SymptomField): Promise<void>;
  restoreField(field: SymptomField): Promise<boolean>;
  removeField(field: SymptomField): Promise<boolean>;
}

export function useFieldActions(): FieldActions {
  const { t } = useTranslation();
  const { symptomFields } = useReferenceData();
  const runWrite = useDiaryWrite();
  const activeFields = symptomFields.filter(({ archived }) => !archived);
  const archivedFields = symptomFields.filter(({ archived }) => archived);

  return {
    activeFields,
    archivedFields,
    moveField(fromIndex, toIndex) {
      const fields = [...activeFields];
      fields.splice(toIndex, 0, ...fields.splice(fromIndex, 1));
      return runWrite((dependencies) => saveFieldOrder(dependencies, [...fields, ...archivedFields]));
    },
    async archiveField(field) {
      const isArchived = await runWrite((dependencies) => setFieldArchived(dependencies, field, true));
      if (isArchived) showToast({ message: t('fields.archivedToast') });
    },
    restoreField: (field) => runWrite((dependencies) => setFieldArchived(dependencies, field, false)),
    removeField: (field) => runWrite((dependencies) => deleteField(dependencies, field.id)),
  };
}
