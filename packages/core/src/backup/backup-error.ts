import { BACKUP_SCHEMA_VERSION, MAX_BACKUP_BYTES } from './backup';

const DESCRIPTIONS = {
  tooLarge: `the file exceeds ${MAX_BACKUP_BYTES} bytes`,
  invalidJson: 'the file is not valid JSON',
  notABackup: 'the file is not a JSON object with a schemaVersion',
  newerVersion: `is newer than the supported version ${BACKUP_SCHEMA_VERSION}`,
  missingValue: 'is missing or empty',
  invalidValue: 'has the wrong type or is not an allowed value',
  outOfRange: 'is out of range',
  invalidTimestamp: 'is not an existing ISO 8601 date and time with a UTC offset',
  duplicateId: 'is already the id of another record or of a catalogue item',
  unknownReference: 'refers to an id that is in neither the file nor the catalogue',
} as const;

export type BackupErrorCode = keyof typeof DESCRIPTIONS;

export interface BackupError {
  code: BackupErrorCode;
  /** Keys and array indexes from the root of the file. Empty when the error concerns the whole file. */
  path: (string | number)[];
  /** The rejected value as shortened JSON. Absent when there is no value. */
  value?: string;
}

const MAX_VALUE_LENGTH = 60;

function formatValue(value: unknown): string {
  // Containers are not serialized: they can be megabytes long or nested deeper than the call stack.
  if (Array.isArray(value)) return '[…]';
  if (typeof value === 'object' && value !== null) return '{…}';
  if (typeof value !== 'string') return String(value);
  return JSON.stringify(value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value);
}

export function createBackupError(code: BackupErrorCode, path: BackupError['path'] = [], value?: unknown): BackupError {
  return value === undefined ? { code, path } : { code, path, value: formatValue(value) };
}

/** Returns `error` in technical English, such as `entries[3].ratings.itching = 11 is out of range`. */
export function describeBackupError({ code, path, value }: BackupError): string {
  const pathText = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
  const subject = pathText.slice(1) + (value === undefined ? '' : ` = ${value}`);
  return `${subject} ${DESCRIPTIONS[code]}`.trim();
}
