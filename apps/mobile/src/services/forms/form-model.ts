import type { RecordOf, SymptomField, TimedRecordType, Timestamp } from '@catkin/core';
import type { TextContext } from '../../i18n/record-text';
import type { AppDependencies } from '../dependencies';
import type { FormErrors } from './form-errors';
import type { ValuesByType } from './form-values';

export type FormValues<Type extends TimedRecordType> = ValuesByType[Type] & { timestamp: Timestamp };

export interface FormContext<Type extends TimedRecordType> extends Pick<TextContext, 'catalog' | 'formatter'> {
  /** The id that the saved record gets. */
  recordId: string;
  /** The stored record, when the form edits one. */
  original?: RecordOf<Type>;
  symptomFields: SymptomField[];
}

/** The rules of one logging form, apart from its timestamp. */
export interface FormModel<Type extends TimedRecordType> {
  type: Type;
  /** `template` is the record that is edited or copied. */
  createValues(template: RecordOf<Type> | undefined, context: FormContext<Type>): ValuesByType[Type];
  validateValues(values: FormValues<Type>, context: FormContext<Type>): FormErrors;
  /** Writes valid `values` in one transaction, and resolves to the ids of the timed records. */
  saveValues(dependencies: AppDependencies, values: FormValues<Type>, context: FormContext<Type>): Promise<string[]>;
}

/** Returns `text` trimmed, or `undefined` when it is blank. */
export function getOptionalText(text: string): string | undefined {
  return text.trim() || undefined;
}
