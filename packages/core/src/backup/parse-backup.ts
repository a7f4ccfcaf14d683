import * as v from 'valibot';
import { BACKUP_SCHEMA_VERSION, MAX_BACKUP_BYTES, type Backup } from './backup';
import { createBackupError, type BackupError, type BackupErrorCode } from './backup-error';
import { BackupSchema } from './backup-schema';
import { findIntegrityError } from './integrity';
import { isJsonObject } from './value-schemas';

const BYTE_ORDER_MARK = /^\ufeff/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch {
    return undefined;
  }
}

function getDefaultErrorCode({ input }: v.BaseIssue<unknown>): BackupErrorCode {
  return input === undefined ? 'missingValue' : 'invalidValue';
}

function convertIssue({ message, path, input }: v.BaseIssue<unknown>): BackupError {
  const keys = path?.map(({ key }) => key as string | number);
  return createBackupError(message as BackupErrorCode, keys, input);
}

/** Validates the whole of `text`, and returns either a backup that can be stored or the first error. Never throws. */
export function parseBackup(text: string): { backup: Backup } | { error: BackupError } {
  // A UTF-16 code unit takes at least one byte in the file.
  if (text.length > MAX_BACKUP_BYTES) return { error: createBackupError('tooLarge') };

  const json = parseJson(text);
  if (json === undefined) return { error: createBackupError('invalidJson') };
  if (!isJsonObject(json) || json.schemaVersion === undefined) return { error: createBackupError('notABackup') };
  if (typeof json.schemaVersion === 'number' && json.schemaVersion > BACKUP_SCHEMA_VERSION) {
    return { error: createBackupError('newerVersion', ['schemaVersion'], json.schemaVersion) };
  }

  const result = v.safeParse(BackupSchema, json, { abortEarly: true, message: getDefaultErrorCode });
  if (!result.success) return { error: convertIssue(result.issues[0]) };

  const error = findIntegrityError(result.output);
  return error ? { error } : { backup: result.output };
}
