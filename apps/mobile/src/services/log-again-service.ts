import { getLocalDate, type LocalDate, type SymptomField, type TimelineItem, type Timestamp } from '@catkin/core';
import type { AppDependencies } from './dependencies';
import { getSubjectKey } from './forms/form-records';
import { formatMinuteTimestamp } from './forms/form-timestamp';

/** A record that can be logged again as it is. Symptoms are rated anew each time. */
export type RepeatableItem = Exclude<TimelineItem, { type: 'entries' }>;

const REPEATABLE_TYPES = ['intakes', 'exposures', 'foods'] as const;
const SUGGESTIONS_PER_TYPE = 4;
const RANKED_RECORD_COUNT = 60;
/** Leaves room for today's records, so that adding one does not push an earlier record out of the ranking. */
const LOADED_RECORD_COUNT = 2 * RANKED_RECORD_COUNT;

export function getSuggestionKey({ type, record }: RepeatableItem): string {
  return `${type}:${getSubjectKey(type, record)}`;
}

/**
 * Returns the newest item of each key in `items` (newest first), most used first.
 * Only the days before `today` count, so that logging a suggestion never changes the order.
 */
function rankItems(items: RepeatableItem[], today: LocalDate): RepeatableItem[] {
  const isBeforeToday = ({ record }: RepeatableItem): boolean => getLocalDate(record.timestamp) < today;
  const useCounts = new Map<string, number>();
  for (const key of items.filter(isBeforeToday).slice(0, RANKED_RECORD_COUNT).map(getSuggestionKey)) {
    useCounts.set(key, (useCounts.get(key) ?? 0) + 1);
  }
  const rankedKeys = [...useCounts].sort((first, second) => second[1] - first[1]).map(([key]) => key);
  const oldestFirst = [...items].reverse();
  const todayKeys = oldestFirst.filter((item) => !isBeforeToday(item)).map(getSuggestionKey);
  const newestItems = new Map(oldestFirst.map((item) => [getSuggestionKey(item), item]));
  return [...new Set([...rankedKeys, ...todayKeys])].flatMap((key) => newestItems.get(key) ?? []);
}

/** Returns the most used medications, exposures and foods, alternating between the types. */
export async function loadSuggestions({ repository }: AppDependencies, today: LocalDate): Promise<RepeatableItem[]> {
  const rankings: RepeatableItem[][] = [];
  for (const type of REPEATABLE_TYPES) {
    const records = await repository.listLatest(type, LOADED_RECORD_COUNT);
    const items = records.map((record) => ({ type, record }) as RepeatableItem);
    rankings.push(rankItems(items, today));
  }
  return Array.from({ length: SUGGESTIONS_PER_TYPE }, (_, rank) =>
    rankings.flatMap((items) => items[rank] ?? []),
  ).flat();
}

function createIdentity({ clock, crypto }: AppDependencies): { id: string; timestamp: Timestamp } {
  return { id: crypto.createUuid(), timestamp: formatMinuteTimestamp(clock.getNowMs()) };
}

/** Returns an unsaved copy of `item` at the current minute. A note describes one occasion, and is not copied. */
export function createCopy(dependencies: AppDependencies, { type, record }: RepeatableItem): TimelineItem {
  const identity = createIdentity(dependencies);
  switch (type) {
    case 'exposures':
      return { type, record: { ...identity, allergenId: record.allergenId, intensity: record.intensity } };
    case 'foods':
      return { type, record: { ...record, ...identity } };
    case 'intakes':
      return { type, record: { ...record, ...identity } };
  }
}

/** Returns an unsaved entry at the current minute that rates each of `fields` 0. */
export function createNoSymptomsEntry(dependencies: AppDependencies, fields: SymptomField[]): TimelineItem {
  const ratings = Object.fromEntries(fields.map(({ id }) => [id, 0]));
  return { type: 'entries', record: { ...createIdentity(dependencies), ratings } };
}
