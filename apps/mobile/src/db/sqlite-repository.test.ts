import { readFileSync } from 'node:fs';
import { createFailingDatabase } from '../../test/fakes/failing-database';
import { openSqlJsDatabase } from '../../test/fakes/sqljs-database';
import { SAMPLE_DIARY } from '../../test/fixtures/sample-diary';
import { readDiary } from './read-diary';
import { createSqliteRepository } from './sqlite-repository';

const VERSION_1_FILE = readFileSync(`${__dirname}/../../test/fixtures/database-v1.sqlite`);

describe('opening', () => {
  it('reads the records and settings of a version 1 database', async () => {
    const repository = createSqliteRepository(() => openSqlJsDatabase(VERSION_1_FILE));
    expect(await readDiary(repository)).toEqual(SAMPLE_DIARY);
    expect(await repository.getSettings()).toMatchObject({
      language: 'de',
      appearance: 'dark',
      disclaimerAccepted: true,
    });
  });

  it('refuses a newer database and never writes to it', async () => {
    const database = await openSqlJsDatabase(VERSION_1_FILE);
    await database.execAsync('PRAGMA user_version = 99');
    const bytesBefore = database.exportFile();
    const repository = createSqliteRepository(async () => createFailingDatabase(database, () => false));

    await expect(repository.open()).rejects.toThrow('user_version 99 is newer');
    await expect(repository.eraseAll()).rejects.toThrow('user_version 99 is newer');
    expect(Buffer.compare(database.exportFile(), bytesBefore)).toBe(0);
  });

  it('refuses a file that is not a database', async () => {
    const repository = createSqliteRepository(() => openSqlJsDatabase(new Uint8Array(4096).fill(7)));
    await expect(repository.open()).rejects.toThrow('not a database');
  });

  it('succeeds on a retry after a failure', async () => {
    const openDatabase = jest.fn(() => openSqlJsDatabase(VERSION_1_FILE)).mockRejectedValueOnce(new Error('Locked'));
    const repository = createSqliteRepository(openDatabase);

    await expect(repository.open()).rejects.toThrow('Locked');
    await repository.open();
    expect(await readDiary(repository)).toEqual(SAMPLE_DIARY);
  });
});

describe('the database file', () => {
  const SECRET = 'confidential';

  async function exportFileAfter(operation) {
    const database = await openSqlJsDatabase();
    const repository = createSqliteRepository(async () => database);
    const foods = Array.from({ length: 2000 }, (_, index) => ({
      ...SAMPLE_DIARY.foods[0],
      id: `${SECRET}-${index}`,
      product: SECRET.repeat(index % 100 === 0 ? 1000 : 1),
    }));
    await repository.replaceAll({ ...SAMPLE_DIARY, foods }, {});
    await repository.put('foods', { ...foods[100], product: 'Toast' });
    await repository.delete('foods', foods[200].id);
    await operation(repository);
    return Buffer.from(database.exportFile());
  }

  it('holds user text before a wipe', async () => {
    expect((await exportFileAfter(() => {})).includes(SECRET)).toBe(true);
  });

  it('holds no user text after a wipe', async () => {
    const bytes = await exportFileAfter((repository) => repository.eraseAll());
    expect([SECRET, 'Itching', 'Mohair', 'birch', '2026-05'].filter((text) => bytes.includes(text))).toEqual([]);
  });
});

describe('the query plan', () => {
  it.each([
    ['listInRange', [{ startDate: '2026-05-02', endDate: '2026-05-03' }], /USING INDEX \w+_by_date/],
    ['get', ['entries', 'entry-1'], /SEARCH entries .*\(id=\?\)/],
    ['listLatest', ['foods', 5], /USING INDEX foods_by_instant/],
    ['listByAllergen', ['milk'], /INDEX \w+_by_allergen/],
    ['findLatestFood', ['Müsli'], /USING INDEX foods_by_product/],
    ['hasRatings', ['field-itching'], /INDEX ratings_by_field/],
    ['getBounds', [], /^(?!.*TEMP B-TREE).*MERGE/],
  ])('of %s reads through an index', async (method, args, expectedPlan) => {
    const database = await openSqlJsDatabase(VERSION_1_FILE);
    const repository = createSqliteRepository(async () => database);
    await repository.open();
    const querySpy = jest.spyOn(database, 'getAllAsync');
    await repository[method](...args);

    for (const [source, params] of [...querySpy.mock.calls]) {
      const steps = await database.getAllAsync(`EXPLAIN QUERY PLAN ${source}`, params);
      expect(steps.map(({ detail }) => detail).join('; ')).toMatch(expectedPlan);
    }
    expect.hasAssertions();
  });
});

it('imports 1,000 entries in fewer than 20 statements with parameters', async () => {
  const database = await openSqlJsDatabase();
  const runSpy = jest.spyOn(database, 'runAsync');
  const entries = Array.from({ length: 1000 }, (_, index) => ({ ...SAMPLE_DIARY.entries[0], id: `entry-${index}` }));

  await createSqliteRepository(async () => database).replaceAll({ ...SAMPLE_DIARY, entries }, {});

  expect(runSpy.mock.calls.length).toBeLessThan(20);
});
