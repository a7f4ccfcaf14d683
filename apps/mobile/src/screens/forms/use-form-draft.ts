import type { RecordOf, TimedRecordType } from '@catkin/core';
import { useState } from 'react';
import { useDependencies } from '../../hooks/use-dependencies';
import { useReferenceData } from '../../hooks/use-reference-data';
import { useRouteParams } from '../../hooks/use-route-params';
import { useTextContext } from '../../hooks/use-text-context';
import { useToday } from '../../hooks/use-today';
import type { FormContext, FormModel } from '../../services/forms/form-model';
import { getDefaultTimestamp } from '../../services/forms/form-timestamp';
import type { ValuesByType } from '../../services/forms/form-values';
import { useSelectedDate } from '../../store/day-store';
import { findDraft, useDraftStore, type Draft } from '../../store/draft-store';
import type { FormParams } from './form-href';

export interface DraftOptions<Type extends TimedRecordType> {
  model: FormModel<Type>;
  /** Replaces initial values of the model. */
  presetValues?: Partial<ValuesByType[Type]>;
}

/**
 * Returns the form's stored draft. Until the first change there is none, and the initial values are computed at
 * each render, so that a form left open overnight moves on to the new day.
 */
export function useFormDraft<Type extends TimedRecordType>(
  { model, presetValues }: DraftOptions<Type>,
  template: RecordOf<Type> | undefined,
): { draft: Draft<Type>; context: FormContext<Type> } {
  const params = useRouteParams<FormParams>();
  const { clock, crypto } = useDependencies();
  const { catalog, formatter } = useTextContext();
  const { symptomFields } = useReferenceData();
  const date = useSelectedDate(useToday());
  const [draftId] = useState(() => params.draftId ?? crypto.createUuid());
  const storedDraft = useDraftStore(({ drafts }) => findDraft(drafts, model.type, draftId));

  const original = storedDraft?.original ?? (params.id ? template : undefined);
  const context = { recordId: original?.id ?? draftId, original, symptomFields, catalog, formatter };
  if (storedDraft) return { draft: storedDraft, context };

  const timestamp = original?.timestamp ?? getDefaultTimestamp(date, clock.getNowMs());
  const values = { ...model.createValues(template, context), ...presetValues, timestamp };
  return { draft: { id: draftId, type: model.type, original, initialValues: values, values }, context };
}
