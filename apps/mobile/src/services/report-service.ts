import {
  BYTE_ORDER_MARK,
  collectDates,
  getDeviceDate,
  getNote,
  listTimelineItems,
  removeNotes,
  renderReport,
  selectRecordsInRange,
  serializeCsvRows,
  type CsvFormat,
  type DateRange,
  type Language,
} from '@catkin/core';
import type { DeviceLocale } from '../device/localization';
import type { TextContext } from '../i18n/record-text';
import { createCsvHeader, createCsvRow } from '../i18n/report/csv-rows';
import { createReportDocument } from '../i18n/report/report-document';
import { runAnalysis } from './analysis-service';
import type { AppDependencies } from './dependencies';
import { resolveRange, type RangeSelection } from './range-service';
import { yieldToUi } from './yield-to-ui';

const CSV_BATCH_SIZE = 500;

export type ShareFormat = 'report' | 'csv';

export interface ShareRequest {
  format: ShareFormat;
  range: DateRange;
  includesNotes: boolean;
}

interface ShareTask extends ShareRequest {
  textContext: TextContext;
  signal?: AbortSignal;
  /** Receives the completed share, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** What a file for `range` would hold. */
export interface SharePreview {
  range: DateRange;
  recordCount: number;
  loggedDayCount: number;
  noteCount: number;
  isDiaryEmpty: boolean;
}

export async function loadSharePreview(
  dependencies: AppDependencies,
  selection: RangeSelection,
): Promise<SharePreview> {
  const range = await resolveRange(dependencies, selection);
  const items = listTimelineItems(await dependencies.repository.listInRange(range));
  return {
    range,
    recordCount: items.length,
    loggedDayCount: collectDates(items.map(({ record }) => record)).size,
    noteCount: items.filter(getNote).length,
    isDiaryEmpty: (await dependencies.repository.getBounds()) === undefined,
  };
}

async function createReport(dependencies: AppDependencies, task: ShareTask): Promise<string> {
  const { range, includesNotes, textContext, signal, onProgress } = task;
  const { input, analysis } = await runAnalysis(dependencies, { kind: 'custom', ...range }, { signal, onProgress });
  await yieldToUi(signal);
  const records = selectRecordsInRange(input.records, range);
  return renderReport(
    createReportDocument(textContext, {
      range,
      creationDate: getDeviceDate(input.nowMs),
      records: includesNotes ? records : removeNotes(records),
      symptomFields: input.symptomFields,
      analysis,
    }),
  );
}

/**
 * A spreadsheet parses numbers by its user's region, and reads "1.125" as 1125 where decimals take a comma. English and
 * Spanish are spoken in regions of both conventions, so the phone's separator decides for them.
 */
function getCsvFormat(language: Language, { languageCodes, decimalSeparator }: DeviceLocale): CsvFormat {
  const followsDevice = language === 'en' || (language === 'es' && languageCodes.includes('es'));
  return { usesDecimalComma: !followsDevice || decimalSeparator === ',' };
}

async function createCsv({ repository, localization }: AppDependencies, task: ShareTask): Promise<string> {
  const { range, includesNotes, textContext, signal, onProgress } = task;
  const csvFormat = getCsvFormat(textContext.formatter.language, localization.getLocale());
  const layout = { symptomFields: await repository.list('symptomFields'), includesNotes };
  const items = listTimelineItems(await repository.listInRange(range));
  const parts = [BYTE_ORDER_MARK, serializeCsvRows([createCsvHeader(textContext, layout)], csvFormat)];
  for (let start = 0; start < items.length; start += CSV_BATCH_SIZE) {
    await yieldToUi(signal);
    onProgress?.(start / items.length);
    const rows = items.slice(start, start + CSV_BATCH_SIZE).map((item) => createCsvRow(textContext, layout, item));
    parts.push(serializeCsvRows(rows, csvFormat));
  }
  return parts.join('');
}

const FORMATS = {
  report: { createText: createReport, extension: 'html', mimeType: 'text/html' },
  csv: { createText: createCsv, extension: 'csv', mimeType: 'text/csv' },
} as const;

/** Builds the file and opens the share sheet. Rejects without opening it once `task.signal` is aborted. */
export async function shareDiary(dependencies: AppDependencies, task: ShareTask): Promise<void> {
  const { format, range, textContext, signal, onProgress } = task;
  const { createText, extension, mimeType } = FORMATS[format];
  const text = await createText(dependencies, task);
  await yieldToUi(signal);
  onProgress?.(1);
  const name = `catkin-${textContext.t(`report.fileNames.${format}`)}-${range.startDate}-${range.endDate}.${extension}`;
  await dependencies.files.share({ name, mimeType, text });
}
