import {
  getLocalDate,
  getLocalTime,
  getNote,
  getRating,
  listWorstDays,
  MAX_RATING,
  WORST_DAY_LOOKBACK_HOURS,
} from '@catkin/core';
import type { DayBlock, ReportSection, SymptomField, TimelineItem, WorstDay } from '@catkin/core';
import { getRecordDetail, getRecordTitle, type TextContext } from '../record-text';

const WORST_DAY_COUNT = 5;
const MAX_EVENT_COUNT = 12;

function createEvent(context: TextContext, item: TimelineItem): DayBlock['events'][number] {
  const { formatter } = context;
  const { timestamp } = item.record;
  return {
    time: `${formatter.formatDate(getLocalDate(timestamp), 'weekdayShort')} ${formatter.formatTime(getLocalTime(timestamp))}`,
    title: getRecordTitle(context, item),
    detail: getRecordDetail(context, item),
  };
}

function getEventsRemark({ t }: TextContext, eventCount: number): string | undefined {
  if (eventCount === 0) return t('report.worstDays.nothing');
  return eventCount > MAX_EVENT_COUNT
    ? t('report.worstDays.earlier', { count: eventCount - MAX_EVENT_COUNT })
    : undefined;
}

function createDayBlock(
  context: TextContext,
  fields: readonly SymptomField[],
  { entry, precedingItems }: WorstDay,
): DayBlock {
  return {
    type: 'day',
    title: context.formatter.formatDate(getLocalDate(entry.timestamp), 'full'),
    subtitle: context.formatter.formatTime(getLocalTime(entry.timestamp)),
    ratings: fields.flatMap(({ id, name }) => {
      const rating = getRating(entry, id);
      return rating === undefined ? [] : { text: `${name} ${rating}/${MAX_RATING}`, rating };
    }),
    note: entry.note,
    events: precedingItems.slice(-MAX_EVENT_COUNT).map((item) => createEvent(context, item)),
    remark: getEventsRemark(context, precedingItems.length),
  };
}

export function createWorstDaysSection(
  context: TextContext,
  items: TimelineItem[],
  fields: readonly SymptomField[],
): ReportSection {
  return {
    title: context.t('report.worstDays.title'),
    description: context.t('report.worstDays.description', { hours: WORST_DAY_LOOKBACK_HOURS }),
    blocks: listWorstDays(items, WORST_DAY_COUNT).map((day) => createDayBlock(context, fields, day)),
  };
}

export function createNotesSection(context: TextContext, items: TimelineItem[]): ReportSection {
  const { t, formatter } = context;
  const rows = items.flatMap((item) => {
    const note = getNote(item);
    if (!note) return [];
    const date = formatter.formatDate(getLocalDate(item.record.timestamp), 'dayMonthYear');
    const time = formatter.formatTime(getLocalTime(item.record.timestamp));
    return { cells: [`${date}, ${time}`, getRecordTitle(context, item), note] };
  });
  const columns = [
    { title: t('report.csv.date') },
    { title: t('report.notes.subject') },
    { title: t('report.csv.note'), isWide: true },
  ];
  return {
    title: t('report.notes.title'),
    blocks: rows.length > 0 ? [{ type: 'table', columns, rows }] : [],
  };
}
