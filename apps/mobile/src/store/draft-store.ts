import type { RecordOf, TimedRecordType, Timestamp } from '@catkin/core';
import type { FormValues } from '../services/forms/form-model';
import { createUiStore } from './create-ui-store';

/** What the drafts of all four forms have in common. */
interface AnyDraft {
  /** Also the id of the record that the draft creates. */
  id: string;
  type: TimedRecordType;
  initialValues: { timestamp: Timestamp };
  values: { timestamp: Timestamp };
}

/** The unsaved input of one form. */
export interface Draft<Type extends TimedRecordType> extends AnyDraft {
  type: Type;
  /** The stored record, when the draft edits one. */
  original?: RecordOf<Type>;
  initialValues: FormValues<Type>;
  values: FormValues<Type>;
}

/** The lock unmounts every screen, so drafts are kept here. Each opened form has its own, and overwrites no other. */
export const useDraftStore = createUiStore<{ drafts: AnyDraft[] }>({ drafts: [] });

export function findDraft<Type extends TimedRecordType>(
  drafts: AnyDraft[],
  type: Type,
  id: string,
): Draft<Type> | undefined {
  return drafts.find((draft): draft is Draft<Type> => draft.id === id && draft.type === type);
}

export function hasDraftChanges({ initialValues, values }: AnyDraft): boolean {
  return JSON.stringify(values) !== JSON.stringify(initialValues);
}

/** Applies `changes` to the stored draft that has the id of `draft`, or to `draft` when none is stored yet. */
export function updateDraft<Type extends TimedRecordType>(
  draft: Draft<Type>,
  changes: Partial<FormValues<Type>>,
): void {
  useDraftStore.setState(({ drafts }) => {
    const current = findDraft(drafts, draft.type, draft.id) ?? draft;
    const updated = { ...current, values: { ...current.values, ...changes } };
    return { drafts: [updated, ...drafts.filter(({ id }) => id !== draft.id)] };
  });
}

export function removeDraft(id: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
}
