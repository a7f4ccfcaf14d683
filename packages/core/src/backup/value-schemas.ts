import * as v from 'valibot';
import { MAX_RATING } from '../diary';

// The message of a validation is the `BackupErrorCode` that its failure is reported with.

/** With the `u` flag, the surrogate range matches unpaired surrogates only. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** SQLite's bindings end a string at U+0000, and UTF-8 cannot encode an unpaired surrogate. */
export const TextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(UNSTORABLE_CHARACTERS, '\ufffd')),
);

export const RequiredTextSchema = v.pipe(TextSchema, v.nonEmpty('missingValue'));

/** `null` is read as an absent value. */
export const OptionalTextSchema = v.optional(
  v.pipe(
    v.nullable(TextSchema),
    v.transform((text) => text ?? undefined),
  ),
);

export function createNumberSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(minimum, 'outOfRange'), v.maxValue(maximum, 'outOfRange'));
}

export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(createNumberSchema(minimum, maximum), v.integer());
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Validated as a `Map`, because `v.record` drops the keys `__proto__`, `prototype` and `constructor`. */
export const RatingsSchema = v.pipe(
  v.custom<Record<string, unknown>>(isJsonObject),
  v.transform((ratings): unknown => new Map(Object.entries(ratings))),
  v.map(RequiredTextSchema, createIntegerSchema(0, MAX_RATING)),
  v.transform((ratings) => Object.fromEntries(ratings)),
);
