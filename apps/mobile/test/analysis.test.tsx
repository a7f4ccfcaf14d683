import { ALLERGENS } from '@catkin/core';
import { screen, within } from '@testing-library/react-native';
import {
  createDailyDiary,
  createDays,
  createDiary,
  DIARIES,
  HIGH_RATINGS,
  LOW_RATINGS,
} from './fixtures/analysis-diaries';
import { createCustomAllergen, createEntry, createExposure, createField, createIntake, YESTERDAY } from './records';
import { press, renderApp } from './render-app';

const MINIMUM_MESSAGE = 'Need at least 5 rated entries in each group';
const STRONG_SENTENCE = 'Itching was notably higher after exposure to Egg (strong link)';

async function openAnalysis(diary, { tab, level, ...options } = {}) {
  await renderApp({ diary, url: '/analysis', ...options });
  if (tab) await press(tab, 'tab');
  if (level) await press(level, 'radio');
}

const getHeading = (name) => screen.getByRole('heading', { name });
const listRowAllergens = () => screen.getAllByText(/^(Egg|Wheat|Peanut)$/).map(({ props }) => props.children);

describe('Simple', () => {
  test('calls ten entries at 7 against ten at 2 a strong link', async () => {
    await openAnalysis(DIARIES.strong);
    expect(screen.getByText(STRONG_SENTENCE)).toBeOnTheScreen();
    expect(getHeading('Consistent patterns')).toBeOnTheScreen();
  });

  test('says that an uncertain link could be chance', async () => {
    await openAnalysis(DIARIES.tentative);
    expect(getHeading('Not yet certain')).toBeOnTheScreen();
    expect(screen.getByText('This could be chance.')).toBeOnTheScreen();
  });

  test('names the allergen that may explain a confounded link', async () => {
    await openAnalysis(DIARIES.confounded);
    const finding = within(screen.getByRole('button', { name: /exposure to Wheat/ }));
    expect(finding.getByText('It mostly came together with Egg, which may explain this.')).toBeOnTheScreen();
  });

  test('lists consistent patterns before uncertain ones', async () => {
    await openAnalysis(DIARIES.confounded);
    const headings = screen.getAllByRole('heading', { name: /Consistent patterns|Not yet certain/ });
    expect(headings.map(({ props }) => props.children)).toEqual(['Consistent patterns', 'Not yet certain']);
  });

  test('states the delay of a delayed reaction', async () => {
    await openAnalysis(DIARIES.delayed);
    expect(screen.getByText('Clearest 6–24 hours later')).toBeOnTheScreen();
  });

  test('gives inseparable allergens one finding', async () => {
    await openAnalysis(DIARIES.inseparable);
    expect(screen.getByText(/higher after exposure/)).toHaveTextContent(/(Egg or Wheat|Wheat or Egg)/);
  });

  test('does not present lower ratings as protection', async () => {
    await openAnalysis(DIARIES.lower);
    const finding = within(screen.getByRole('button', { name: /notably lower after exposure to Egg/ }));
    expect(finding.getByText(/doesn’t mean that it helps or is safe/)).toBeOnTheScreen();
  });

  test('says that finding nothing does not make a food safe', async () => {
    await openAnalysis(DIARIES.noLink);
    expect(getHeading('No clear link found')).toBeOnTheScreen();
    expect(screen.getByText(/doesn’t make a food or anything else safe/)).toBeOnTheScreen();
  });

  test('shows a name that looks like markup as it was entered', async () => {
    const name = '<b>{{symptom}}</b> $t(common.today)';
    const allergen = createCustomAllergen(name);
    const diary = createDiary(createDays(HIGH_RATINGS, { allergenIds: [allergen.id] }), createDays(LOW_RATINGS));
    await openAnalysis({ ...diary, customAllergens: [allergen] });
    expect(screen.getByText(STRONG_SENTENCE.replace('Egg', () => name))).toBeOnTheScreen();
  });

  test('words a finding in the chosen language', async () => {
    await openAnalysis(DIARIES.strong, { settings: { language: 'de' } });
    expect(screen.getByText(/Werte für Itching lagen nach Kontakt mit .+ deutlich höher/)).toBeOnTheScreen();
  });
});

describe('too little data', () => {
  test('hides a pair with three exposed entries and says why', async () => {
    await openAnalysis(DIARIES.threeExposed);
    expect(screen.queryByText(/was .*higher/)).toBeNull();
    expect(screen.getByText(MINIMUM_MESSAGE)).toBeOnTheScreen();
  });

  test('does not claim to have found no link when nothing was tested', async () => {
    await openAnalysis(DIARIES.threeExposed);
    expect(screen.queryByText('No clear link found')).toBeNull();
  });

  test('shows the progress of a hidden pair beside other findings', async () => {
    await openAnalysis(DIARIES.mixed);
    expect(screen.getByText(MINIMUM_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('3 of 5')).toBeOnTheScreen();
  });

  test('has no message when no pair is hidden', async () => {
    await openAnalysis(DIARIES.strong);
    expect(screen.queryByText(MINIMUM_MESSAGE)).toBeNull();
  });

  test('explains the first week and when it ends', async () => {
    await openAnalysis(createDailyDiary(3, 'egg'));
    expect(screen.getByText(/In your first week/)).toBeOnTheScreen();
    expect(screen.getByText('First week ends: Monday, 26 April')).toBeOnTheScreen();
  });

  test('names an allergen that is logged every day', async () => {
    await openAnalysis(createDailyDiary(30, 'cat'));
    expect(screen.getByText(/hardly any entries without it/)).toBeOnTheScreen();
  });

  test('names a reaction window that falls between the entries', async () => {
    await openAnalysis(createDailyDiary(30, 'egg', '20:00'));
    expect(screen.getByText(/0–6 h after exposure, which falls between your entries/)).toBeOnTheScreen();
  });

  test('names allergens that always come together', async () => {
    await openAnalysis(DIARIES.inseparable);
    expect(screen.getByText(/You always logged (Egg and Wheat|Wheat and Egg) together/)).toBeOnTheScreen();
  });

  test('an empty diary leads back to the diary', async () => {
    await openAnalysis({});
    await press('Open the diary');
    expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });

  test('ratings without any allergen ask for exposures', async () => {
    await openAnalysis(createDiary(createDays(LOW_RATINGS)));
    expect(getHeading('No allergens in this date range')).toBeOnTheScreen();
  });
});

describe('Detailed', () => {
  test('charts the means with and without exposure, and n', async () => {
    await openAnalysis(DIARIES.strong, { level: 'Detailed' });
    const description = 'With: mean rating 7.0 of 10, 10 entries. Without: mean rating 2.0 of 10, 10 entries';
    expect(screen.getByRole('img', { name: description })).toBeOnTheScreen();
  });

  test('names the window of a pattern that its bars do not show', async () => {
    await openAnalysis(DIARIES.delayed, { level: 'Detailed' });
    expect(screen.getByText('Consistent pattern (6–24 h)')).toBeOnTheScreen();
  });

  test('marks a pair with too few entries', async () => {
    await openAnalysis(DIARIES.mixed, { level: 'Detailed' });
    expect(screen.getByRole('button', { name: /Peanut/ })).toHaveTextContent(/Insufficient · 3 of 5/);
  });
});

describe('Scientific', () => {
  test('gives d above 0.8 and p below 0.05 for ten entries at 7 against ten at 2', async () => {
    await openAnalysis(DIARIES.strong, { level: 'Scientific' });
    expect(screen.getByLabelText('d: 6.12')).toBeOnTheScreen();
    expect(screen.getByLabelText('p: <0.001')).toBeOnTheScreen();
  });

  test.each([
    'n exposed: 10',
    'n unexposed: 10',
    'Mean with: 3.4',
    'Mean without: 2.0',
    /^Adjusted OR: \d+\.\d+$/,
    /^95% CI of d: \d\.\d\d to \d\.\d\d$/,
    /^95% CI of OR: [\d.]+ to [\d.]+$/,
    'Best window: 24–72 h',
    /^Corrected p: 0\.\d+$/,
    'Evidence: Could be chance',
  ])('a row has the cell %s', async (label) => {
    await openAnalysis(DIARIES.tentative, { level: 'Scientific' });
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('marks a pair with too few entries', async () => {
    await openAnalysis(DIARIES.threeExposed, { level: 'Scientific' });
    expect(screen.getByText('insufficient')).toBeOnTheScreen();
  });

  test('marks the odds ratio of separated groups as not estimable', async () => {
    await openAnalysis(DIARIES.strong, { level: 'Scientific' });
    expect(screen.getByLabelText('Adjusted OR: not estimable')).toBeOnTheScreen();
  });

  test('does not clear an allergen that a consistent pattern also names', async () => {
    await openAnalysis(DIARIES.milkOrLactose, { level: 'Scientific' });
    expect(screen.getByLabelText('Evidence: Can’t be told apart from Lactose')).toBeOnTheScreen();
  });

  test('warns about multiple testing', async () => {
    await openAnalysis(DIARIES.mixed, { level: 'Scientific' });
    expect(screen.getByText(/^2 pairs were tested\..*by chance alone/)).toBeOnTheScreen();
  });

  test('explains its columns in a sheet', async () => {
    await openAnalysis(DIARIES.strong, { level: 'Scientific' });
    await press('How to read this');
    expect(getHeading('d (Cohen’s d)')).toBeOnTheScreen();
  });

  test('sorts by the pressed column', async () => {
    await openAnalysis(DIARIES.mixed, { level: 'Scientific' });
    await press('Sort by Allergen, Symptom');
    expect(listRowAllergens()).toEqual(['Egg', 'Peanut', 'Wheat']);
  });

  test('a second press reverses the order, with empty cells still last', async () => {
    await openAnalysis(DIARIES.mixed, { level: 'Scientific' });
    await press('Sort by d');
    await press('Sort by d, descending');
    expect(listRowAllergens()).toEqual(['Wheat', 'Egg', 'Peanut']);
  });

  test('mounts only the first rows of 240 pairs', async () => {
    const symptomFields = Array.from({ length: 8 }, (_, index) => createField(`Symptom ${index}`));
    const entries = [createEntry(YESTERDAY, '10:00', Object.fromEntries(symptomFields.map(({ id }) => [id, 2])))];
    const exposures = ALLERGENS.slice(0, 30).map(({ id }) => createExposure(YESTERDAY, '08:00', id));
    await openAnalysis({ symptomFields, entries, exposures }, { level: 'Scientific' });
    expect(screen.getAllByText('insufficient').length).toBeLessThan(30);
  });
});

describe('Medication', () => {
  test('reports lower ratings with a medication under their allergy', async () => {
    await openAnalysis(DIARIES.medicationHelps, { tab: 'Medication' });
    expect(getHeading('After exposure: Egg')).toBeOnTheScreen();
    expect(
      screen.getByText('Itching was notably lower with Cetirizine after exposure to Egg (strong link)'),
    ).toBeOnTheScreen();
  });

  test('explains higher ratings without blaming the medication', async () => {
    await openAnalysis(DIARIES.medicationOnBadDays, { tab: 'Medication' });
    expect(screen.getByText(/you took Cetirizine at times when Itching was higher/)).toBeOnTheScreen();
    expect(screen.getByText(/It doesn’t show what the medication did/)).toBeOnTheScreen();
  });

  test('does not read no difference as no effect', async () => {
    await openAnalysis(DIARIES.medicationUnclear, { tab: 'Medication' });
    expect(screen.getByText(/doesn’t mean that a medication isn’t working/)).toBeOnTheScreen();
  });

  test('shows the progress of a medication that was taken twice', async () => {
    await openAnalysis(DIARIES.medicationTwice, { tab: 'Medication' });
    expect(screen.getByText(MINIMUM_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  });

  test('charts the means with and without the medication', async () => {
    await openAnalysis(DIARIES.medicationHelps, { tab: 'Medication', level: 'Detailed' });
    expect(
      screen.getByRole('img', { name: /^Treated: mean rating 2.0 .* Untreated: mean rating 7.0/ }),
    ).toBeOnTheScreen();
  });

  test('has a negative d in its table when ratings were lower', async () => {
    await openAnalysis(DIARIES.medicationHelps, { tab: 'Medication', level: 'Scientific' });
    expect(screen.getByLabelText('d: −6.12')).toBeOnTheScreen();
  });

  test('charts the mean ratings before and after a dose, even without an allergen', async () => {
    const diary = createDiary(createDays(HIGH_RATINGS, { eveningRating: 3 }));
    const dates = new Set(diary.entries.map(({ timestamp }) => timestamp.slice(0, 10)));
    const intakes = [...dates].map((date) => createIntake(date, '11:00', 'cetirizine'));
    await openAnalysis({ ...diary, intakes }, { tab: 'Medication' });
    expect(
      screen.getByRole('img', { name: 'Before: mean rating 7.0 of 10. After: mean rating 3.0 of 10' }),
    ).toBeOnTheScreen();
  });

  test.each(['Simple', 'Detailed', 'Scientific'])('%s cautions about bad days', async (level) => {
    await openAnalysis(DIARIES.medicationHelps, { tab: 'Medication', level });
    expect(screen.getByText(/^People take medication on bad days/)).toBeOnTheScreen();
  });

  test('says when none was logged', async () => {
    await openAnalysis(DIARIES.strong, { tab: 'Medication' });
    expect(getHeading('No medication in this date range')).toBeOnTheScreen();
  });
});

describe('the controls', () => {
  test('the allergen filter keeps only that allergen', async () => {
    await openAnalysis(DIARIES.mixed, { level: 'Scientific' });
    await press('All allergens');
    await press('Wheat', 'radio');
    expect(screen.getByLabelText(/^n exposed/)).toHaveTextContent('6');
  });

  test('the medication filter keeps only that medication', async () => {
    const diary = DIARIES.medicationHelps;
    const intakes = [...diary.intakes, createIntake(YESTERDAY, '12:00', 'loratadine')];
    await openAnalysis({ ...diary, intakes }, { tab: 'Medication' });
    await press('All medications');
    await press('Loratadine', 'radio');
    expect(screen.queryByText(/Cetirizine/)).toBeNull();
  });

  test('a shorter range leaves out older entries', async () => {
    await openAnalysis(DIARIES.strong, { level: 'Scientific' });
    await press('Last 90 days');
    await press('Last 30 days', 'radio');
    expect(screen.getByLabelText('n exposed: 7')).toBeOnTheScreen();
  });

  test('the share button opens the report', async () => {
    await openAnalysis(DIARIES.strong);
    await press('Share a report');
    expect(screen).toHavePathname('/share');
  });

  test.each(['Simple', 'Detailed', 'Scientific'])('%s shows the disclaimer', async (level) => {
    await openAnalysis(DIARIES.strong, { level });
    expect(screen.getByText('Correlations, not a diagnosis. Not a medical device.')).toBeOnTheScreen();
  });
});
