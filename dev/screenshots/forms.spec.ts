import { rateSymptoms } from '../e2e/steps';
import { TEST_PIN } from '../scenarios/test-pin';
import { defineScreenshots } from './capture';
import { enterPin } from './enter-pin';

defineScreenshots('symptom-form', '/log/symptoms?scenario=demo', async ({ page, t, press, capture }) => {
  await capture('unrated');
  await press(t('common.actions.save'));
  await capture('invalid');
  await rateSymptoms(page, [8, 5, 2]);
  await page.getByRole('heading', { name: t('forms.symptoms.heading') }).scrollIntoViewIfNeeded();
  await capture('filled');
  await press(t('forms.timestamp.title'));
  await capture('time');
  await page.getByRole('textbox', { name: t('forms.timestamp.time') }).fill('23:30');
  await capture('future-time');
  await press(t('forms.timestamp.date'), 'radio');
  await capture('date');
});

defineScreenshots('symptom-form-first', '/log/symptoms?scenario=empty', ({ capture }) => capture('no-fields'));

defineScreenshots('symptom-form-long', '/?scenario=long-names&fault=write', async ({ page, t, press, capture }) => {
  await press(t('day.add.button'));
  await press(t('day.add.symptomEntry'));
  await rateSymptoms(page, [10, 5, 0]);
  await capture('names');
  await press(t('common.actions.close'));
  await capture('discard');
  await press(t('common.discard.cancel'));
  await press(t('common.actions.save'));
  await capture('write-error');
});

defineScreenshots('exposure-form', '/log/exposure?scenario=long-names', async ({ page, t, press, capture }) => {
  const searchField = page.getByLabel(t('forms.allergenSearch.label'));
  await capture('search');
  await searchField.fill('Zzz');
  await press(t('common.actions.save'));
  await capture('no-results');
  await searchField.clear();
  await press(t('common.categories.pollen'));
  await capture('filled');
  await press(t('forms.exposure.repeat'), 'switch');
  await page.getByLabel(t('forms.note.label'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('repeat');
  await press(t('forms.exposure.dayCount', { dayCount: 7 }));
  await capture('repeat-range');
});

defineScreenshots('food-form', '/log/food?scenario=demo', async ({ page, t, press, capture }) => {
  await capture('empty');
  await page.getByLabel(t('forms.food.product')).fill('Pizza');
  await page.getByLabel(t('forms.food.context'), { exact: true }).selectOption('restaurant');
  await page.getByRole('checkbox').last().click();
  await capture('filled');
  await page.getByLabel(t('forms.food.amount')).fill('1.000');
  await press(t('common.actions.save'));
  await capture('invalid');
  await press(t('forms.food.addAllergen'));
  await capture('add-allergen');
});

defineScreenshots('food-form-record', '/log/food?id=unknown&scenario=demo', ({ capture }) => capture('not-found'));

defineScreenshots('food-form-record-slow', '/log/food?id=unknown&scenario=demo&fault=loading', async ({ capture }) => {
  await capture('loading');
});

defineScreenshots('food-form-record-read', '/log/food?id=unknown&scenario=demo&fault=read', async ({ capture }) => {
  await capture('error');
});

defineScreenshots('medication-form', '/log/medication?scenario=long-names', async ({ page, t, press, capture }) => {
  await capture('recent');
  await page.getByLabel(t('forms.medication.search')).fill('Allegra');
  await press(t('common.actions.save'));
  await capture('ambiguous');
  await press('Allegra');
  await page.getByLabel(t('forms.medication.dose')).fill('20 mg');
  await capture('filled');
});

defineScreenshots('draft', '/?scenario=locked', async ({ page, t, press, capture }) => {
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { configurable: true, value });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);

  await enterPin(page, TEST_PIN);
  await press(t('day.add.button'));
  await press(t('day.add.symptomEntry'));
  await rateSymptoms(page, [8]);
  await setVisibility('hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 120_000);
  await setVisibility('visible');
  await enterPin(page, TEST_PIN);
  await page.getByText(t('forms.draft.continue')).waitFor();
  await capture('reminder');
  await press(t('forms.draft.discard'));
  await capture('discard');
});
