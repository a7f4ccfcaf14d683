import { getLocalDate, type LocalDate, type RecordOf, type TimedRecordType } from '@catkin/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from '../../hooks/use-dependencies';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useOpenDay } from '../../hooks/use-open-day';
import { useTextContext } from '../../hooks/use-text-context';
import { findFirstInvalidField, type FormErrors, type FormFieldName } from '../../services/forms/form-errors';
import type { FormContext, FormValues } from '../../services/forms/form-model';
import { validateTimestamp } from '../../services/forms/form-timestamp';
import { hasDraftChanges, removeDraft, updateDraft, type Draft } from '../../store/draft-store';
import { useFormDraft, type DraftOptions } from './use-form-draft';

export interface RecordFormOptions<Type extends TimedRecordType> extends DraftOptions<Type> {
  onSaved?: (recordIds: string[]) => void;
}

/** What the fields of a form read and change. */
export interface FormState<Type extends TimedRecordType> {
  values: FormValues<Type>;
  context: FormContext<Type>;
  updateValues(changes: Partial<FormValues<Type>>): void;
  /** Returns the translated error of a field. Errors show from the first attempt to save. */
  getError(name: FormFieldName): string | undefined;
}

interface RecordFormController<Type extends TimedRecordType> {
  form: FormState<Type>;
  hasChanges: boolean;
  discardDraft(): void;
  /** Saves valid values and opens their day. Otherwise calls `onInvalid` with the first field that has an error. */
  submitForm(onInvalid: (name: FormFieldName) => void): Promise<void>;
}

export function useRecordForm<Type extends TimedRecordType>(
  options: RecordFormOptions<Type>,
  template: RecordOf<Type> | undefined,
): RecordFormController<Type> {
  const { model, onSaved } = options;
  const { t } = useTextContext();
  const { clock, haptics } = useDependencies();
  const runWrite = useDiaryWrite();
  const openDay = useOpenDay();
  const { draft, context } = useFormDraft(options, template);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // The saved values stay on the screen while it animates away, after the store has dropped them.
  const [savedDraft, setSavedDraft] = useState<Draft<Type>>();
  const { values } = savedDraft ?? draft;

  // `DiscardGuard` lets the screen go only after it has rendered without changes.
  const handleSaved = useEffectEvent((date: LocalDate) => openDay(date));
  useEffect(() => {
    if (savedDraft) handleSaved(getLocalDate(savedDraft.values.timestamp));
  }, [savedDraft]);

  const validateForm = (): FormErrors => ({
    timestamp: validateTimestamp(values.timestamp, clock.getNowMs(), context.original?.timestamp),
    ...model.validateValues(values, context),
  });
  const errors = hasSubmitted ? validateForm() : {};

  return {
    form: {
      values,
      context,
      updateValues(changes) {
        if (!savedDraft) updateDraft(draft, changes);
      },
      getError(name) {
        const error = errors[name];
        return error && t(`forms.errors.${error.code}`, { replace: error.parameters });
      },
    },
    hasChanges: !savedDraft && hasDraftChanges(draft),
    discardDraft: () => removeDraft(draft.id),
    async submitForm(onInvalid) {
      if (savedDraft) return;
      const invalidField = findFirstInvalidField(validateForm());
      if (invalidField) {
        setHasSubmitted(true);
        haptics.playError();
        return onInvalid(invalidField);
      }
      let recordIds: string[] = [];
      const isSaved = await runWrite(async (dependencies) => {
        recordIds = await model.saveValues(dependencies, values, context);
      });
      if (!isSaved) return;
      setSavedDraft(draft);
      removeDraft(draft.id);
      onSaved?.(recordIds);
    },
  };
}
