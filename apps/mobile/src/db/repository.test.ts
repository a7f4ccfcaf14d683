import { TIMED_RECORD_TYPES } from '@catkin/core';
import { createMemoryRepository } from '../../test/fakes/memory-repository';
import { openSqlJsDatabase } from '../../test/fakes/sqljs-database';
import { SAMPLE_DIARY } from '../../test/fixtures/sample-diary';
import { readDiary } from './read-diary';
import { DEFAULT_SETTINGS } from './repository';
import { createSqliteRepository } from './sqlite-repository';

const { symptomFields, entries, exposures, foods, userAllergens } = SAMPLE_DIARY;
const EMPTY_DIARY = Object.fromEntries(Object.keys(SAMPLE_DIARY).map((type) => [type, []]));

function getIds(records) {
  return records.map(({ id }) => id);
}

describe.each([
  ['the in-memory fake', () => createMemoryRepository()],
  ['SQLite', () => createSqliteRepository(openSqlJsDatabase)],
])('%s', (_name, createRepository) => {
  let repository;

  beforeEach(async () => {
    repository = createRepository();
    await repository.open();
    await repository.replaceAll(SAMPLE_DIARY, {});
  });

  async function searchIds(query) {
    const items = await repository.search({
      types: TIMED_RECORD_TYPES,
      text: '',
      allergenIds: [],
      medicationIds: [],
      limit: 10,
      ...query,
    });
    return items.map(({ record }) => record.id);
  }

  describe('records', () => {
    it('start empty', async () => {
      expect(await readDiary(createRepository())).toEqual(EMPTY_DIARY);
    });

    it('are listed as they were stored, without keys for absent values', async () => {
      expect(await readDiary(repository)).toStrictEqual(SAMPLE_DIARY);
    });

    it('are found by id', async () => {
      expect(await repository.get('foods', 'food-1')).toEqual(foods[0]);
      expect(await repository.get('userAllergens', 'birch')).toEqual(userAllergens[0]);
      expect(await repository.get('foods', 'missing')).toBeUndefined();
    });

    it('lose the ratings and note that an update omits', async () => {
      const entry = { id: 'entry-2', timestamp: entries[1].timestamp, ratings: { 'field-headache': 2 } };
      await repository.put('entries', entry);
      expect(await repository.get('entries', 'entry-2')).toEqual(entry);
    });

    it('keep their position in insertion order after an update', async () => {
      await repository.put('userAllergens', userAllergens[0]);
      expect(await repository.list('userAllergens')).toEqual(userAllergens);
    });

    it('keep their ratings when the field is renamed', async () => {
      await repository.put('symptomFields', { ...symptomFields[0], name: 'Itchy skin' });
      expect(await repository.list('entries')).toEqual(entries);
    });

    it('of symptom fields are listed by order', async () => {
      await repository.put('symptomFields', { ...symptomFields[0], order: 9 });
      expect(getIds(await repository.list('symptomFields'))).toEqual([
        'field-sneezing',
        'field-headache',
        'field-itching',
      ]);
    });

    it('return with their allergen links when put back after a deletion', async () => {
      await repository.delete('foods', 'food-1');
      expect(await repository.list('foods')).toEqual([foods[1]]);
      await repository.put('foods', foods[0]);
      expect(await repository.list('foods')).toEqual(foods);
    });

    it('are counted by type', async () => {
      expect(await repository.countRecords()).toEqual({
        symptomFields: 3,
        entries: 3,
        exposures: 2,
        foods: 2,
        intakes: 2,
        userAllergens: 2,
        customAllergens: 1,
        customMedications: 1,
      });
    });
  });

  describe('references', () => {
    it.each([
      ['symptomFields', 'field-itching'],
      ['customAllergens', 'allergen-jumper'],
      ['customMedications', 'medication-spray'],
    ])('prevent the deletion of %s that are in use', async (type, id) => {
      await expect(repository.delete(type, id)).rejects.toThrow(/constraint failed/i);
      expect(await readDiary(repository)).toEqual(SAMPLE_DIARY);
    });

    it.each([
      ['entries', { ratings: { missing: 1 } }],
      ['exposures', { allergenId: 'missing' }],
      ['foods', { allergenIds: ['missing'] }],
      ['intakes', { medicationId: 'missing' }],
      ['userAllergens', { allergenId: 'missing' }],
    ])('in %s must resolve', async (type, overrides) => {
      await expect(repository.put(type, { ...SAMPLE_DIARY[type][0], ...overrides })).rejects.toThrow(
        /constraint failed/i,
      );
      expect(await readDiary(repository)).toEqual(SAMPLE_DIARY);
    });

    it('to a field end with its last rated entry', async () => {
      expect(await repository.hasRatings('field-sneezing')).toBe(true);
      await repository.delete('entries', 'entry-1');
      expect(await repository.hasRatings('field-sneezing')).toBe(false);
    });

    it('are checked after the last change of a transaction', async () => {
      await repository.applyChanges([
        { action: 'delete', type: 'customAllergens', id: 'allergen-jumper' },
        { action: 'delete', type: 'userAllergens', id: 'allergen-jumper' },
        { action: 'delete', type: 'exposures', id: 'exposure-2' },
      ]);
      expect(await repository.list('customAllergens')).toEqual([]);
    });
  });

  describe('a transaction', () => {
    const createPut = (record) => ({ action: 'put', type: 'foods', record });

    it('stores the last of two puts of one id', async () => {
      const lastFood = { ...foods[0], allergenIds: ['egg'] };
      await repository.applyChanges([createPut({ ...foods[0], allergenIds: ['soy', 'fish'] }), createPut(lastFood)]);
      expect(await repository.get('foods', lastFood.id)).toEqual(lastFood);
    });

    it('applies a put and a later delete of one id in order', async () => {
      await repository.applyChanges([createPut(foods[0]), { action: 'delete', type: 'foods', id: foods[0].id }]);
      expect(await repository.get('foods', foods[0].id)).toBeUndefined();
    });

    it('stores more records than one statement holds', async () => {
      const newFoods = Array.from({ length: 1200 }, (_, index) => ({ ...foods[0], id: `new-${index}` }));
      await repository.applyChanges(newFoods.map(createPut));
      expect((await repository.list('foods')).filter(({ id }) => id.startsWith('new-'))).toEqual(newFoods);
    });
  });

  describe('queries', () => {
    it('select a range by wall-clock date, not by instant', async () => {
      expect(await repository.listInRange({ startDate: '2026-05-02', endDate: '2026-05-02' })).toEqual({
        entries: [entries[2]],
        exposures: [exposures[0]],
        foods: [foods[0]],
        intakes: [],
      });
    });

    it('order a range by instant, not by wall clock', async () => {
      const records = await repository.listInRange({ startDate: '2026-05-02', endDate: '2026-05-03' });
      expect(getIds(records.entries)).toEqual(['entry-2', 'entry-3']);
    });

    it('follow a record to its new date', async () => {
      await repository.put('foods', { ...foods[1], timestamp: '2026-04-01T08:00:00+02:00' });
      const records = await repository.listInRange({ startDate: '2026-04-01', endDate: '2026-04-01' });
      expect(getIds(records.foods)).toEqual(['food-2']);
    });

    it('list the latest records first', async () => {
      expect(getIds(await repository.listLatest('entries', 2))).toEqual(['entry-3', 'entry-2']);
    });

    it('list the exposures and foods of an allergen', async () => {
      expect(await repository.listByAllergen('birch')).toEqual({ exposures: [exposures[0]], foods: [] });
      expect(await repository.listByAllergen('milk')).toEqual({ exposures: [], foods: [foods[0]] });
    });

    it('find the latest food regardless of case and diacritics', async () => {
      expect(await repository.findLatestFood(' MUSLI')).toEqual(foods[1]);
    });

    it('return the bounds of all timed records', async () => {
      expect(await repository.getBounds()).toEqual({
        firstTimestamp: '2026-03-27T21:15:00+01:00',
        dateRange: { startDate: '2026-03-27', endDate: '2026-05-04' },
      });
    });

    it('return no bounds without a timed record', async () => {
      expect(await createRepository().getBounds()).toBeUndefined();
    });
  });

  describe('search', () => {
    it.each([
      ['MÜS', ['food-2', 'food-1']],
      ['10', ['intake-1', 'entry-2']],
      ['park', ['exposure-1']],
      ['%', ['entry-2']],
      ['_', []],
      ['\'s "good"', ['entry-3']],
      ['', []],
    ])('for the text %j finds %j', async (text, expectedIds) => {
      expect(await searchIds({ text })).toEqual(expectedIds);
    });

    it('finds records by allergen or medication', async () => {
      expect(await searchIds({ allergenIds: ['birch', 'milk'], medicationIds: ['cetirizine'] })).toEqual([
        'intake-1',
        'exposure-1',
        'food-1',
      ]);
    });

    it('keeps to the given types', async () => {
      expect(await searchIds({ text: '10', types: ['entries'] })).toEqual(['entry-2']);
    });

    it('keeps the newest matches within the limit', async () => {
      expect(await searchIds({ text: '10', limit: 1 })).toEqual(['intake-1']);
    });
  });

  describe('replaceAll', () => {
    it('removes the previous records', async () => {
      await repository.replaceAll({ ...EMPTY_DIARY, foods }, {});
      expect(await readDiary(repository)).toEqual({ ...EMPTY_DIARY, foods });
    });

    it('keeps the settings that it is not given', async () => {
      await repository.updateSettings({ biometrics: true, language: 'fr' });
      await repository.replaceAll(EMPTY_DIARY, { language: null, biometrics: undefined });
      expect(await repository.getSettings()).toEqual({ ...DEFAULT_SETTINGS, biometrics: true });
    });

    it('ends its progress at 1', async () => {
      const onProgress = jest.fn();
      await repository.replaceAll(EMPTY_DIARY, {}, onProgress);
      expect(onProgress).toHaveBeenLastCalledWith(1);
    });
  });

  it('erases records and settings', async () => {
    await repository.updateSettings({ disclaimerAccepted: true });
    await repository.eraseAll();
    expect(await readDiary(repository)).toEqual(EMPTY_DIARY);
    expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
  });
});
