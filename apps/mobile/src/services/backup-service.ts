import {
  countDays,
  createBackupError,
  formatTimestamp,
  getEpochMs,
  getLocalDate,
  HOUR_MS,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  TIMED_RECORD_TYPES,
  type Backup,
  type BackupError,
  type LocalDate,
  type RecordType,
  type Timestamp,
} from '@catkin/core';
import { readDiary } from '../db/read-diary';
import type { PickedFile } from '../device/files';
import type { AppDependencies } from './dependencies';

const REMINDER_DAY_COUNT = 30;
/** A receiving app can still read a shared file after the share sheet has closed, for example to upload it. */
const SHARED_FILE_RETENTION_MS = HOUR_MS;

export interface ImportPreview {
  backup: Backup;
  currentCounts: Record<RecordType, number>;
  /** The number of timed records whose instant is after the device's clock. */
  futureRecordCount: number;
}

/** Resolves to the backup's `exportedAt` once the share sheet has closed, whether or not the file was saved. */
export async function exportBackup({ repository, files, clock }: AppDependencies): Promise<Timestamp> {
  const exportedAt = formatTimestamp(clock.getNowMs());
  const text = serializeBackup(await readDiary(repository), await repository.getSettings(), exportedAt);
  await files.share({ name: `catkin-backup-${getLocalDate(exportedAt)}.json`, mimeType: 'application/json', text });
  return exportedAt;
}

export function recordExport({ repository }: AppDependencies, exportedAt: Timestamp): Promise<void> {
  return repository.updateSettings({ lastExportedAt: exportedAt });
}

export function deleteExpiredFiles({ files, clock }: AppDependencies): Promise<void> {
  return files.deleteSharedBefore(clock.getNowMs() - SHARED_FILE_RETENTION_MS);
}

/** Returns the number of calendar days from `timestamp` to `today`, or 0 when `timestamp` is later. */
export function countDaysSince(timestamp: Timestamp, today: LocalDate): number {
  return Math.max(0, countDays({ startDate: getLocalDate(timestamp), endDate: today }) - 1);
}

/** Counts from the last export, or from the first record when there was none. An empty diary is never due. */
export async function isBackupDue({ repository }: AppDependencies, today: LocalDate): Promise<boolean> {
  const bounds = await repository.getBounds();
  if (!bounds) return false;
  const { lastExportedAt } = await repository.getSettings();
  return countDaysSince(lastExportedAt ?? bounds.firstTimestamp, today) >= REMINDER_DAY_COUNT;
}

export function pickBackupFile({ files }: AppDependencies): Promise<PickedFile | undefined> {
  return files.pick(MAX_BACKUP_BYTES);
}

/** Validates `file` and changes nothing. Rejects when it cannot be read. */
export async function previewImport(
  { repository, clock }: AppDependencies,
  file: PickedFile,
): Promise<{ preview: ImportPreview } | { error: BackupError }> {
  if (file.byteCount > MAX_BACKUP_BYTES) return { error: createBackupError('tooLarge') };
  const result = parseBackup(await file.readText());
  if ('error' in result) return result;

  const { backup } = result;
  const nowMs = clock.getNowMs();
  const timestamps = TIMED_RECORD_TYPES.flatMap((type) => backup[type].map(({ timestamp }) => timestamp));
  const futureRecordCount = timestamps.filter((timestamp) => getEpochMs(timestamp) > nowMs).length;
  return { preview: { backup, currentCounts: await repository.countRecords(), futureRecordCount } };
}

/** Of the backup's settings, only a chosen language applies: the lock and the disclaimer belong to this device. */
export function importBackup(
  { repository, clock }: AppDependencies,
  backup: Backup,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  // The diary now equals this export. A date ahead of the clock would suppress the reminder until it has passed.
  const lastExportedAt = formatTimestamp(Math.min(getEpochMs(backup.exportedAt), clock.getNowMs()));
  return repository.replaceAll(backup, { language: backup.settings.language ?? undefined, lastExportedAt }, onProgress);
}
