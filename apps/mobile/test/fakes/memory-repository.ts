import {
  describeBackupError,
  findIntegrityError,
  foldText,
  getEpochMs,
  getLocalDate,
  getRecordId,
  RECORD_TYPES,
  TIMED_RECORD_TYPES,
  type Diary,
  type RecordOf,
  type RecordType,
  type TimedRecordType,
  type TimelineItem,
} from '@catkin/core';
import {
  DEFAULT_SETTINGS,
  type Change,
  type Repository,
  type SearchQuery,
  type Settings,
} from '../../src/db/repository';

type AnyRecord = RecordOf<RecordType>;

function clone<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

function mapRecordTypes<Value>(getValue: (type: RecordType) => Value): Record<RecordType, Value> {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, getValue(type)])) as Record<RecordType, Value>;
}

function copyDiary(diary: Partial<Diary>): Diary {
  return mapRecordTypes((type) => clone(diary[type] ?? [])) as Diary;
}

function getSortKey(record: AnyRecord): number {
  if ('timestamp' in record) return getEpochMs(record.timestamp);
  return 'order' in record ? record.order : 0;
}

function applyChange(diary: Diary, change: Change): Diary {
  const records: AnyRecord[] = [...diary[change.type]];
  const id = change.action === 'put' ? getRecordId(change.record) : change.id;
  const index = records.findIndex((record) => getRecordId(record) === id);
  if (change.action === 'put') records[index === -1 ? records.length : index] = clone(change.record);
  else if (index !== -1) records.splice(index, 1);
  return { ...diary, [change.type]: records };
}

function matchesQuery({ type, record }: TimelineItem, query: SearchQuery): boolean {
  const queryText = foldText(query.text);
  const hasText = (text = ''): boolean => queryText !== '' && foldText(text).includes(queryText);
  switch (type) {
    case 'entries':
      return hasText(record.note);
    case 'exposures':
      return hasText(record.note) || query.allergenIds.includes(record.allergenId);
    case 'foods':
      return hasText(record.product) || record.allergenIds.some((id) => query.allergenIds.includes(id));
    case 'intakes':
      return hasText(record.dose) || query.medicationIds.includes(record.medicationId);
  }
}

/** Like the SQL's foreign keys, a write rejects when it leaves a reference that the diary and the catalogue lack. */
export function createMemoryRepository(
  initialDiary: Partial<Diary> = {},
  initialSettings: Partial<Settings> = {},
): Repository {
  let diary = copyDiary(initialDiary);
  let settings = { ...DEFAULT_SETTINGS, ...clone(initialSettings) };

  function commitDiary(nextDiary: Diary): void {
    const error = findIntegrityError(nextDiary);
    if (error) throw new Error(`Constraint failed: ${describeBackupError(error)}`);
    diary = nextDiary;
  }

  function listSorted<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    const records: RecordOf<Type>[] = clone(diary[type]);
    return records.sort((first, second) => getSortKey(first) - getSortKey(second));
  }

  function listNewestItems(types: readonly TimedRecordType[]): TimelineItem[] {
    return types
      .flatMap((type) =>
        listSorted(type)
          .reverse()
          .map((record) => ({ type, record }) as TimelineItem),
      )
      .sort((first, second) => getSortKey(second.record) - getSortKey(first.record));
  }

  return {
    open: async () => {},

    list: async (type) => listSorted(type),
    get: async (type, id) => listSorted(type).find((record) => getRecordId(record) === id),
    put: async (type, record) => commitDiary(applyChange(diary, { action: 'put', type, record } as Change)),
    delete: async (type, id) => commitDiary(applyChange(diary, { action: 'delete', type, id })),
    applyChanges: async (changes) => commitDiary(changes.reduce(applyChange, diary)),
    replaceAll: async (nextDiary, changedSettings, onProgress) => {
      commitDiary(copyDiary(nextDiary));
      settings = { ...settings, ...clone(changedSettings) };
      onProgress?.(1);
    },
    eraseAll: async () => {
      diary = copyDiary({});
      settings = { ...DEFAULT_SETTINGS };
    },

    listInRange: async ({ startDate, endDate }) => {
      const isInRange = ({ timestamp }: RecordOf<TimedRecordType>): boolean =>
        getLocalDate(timestamp) >= startDate && getLocalDate(timestamp) <= endDate;
      return {
        entries: listSorted('entries').filter(isInRange),
        exposures: listSorted('exposures').filter(isInRange),
        foods: listSorted('foods').filter(isInRange),
        intakes: listSorted('intakes').filter(isInRange),
      };
    },
    listLatest: async (type, limit) => listSorted(type).reverse().slice(0, limit),
    listByAllergen: async (allergenId) => ({
      exposures: listSorted('exposures').filter((exposure) => exposure.allergenId === allergenId),
      foods: listSorted('foods').filter((food) => food.allergenIds.includes(allergenId)),
    }),
    findLatestFood: async (product) =>
      listSorted('foods')
        .reverse()
        .find((food) => foldText(food.product) === foldText(product)),
    search: async (query) =>
      listNewestItems(query.types)
        .filter((item) => matchesQuery(item, query))
        .slice(0, query.limit),
    hasRatings: async (fieldId) => diary.entries.some(({ ratings }) => Object.keys(ratings).includes(fieldId)),
    countRecords: async () => mapRecordTypes((type) => diary[type].length),
    getBounds: async () => {
      const timestamps = listNewestItems(TIMED_RECORD_TYPES).map(({ record }) => record.timestamp);
      if (timestamps.length === 0) return undefined;
      const dates = timestamps.map(getLocalDate).sort();
      return {
        firstTimestamp: timestamps[timestamps.length - 1],
        dateRange: { startDate: dates[0], endDate: dates[dates.length - 1] },
      };
    },

    getSettings: async () => ({ ...settings }),
    updateSettings: async (changedSettings) => {
      settings = { ...settings, ...clone(changedSettings) };
    },
  };
}
