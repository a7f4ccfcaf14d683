import { getRecordId, parseBackup, RECORD_TYPES, serializeBackup } from '@catkin/core';
import * as fc from 'fast-check';
import { simulateDiary } from '../../../dev/simulation/simulate-diary';
import { TEN_YEAR_OPTIONS } from '../../../dev/simulation/simulation-options';
import { readDiary } from '../src/db/read-diary';
import { createSqliteRepository } from '../src/db/sqlite-repository';
import { openSqlJsDatabase } from './fakes/sqljs-database';
import VERSION_1_BACKUP from './fixtures/backup-v1.json';
import { diaryArbitrary } from './fixtures/diary-arbitrary';

const { exportedAt, settings } = VERSION_1_BACKUP;
const repository = createSqliteRepository(openSqlJsDatabase);

async function storeAndExport(diary) {
  await repository.replaceAll(diary, {});
  return serializeBackup(await readDiary(repository), settings, exportedAt);
}

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  return [path, ...Object.entries(value).flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const child = replaceAtPath(value[key], remainingPath, replacement);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: child });
}

it('imports a version 1 backup and exports it unchanged', async () => {
  const { backup } = parseBackup(JSON.stringify(VERSION_1_BACKUP));
  expect(JSON.parse(await storeAndExport(backup))).toEqual(VERSION_1_BACKUP);
});

it('returns every record unchanged after export and import', async () => {
  const property = fc.asyncProperty(diaryArbitrary, async (diary) => {
    const { backup } = parseBackup(await storeAndExport(diary));
    await repository.replaceAll(backup, {});
    expect(await readDiary(repository)).toEqual(diary);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

it('either refuses a mutated backup with a cause, or stores it and exports a valid backup', async () => {
  const text = JSON.stringify(VERSION_1_BACKUP);
  const replacement = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(undefined, '', '\0', '\ud800', 0, -1, 0.5, 1e308, 'birch', 'entry-1', '9999-12-31T23:59:59Z'),
  );
  const withMutatedValue = fc
    .tuple(fc.constantFrom(...listPaths(VERSION_1_BACKUP).slice(1)), replacement)
    .map(([path, value]) => JSON.stringify(replaceAtPath(VERSION_1_BACKUP, path, value)));
  const withMutatedText = fc
    .tuple(fc.nat(text.length), fc.nat(3), fc.string({ maxLength: 2 }))
    .map(([index, removedCount, insertion]) => text.slice(0, index) + insertion + text.slice(index + removedCount));

  const property = fc.asyncProperty(fc.oneof(withMutatedValue, withMutatedText), async (mutatedText) => {
    const { backup, error } = parseBackup(mutatedText);
    if (error) expect(error.code).toMatch(/^[a-z][A-Za-z]+$/);
    else expect(parseBackup(await storeAndExport(backup)).error).toBeUndefined();
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('returns every record of a ten-year backup of 10 MB', async () => {
  const { backup } = simulateDiary(TEN_YEAR_OPTIONS);
  const text = serializeBackup(backup, settings, exportedAt);
  expect(text.length).toBeGreaterThan(10_000_000);

  const exportedBackup = JSON.parse(await storeAndExport(parseBackup(text).backup));

  const indexById = (records) => Object.fromEntries(records.map((record) => [getRecordId(record), record]));
  for (const type of RECORD_TYPES) expect(indexById(exportedBackup[type])).toEqual(indexById(backup[type]));
});
