import { foldText } from '@catkin/core';
import { createConnection } from './connection';
import { selectByAllergen, selectInRange, selectRecords } from './read-records';
import { countRecords, hasRatings, selectBounds } from './read-summaries';
import type { Repository } from './repository';
import { searchRecords } from './search-records';
import { deleteSettings, mergeSettings, selectSettings } from './settings-table';
import type { SqlDatabase } from './sql-database';
import { TABLES } from './tables';
import { NEWEST_FIRST } from './tables/table';
import { applyChanges, deleteAllRecords, deleteRecord, insertDiary, putRecords } from './write-records';

export function createSqliteRepository(openDatabase: () => Promise<SqlDatabase>): Repository {
  const { read, write } = createConnection(openDatabase);

  return {
    open: () => read(async () => {}),

    list: (type) => read((database) => selectRecords(database, type)),
    get: async (type, id) => {
      const selection = { where: `${TABLES[type].idColumn} = ?`, params: [id] };
      const [record] = await read((database) => selectRecords(database, type, selection));
      return record;
    },
    put: (type, record) => write((database) => putRecords(database, type, [record])),
    delete: (type, id) => write((database) => deleteRecord(database, type, id)),
    applyChanges: (changes) => write((database) => applyChanges(database, changes)),
    replaceAll: (diary, settings, onProgress) =>
      write(async (database) => {
        await deleteAllRecords(database);
        await insertDiary(database, diary, onProgress);
        await mergeSettings(database, settings);
      }),
    eraseAll: () =>
      write(async (database) => {
        await deleteAllRecords(database);
        await deleteSettings(database);
      }),

    listInRange: (range) => read((database) => selectInRange(database, range)),
    listLatest: (type, limit) => read((database) => selectRecords(database, type, { orderBy: NEWEST_FIRST, limit })),
    listByAllergen: (allergenId) => read((database) => selectByAllergen(database, allergenId)),
    findLatestFood: async (product) => {
      const selection = { where: 'search_text = ?', params: [foldText(product)], orderBy: NEWEST_FIRST, limit: 1 };
      const [food] = await read((database) => selectRecords(database, 'foods', selection));
      return food;
    },
    search: (query) => read((database) => searchRecords(database, query)),
    hasRatings: (fieldId) => read((database) => hasRatings(database, fieldId)),
    countRecords: () => read(countRecords),
    getBounds: () => read(selectBounds),

    getSettings: () => read(selectSettings),
    updateSettings: (settings) => write((database) => mergeSettings(database, settings)),
  };
}
