import { screen } from '@testing-library/react-native';
import {
  createDailyDiary,
  createDays,
  createDiary,
  DIARIES,
  HIGH_RATINGS,
  LOW_RATINGS,
} from './fixtures/analysis-diaries';
import { createCustomAllergen } from './records';
import { press, renderApp } from './render-app';

const openFinding = (diary, allergenId = 'egg') =>
  renderApp({ diary, url: `/finding?allergenId=${allergenId}&fieldId=itching` });
const getHeading = (name) => screen.getByRole('heading', { name });

test.each(['Simple', 'Detailed', 'Scientific'])('opens from %s', async (level) => {
  await renderApp({ diary: DIARIES.strong, url: '/analysis' });
  await press(level, 'radio');
  await press(/Egg/);
  expect(getHeading('Egg and Itching')).toBeOnTheScreen();
});

test('opens for an allergen id with reserved URL characters', async () => {
  const allergen = { ...createCustomAllergen('Kefir'), id: 'a/b?c=%20&d#e' };
  const diary = createDiary(createDays(HIGH_RATINGS, { allergenIds: [allergen.id] }), createDays(LOW_RATINGS));
  await renderApp({ diary: { ...diary, customAllergens: [allergen] }, url: '/analysis' });
  await press(/Kefir/);
  expect(getHeading('Kefir and Itching')).toBeOnTheScreen();
});

test('an unknown pair leads back to the analysis', async () => {
  await openFinding(DIARIES.strong, 'deleted');
  await press('Open the analysis');
  expect(screen).toHavePathname('/analysis');
});

describe('the explanation', () => {
  test.each([
    ['strong', 'egg', 'Why this is a consistent pattern', 'No other logged allergen explains it'],
    ['tentative', 'egg', 'Why this is not yet certain', 'This could be chance.'],
    ['tentative', 'egg', 'Why this is not yet certain', /Talk to a doctor before you change your diet/],
    ['confounded', 'wheat', 'Why this is not yet certain', /mostly came together with Egg/],
    ['lower', 'egg', 'What a lower rating means', /doesn’t mean that it helps or is safe/],
    ['noLink', 'egg', 'Why this isn’t listed as a link', /doesn’t make a food or anything else safe/],
    ['threeExposed', 'egg', 'Why there is no result yet', /Entries after exposure · 3 of 5/],
  ])('gives the reason in the %s diary', async (diaryName, allergenId, title, reason) => {
    await openFinding(DIARIES[diaryName], allergenId);
    expect(getHeading(title)).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test.each(['egg', 'wheat'])('does not rule out the other of two inseparable allergens for %s', async (allergenId) => {
    await openFinding(DIARIES.inseparable, allergenId);
    expect(screen.getByText(/can’t tell (Egg and Wheat|Wheat and Egg) apart/)).toBeOnTheScreen();
    expect(screen.queryByText('No other logged allergen explains it')).toBeNull();
  });
});

describe('the charts', () => {
  test('give the change in each of the four windows', async () => {
    await openFinding(DIARIES.strong);
    const description = /^Typical 0–6 h: \+5\.0\. 0–6 h: \+5\.0\. 6–24 h: insufficient\. 24–72 h: −4\.5$/;
    expect(screen.getByRole('img', { name: description })).toBeOnTheScreen();
  });

  test('give the mean by dose', async () => {
    const withEgg = (rating, intensity) => createDays(Array(5).fill(rating), { allergenIds: ['egg'], intensity });
    await openFinding(createDiary(withEgg(5, 1), withEgg(8, 3), createDays(LOW_RATINGS)));
    expect(screen.getByRole('img', { name: /^None: .* 2\.0 .*Less: .* 5\.0 .*More: .* 8\.0 / })).toBeOnTheScreen();
  });

  test('describe the symptom over time', async () => {
    await openFinding(DIARIES.strong);
    expect(screen.getByRole('img', { name: /from 1\.0 to 8\.0\. Days with exposure: 10 of 39/ })).toBeOnTheScreen();
  });

  test('average a long range over longer periods', async () => {
    await renderApp({ diary: createDailyDiary(300, 'egg'), url: '/analysis' });
    await press('Last 90 days');
    await press('All time', 'radio');
    await press('Detailed', 'radio');
    await press(/Egg/);
    expect(screen.getByText(/^Mean rating per 7 days/)).toBeOnTheScreen();
  });
});

test('a day behind the finding opens in the diary', async () => {
  await renderApp({ diary: DIARIES.strong, url: '/analysis' });
  await press(/Egg/);
  await press(/20 Apr 2027/);
  expect(getHeading('20 Apr')).toBeOnTheScreen();
});
