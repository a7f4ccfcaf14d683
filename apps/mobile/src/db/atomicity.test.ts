import { createFailingDatabase, INJECTED_ERROR } from '../../test/fakes/failing-database';
import { openSqlJsDatabase } from '../../test/fakes/sqljs-database';
import { SAMPLE_DIARY } from '../../test/fixtures/sample-diary';
import { readDiary } from './read-diary';
import { createSqliteRepository } from './sqlite-repository';

const { entries, exposures, foods } = SAMPLE_DIARY;
const MANY_ENTRIES = Array.from({ length: 1000 }, (_, index) => ({ ...entries[0], id: `imported-${index}` }));

const OPERATIONS = {
  'an import': (repository) => repository.replaceAll({ ...SAMPLE_DIARY, entries: MANY_ENTRIES }, { language: 'fr' }),
  'a wipe': (repository) => repository.eraseAll(),
  'an edit of an entry': (repository) => repository.put('entries', { ...entries[0], ratings: { 'field-headache': 4 } }),
  'an edit of a food': (repository) => repository.put('foods', { ...foods[0], amount: 2, allergenIds: ['egg'] }),
  'an update of several settings': (repository) => repository.updateSettings({ language: 'es', appearance: 'dark' }),
  'a repeated exposure': (repository) =>
    repository.applyChanges(
      ['a', 'b', 'c'].map((id) => ({ action: 'put', type: 'exposures', record: { ...exposures[0], id } })),
    ),
  'the deletion of a custom allergen': (repository) =>
    repository.applyChanges([
      { action: 'delete', type: 'exposures', id: 'exposure-2' },
      { action: 'delete', type: 'userAllergens', id: 'allergen-jumper' },
      { action: 'delete', type: 'customAllergens', id: 'allergen-jumper' },
    ]),
};

async function readState(repository) {
  return { diary: await readDiary(repository), settings: await repository.getSettings() };
}

/** Runs `operation` with its first write failing, then its second, and so on, until it succeeds. */
async function failEachWrite(database, operation, checkState) {
  for (let failingIndex = 0; ; failingIndex++) {
    let writeIndex = 0;
    const repository = createSqliteRepository(async () =>
      createFailingDatabase(database, () => writeIndex++ === failingIndex),
    );
    try {
      await operation(repository);
      return failingIndex;
    } catch (error) {
      expect(String(error)).toMatch(new RegExp(`${INJECTED_ERROR.message}|no transaction is active`));
      await checkState();
    }
  }
}

it.each(Object.entries(OPERATIONS))('%s changes nothing when any one of its writes fails', async (_name, operation) => {
  const database = await openSqlJsDatabase();
  const repository = createSqliteRepository(async () => database);
  await repository.replaceAll(SAMPLE_DIARY, { language: 'de' });
  const stateBefore = await readState(repository);

  const writeCount = await failEachWrite(database, operation, async () => {
    expect(await readState(repository)).toEqual(stateBefore);
  });

  expect(writeCount).toBeGreaterThanOrEqual(4);
  expect(await readState(repository)).not.toEqual(stateBefore);
});

it('a migration changes nothing when any one of its writes fails', async () => {
  const database = await openSqlJsDatabase();

  const writeCount = await failEachWrite(
    database,
    (repository) => repository.open(),
    async () => {
      expect(await database.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
      expect(await database.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 0 }]);
    },
  );

  expect(writeCount).toBeGreaterThanOrEqual(4);
});

it('a write that is requested during a failing import is not rolled back with it', async () => {
  const database = createFailingDatabase(await openSqlJsDatabase(), (source) =>
    source.startsWith('INSERT INTO intakes'),
  );
  const repository = createSqliteRepository(async () => database);

  const results = await Promise.allSettled([
    repository.replaceAll(SAMPLE_DIARY, {}),
    repository.put('foods', foods[1]),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await repository.list('foods')).toEqual([foods[1]]);
});

it('a read of the whole diary sees no part of a write that is requested after it', async () => {
  const repository = createSqliteRepository(openSqlJsDatabase);
  await repository.replaceAll(SAMPLE_DIARY, {});

  const [diary] = await Promise.all([readDiary(repository), repository.eraseAll()]);

  expect(diary).toEqual(SAMPLE_DIARY);
});
