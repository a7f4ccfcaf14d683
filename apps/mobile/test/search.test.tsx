import { addDays } from '@catkin/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { createEntry, createExposure, createField, createFood, createIntake, TODAY, YESTERDAY } from './records';
import { enterText, flushUpdates, press, renderApp } from './render-app';

const diary = {
  symptomFields: [createField('Itching')],
  entries: [createEntry('2026-11-03', '07:00', { itching: 5 }, { note: 'After the café visit' })],
  exposures: [createExposure(YESTERDAY, '08:00', 'milk')],
  foods: [createFood(TODAY, '09:00', 'Porridge', { allergenIds: ['milk'] })],
  intakes: [createIntake(TODAY, '10:00', 'cetirizine')],
};
const listTimes = () => screen.queryAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children);
const renderSearch = (options) => renderApp({ diary, url: '/search', ...options });
const enterQuery = (text) => enterText('Search your diary', text);

test('the Day screen opens the search with a hint', async () => {
  await renderApp({ diary });
  await press('Search');
  expect(screen.getByText('Look something up')).toBeOnTheScreen();
});

test.each([
  ['a note, ignoring case and accents', 'CAFE', ['07:00']],
  ['a product', 'porr', ['09:00']],
  ['an allergen in meals and exposures, newest first', 'milk', ['09:00', '08:00']],
  ['a medication', 'cetirizine', ['10:00']],
  ['a medication by its brand', 'Zyrtec', ['10:00']],
])('finds %s', async (_, text, expectedTimes) => {
  await renderSearch();
  await enterQuery(text);
  expect(listTimes()).toEqual(expectedTimes);
});

test('matches catalogue names in the app’s language', async () => {
  await renderSearch({ settings: { language: 'de' } });
  await enterText('Tagebuch durchsuchen', 'Milch');
  expect(listTimes()).toEqual(['09:00', '08:00']);
});

test.each(['sushi', '%', '-'])('says when nothing matches %s', async (text) => {
  await renderSearch();
  await enterQuery(text);
  expect(screen.getByText('No entries found')).toBeOnTheScreen();
});

test('clearing the text removes the results', async () => {
  await renderSearch();
  await enterQuery('milk');
  await press('Clear search');
  expect(listTimes()).toEqual([]);
});

test('a type filter narrows the results', async () => {
  await renderSearch();
  await enterQuery('milk');
  await press('Exposure', 'radio');
  expect(listTimes()).toEqual(['08:00']);
});

test('a filter without results can be dropped', async () => {
  await renderSearch();
  await press('Medication', 'radio');
  await enterQuery('porridge');
  await press('Search all entries');
  expect(listTimes()).toEqual(['09:00']);
});

test('a result opens its day', async () => {
  await renderSearch();
  await enterQuery('visit');
  await press('07:00');
  expect(screen).toHavePathname('/');
  expect(screen.getByRole('heading', { name: '3 Nov' })).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const foods = Array.from({ length: 70 }, (_, index) => createFood(addDays(TODAY, -index), '08:00', 'Muesli'));
  await renderSearch({ diary: { foods } });
  await enterQuery('muesli');
  fireEvent(screen.getByText('More than 50 results, newest first'), 'endReached');
  await flushUpdates();
  expect(screen.getByText('70 results')).toBeOnTheScreen();
});

test('a pending search shows a skeleton', async () => {
  const { repository } = await renderSearch();
  jest.spyOn(repository, 'search').mockReturnValue(new Promise(() => {}));
  await enterQuery('milk');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const { repository } = await renderSearch();
  jest.spyOn(repository, 'search').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await enterQuery('porridge');
  await press('Retry');
  expect(listTimes()).toEqual(['09:00']);
});
