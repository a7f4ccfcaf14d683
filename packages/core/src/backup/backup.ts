import type { Diary, Language, Timestamp } from '../diary';

export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export interface BackupSettings {
  /** `null` follows the device locale. */
  language: Language | null;
  biometrics: boolean;
  disclaimerAccepted: boolean;
}

export interface Backup extends Diary {
  schemaVersion: typeof BACKUP_SCHEMA_VERSION;
  exportedAt: Timestamp;
  settings: BackupSettings;
}
