import type { Diary, Timestamp } from '../diary';
import { BACKUP_SCHEMA_VERSION, type Backup, type BackupSettings } from './backup';

/** Copies `settings` key by key, so that a caller's other settings never reach the file. */
export function serializeBackup(diary: Diary, settings: BackupSettings, exportedAt: Timestamp): string {
  const { language, biometrics, disclaimerAccepted } = settings;
  const backup: Backup = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    settings: { language, biometrics, disclaimerAccepted },
    symptomFields: diary.symptomFields,
    entries: diary.entries,
    exposures: diary.exposures,
    foods: diary.foods,
    intakes: diary.intakes,
    userAllergens: diary.userAllergens,
    customAllergens: diary.customAllergens,
    customMedications: diary.customMedications,
  };
  return JSON.stringify(backup);
}
