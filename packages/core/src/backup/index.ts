export { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES, type Backup } from './backup';
export { createBackupError, describeBackupError, type BackupError } from './backup-error';
export { findIntegrityError } from './integrity';
export { parseBackup } from './parse-backup';
export { getRecordId, RECORD_TYPES } from './record-types';
export { serializeBackup } from './serialize-backup';
