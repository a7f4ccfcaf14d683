import { foldText, getEpochMs, type TimedRecordType, type TimelineItem } from '@catkin/core';
import { selectRecords, type Selection } from './read-records';
import type { SearchQuery } from './repository';
import type { SqlDatabase } from './sql-database';
import { NEWEST_FIRST } from './tables/table';

/** Unlike `LIKE`, `instr` has no wildcards. An empty text matches nothing. */
const TEXT_CONDITION = "instr(search_text, nullif(?, '')) > 0";
const ID_LIST = '(SELECT value FROM json_each(?))';

function createCondition(type: TimedRecordType, query: SearchQuery): Selection {
  const text = foldText(query.text);
  const matchTextOr = (idCondition: string, ids: string[]): Selection => ({
    where: `${TEXT_CONDITION} OR ${idCondition}`,
    params: [text, JSON.stringify(ids)],
  });
  switch (type) {
    case 'entries':
      return { where: TEXT_CONDITION, params: [text] };
    case 'exposures':
      return matchTextOr(`allergen_id IN ${ID_LIST}`, query.allergenIds);
    case 'foods':
      return matchTextOr(
        `id IN (SELECT food_id FROM food_allergens WHERE allergen_id IN ${ID_LIST})`,
        query.allergenIds,
      );
    case 'intakes':
      return matchTextOr(`medication_id IN ${ID_LIST}`, query.medicationIds);
  }
}

export async function searchRecords(database: SqlDatabase, query: SearchQuery): Promise<TimelineItem[]> {
  const { types, limit } = query;
  const items: TimelineItem[] = [];
  for (const type of types) {
    const records = await selectRecords(database, type, {
      ...createCondition(type, query),
      orderBy: NEWEST_FIRST,
      limit,
    });
    for (const record of records) items.push({ type, record } as TimelineItem);
  }
  return items
    .sort((first, second) => getEpochMs(second.record.timestamp) - getEpochMs(first.record.timestamp))
    .slice(0, limit);
}
