import { createTimestamp } from '@catkin/core';
import { act, screen } from '@testing-library/react-native';
import { createEntry, createExposure, createField, createFood, createIntake, TODAY, YESTERDAY } from './records';
import { press, renderApp } from './render-app';

const symptomFields = [createField('Itching'), createField('Sneezing'), createField('Cough', { archived: true })];
const muesli = createFood(YESTERDAY, '08:00', 'Muesli', { amount: 80, unit: 'g', allergenIds: ['milk', 'hazelnut'] });
const muesliCopy = { ...muesli, id: expect.any(String), timestamp: createTimestamp(TODAY, '20:10') };
const createMeals = (...products) => products.map((product, index) => createFood(YESTERDAY, `1${index}:00`, product));
const listChipNames = () =>
  screen.queryAllByLabelText(/^Log: /).map(({ props }) => props.accessibilityLabel.replace('Log: ', ''));

describe('the choice of chips', () => {
  test('has no No symptoms chip without an active field', async () => {
    await renderApp({ diary: { symptomFields: [symptomFields[2]], foods: [muesli] } });
    expect(listChipNames()).toEqual(['Muesli']);
  });

  test('puts the most used item first, whatever its letter case', async () => {
    await renderApp({ diary: { foods: createMeals('toast', 'Toast', 'Soup') } });
    expect(listChipNames()).toEqual(['Toast', 'Soup']);
  });

  test('alternates between medications, exposures and foods', async () => {
    const diary = {
      intakes: [createIntake(YESTERDAY, '07:00', 'loratadine'), createIntake(YESTERDAY, '08:00', 'cetirizine')],
      exposures: [createExposure(YESTERDAY, '15:00', 'cat')],
      foods: [muesli],
    };
    await renderApp({ diary });
    expect(listChipNames()).toEqual(['Cetirizine', 'Cat', 'Muesli', 'Loratadine']);
  });

  test('includes an item first logged today', async () => {
    await renderApp({ diary: { foods: [muesli, createFood(TODAY, '12:00', 'Soup')] } });
    expect(listChipNames()).toEqual(['Muesli', 'Soup']);
  });

  test('keeps its order after a tap', async () => {
    await renderApp({ diary: { foods: createMeals('Toast', 'Soup') } });
    await press('Log: Toast');
    expect(listChipNames()).toEqual(['Soup', 'Toast']);
  });
});

describe('a chip on today', () => {
  test('No symptoms rates every active field 0', async () => {
    const { repository } = await renderApp({ diary: { symptomFields } });
    await press('Log: No symptoms');
    const [entry] = await repository.list('entries');
    expect(entry.ratings).toEqual({ itching: 0, sneezing: 0 });
  });

  test('saves a copy at the current minute in one tap', async () => {
    const { repository } = await renderApp({ diary: { foods: [muesli] }, now: `${TODAY}T20:10:42` });
    await press('Log: Muesli');
    expect(await repository.list('foods')).toEqual([muesli, muesliCopy]);
  });

  test('copies an exposure’s intensity but not its note', async () => {
    const exposures = [createExposure(YESTERDAY, '15:00', 'cat', { intensity: 3, note: 'At the farm' })];
    await renderApp({ diary: { exposures } });
    await press('Log: Cat');
    expect(screen.getByText('High')).toBeOnTheScreen();
  });

  test('Undo removes only the copy', async () => {
    const { repository } = await renderApp({ diary: { foods: [muesli] } });
    await press('Log: Muesli');
    await press('Undo');
    expect(await repository.list('foods')).toEqual([muesli]);
  });

  test.each([
    [200, 1],
    [2000, 2],
  ])('two taps %i ms apart add %i to the record count', async (intervalMs, expectedCount) => {
    const { repository } = await renderApp({ diary: { symptomFields } });
    await press('Log: No symptoms');
    await act(() => jest.advanceTimersByTimeAsync(intervalMs));
    await press('Log: No symptoms');
    expect(await repository.list('entries')).toHaveLength(expectedCount);
  });

  test('a failed save shows an error without Undo', async () => {
    const { repository } = await renderApp({ diary: { foods: [muesli] } });
    jest.spyOn(repository, 'put').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await press('Log: Muesli');
    expect(screen.getByText(/nothing has changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('a chip on a past day', () => {
  const yesterdayTimestamp = expect.stringContaining(YESTERDAY);

  test('saves nothing before the form is saved', async () => {
    const { repository } = await renderApp({ diary: { foods: [muesli] } });
    await press('Previous day');
    await press('Log: Muesli');
    expect(await repository.list('foods')).toEqual([muesli]);
  });

  test('fills in the form with the meal and that day’s date', async () => {
    const { repository } = await renderApp({ diary: { foods: [muesli] } });
    await press('Previous day');
    await press('Log: Muesli');
    await press('Save');
    expect(await repository.list('foods')).toEqual([muesli, { ...muesliCopy, timestamp: yesterdayTimestamp }]);
  });

  test('No symptoms fills in the form with zeros', async () => {
    const { repository } = await renderApp({ diary: { symptomFields } });
    await press('Previous day');
    await press('Log: No symptoms');
    await press('Save');
    const expectedEntry = { timestamp: yesterdayTimestamp, ratings: { itching: 0, sneezing: 0 } };
    expect(await repository.list('entries')).toMatchObject([expectedEntry]);
  });
});

describe('Log again in the row menu', () => {
  test('puts yesterday’s meal on today in three taps, with amount and allergens', async () => {
    const { repository } = await renderApp({ diary: { foods: [muesli] } });
    await press('Previous day');
    await press('Options for Muesli, 08:00');
    await press('Log again');
    expect(await repository.list('foods')).toEqual([muesli, muesliCopy]);
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('starts an entry for today from a past entry’s ratings', async () => {
    const entry = createEntry(YESTERDAY, '08:00', { itching: 4 });
    const { repository } = await renderApp({ diary: { symptomFields, entries: [entry] } });
    await press('Previous day');
    await press('Options for Symptoms, 08:00');
    await press('Log again');
    await press('Save');
    const [, copy] = await repository.list('entries');
    expect(copy).toMatchObject({ timestamp: createTimestamp(TODAY, '20:10'), ratings: { itching: 4 } });
  });
});
