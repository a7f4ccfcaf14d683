import { screen } from '@testing-library/react-native';
import { createMemoryRepository } from './fakes/memory-repository';
import { createEntry, createExposure, createField, createFood, createIntake, TODAY } from './records';
import { enterText, press, renderApp } from './render-app';

const symptomFields = [createField('Itching'), createField('Sneezing', { archived: true })];
const sandwich = createFood(TODAY, '12:30', 'Cheese sandwich', {
  context: 'restaurant',
  allergenIds: ['milk', 'wheat'],
});
const storageError = new Error('SQLITE_IOERR');
const listTimes = () => screen.queryAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children);

describe('the timeline', () => {
  test('says when nothing is logged', async () => {
    await renderApp();
    expect(screen.getByText('Nothing logged for this day')).toBeOnTheScreen();
  });

  test('lists records of all types in time order', async () => {
    const diary = {
      symptomFields,
      entries: [createEntry(TODAY, '20:00', { itching: 1 }), createEntry(TODAY, '08:00', { itching: 2 })],
      exposures: [createExposure(TODAY, '15:00', 'birch')],
      foods: [sandwich],
      intakes: [createIntake(TODAY, '07:00', 'cetirizine')],
    };
    await renderApp({ diary });
    expect(listTimes()).toEqual(['07:00', '08:00', '12:30', '15:00', '20:00']);
  });

  test('shows a rating as a number and speaks it out of 10', async () => {
    await renderApp({ diary: { symptomFields, entries: [createEntry(TODAY, '08:00', { itching: 8 })] } });
    expect(screen.getByLabelText('Itching, 8 of 10')).toHaveTextContent('Itching 8');
  });

  test('shows an archived field’s rating and omits an unrated field', async () => {
    await renderApp({ diary: { symptomFields, entries: [createEntry(TODAY, '08:00', { sneezing: 0 })] } });
    expect(screen.getByText('Sneezing 0')).toBeOnTheScreen();
    expect(screen.queryByText(/Itching/)).toBeNull();
  });

  test('shows a meal’s amount, context and allergens', async () => {
    await renderApp({ diary: { foods: [sandwich] } });
    expect(screen.getByText('1 portion · Restaurant · Cow’s milk, Wheat')).toBeOnTheScreen();
  });

  test('keeps the date and time of a record logged in another time zone', async () => {
    await renderApp({ diary: { foods: [{ ...sandwich, timestamp: `${TODAY}T00:30:00+12:00` }] } });
    expect(listTimes()).toEqual(['00:30']);
  });

  test('renders only the first rows of a long day', async () => {
    const foods = Array.from({ length: 200 }, () => createFood(TODAY, '08:00', 'Muesli'));
    await renderApp({ diary: { foods } });
    expect(screen.getByText('200 entries')).toBeOnTheScreen();
    expect(listTimes().length).toBeLessThan(50);
  });
});

describe('a record dated after today', () => {
  const diary = { foods: [{ ...sandwich, timestamp: '2027-04-23T00:30:00+12:00' }] };

  test('is listed on today with its date', async () => {
    await renderApp({ diary });
    expect(screen.getByText('Dated 23 Apr 2027')).toBeOnTheScreen();
  });

  test('is not listed on a past day', async () => {
    await renderApp({ diary });
    await press('Previous day');
    expect(listTimes()).toEqual([]);
  });

  test('can be deleted after opening its search result', async () => {
    const { repository } = await renderApp({ diary, url: '/search' });
    await enterText('Search your diary', 'cheese');
    await press('00:30');
    await press('Options for Cheese sandwich, 00:30');
    await press('Delete');
    expect(await repository.list('foods')).toEqual([]);
  });
});

describe('reading a day', () => {
  test('shows a skeleton, not an empty day, during the first read', async () => {
    const repository = createMemoryRepository({}, { disclaimerAccepted: true });
    jest.spyOn(repository, 'listInRange').mockReturnValue(new Promise(() => {}));
    await renderApp({ repository });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing logged for this day')).toBeNull();
  });

  test('shows no skeleton between two days', async () => {
    const { repository } = await renderApp({ diary: { foods: [sandwich] } });
    jest.spyOn(repository, 'listInRange').mockReturnValue(new Promise(() => {}));
    await press('Previous day');
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('offers no way to write after a failure', async () => {
    const { repository } = await renderApp({ diary: { symptomFields } });
    jest.spyOn(repository, 'listInRange').mockRejectedValue(storageError);
    await press('Previous day');
    expect(screen.getByText('Your diary couldn’t be read')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add entry|No symptoms/ })).toBeNull();
  });

  test('Retry reloads the timeline, the week strip and the chips', async () => {
    const repository = createMemoryRepository({ foods: [sandwich] }, { disclaimerAccepted: true });
    jest.spyOn(repository, 'listInRange').mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);
    jest.spyOn(repository, 'listLatest').mockRejectedValueOnce(storageError);
    await renderApp({ repository });
    await press('Retry');
    expect(listTimes()).toEqual(['12:30']);
    expect(screen.getByRole('radio', { name: /22 April 2027, entries without a rating/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log: Cheese sandwich' })).toBeOnTheScreen();
  });
});

describe('opening a form', () => {
  test.each([
    ['Symptom entry', '/log/symptoms'],
    ['Exposure', '/log/exposure'],
    ['Food', '/log/food'],
    ['Medication', '/log/medication'],
  ])('%s in the add sheet opens %s', async (name, pathname) => {
    await renderApp();
    await press('Add entry');
    await press(name);
    expect(screen).toHavePathname(pathname);
  });

  test('a tap on a row edits its record', async () => {
    await renderApp({ diary: { foods: [sandwich] } });
    await press('12:30');
    expect(screen).toHavePathnameWithParams(`/log/food?id=${sandwich.id}`);
    expect(screen.getByDisplayValue('Cheese sandwich')).toBeOnTheScreen();
  });

  test('Edit in the row menu edits its record', async () => {
    await renderApp({ diary: { foods: [sandwich] } });
    await press('Options for Cheese sandwich, 12:30');
    await press('Edit');
    expect(screen).toHavePathnameWithParams(`/log/food?id=${sandwich.id}`);
    expect(screen.getByDisplayValue('Cheese sandwich')).toBeOnTheScreen();
  });
});

describe('deleting a record', () => {
  async function deleteSandwich() {
    await press('Options for Cheese sandwich, 12:30');
    await press('Delete');
  }

  test('removes its row', async () => {
    await renderApp({ diary: { foods: [sandwich] } });
    await deleteSandwich();
    expect(screen.getByText('Nothing logged for this day')).toBeOnTheScreen();
  });

  test('Undo restores the same id and allergen links', async () => {
    const { repository } = await renderApp({ diary: { foods: [sandwich] } });
    await deleteSandwich();
    await press('Undo');
    expect(await repository.list('foods')).toEqual([sandwich]);
  });

  test('a failed Undo shows an error and can be retried', async () => {
    const { repository } = await renderApp({ diary: { foods: [sandwich] } });
    await deleteSandwich();
    jest.spyOn(repository, 'put').mockRejectedValueOnce(storageError);
    await press('Undo');
    expect(screen.getByText('That couldn’t be undone.')).toBeOnTheScreen();
    await press('Retry');
    expect(await repository.list('foods')).toEqual([sandwich]);
  });

  test('a failure shows an error and keeps the row', async () => {
    const { repository } = await renderApp({ diary: { foods: [sandwich] } });
    jest.spyOn(repository, 'delete').mockRejectedValueOnce(storageError);
    await deleteSandwich();
    expect(screen.getByText(/nothing has changed/)).toBeOnTheScreen();
    expect(listTimes()).toEqual(['12:30']);
  });
});

test('a due backup is mentioned on today only', async () => {
  await renderApp({ diary: { foods: [createFood('2026-01-05', '08:00', 'Muesli')] } });
  expect(screen.getByText('Back up your diary')).toBeOnTheScreen();
  await press('Previous day');
  expect(screen.queryByText('Back up your diary')).toBeNull();
});
