import { expect } from '@playwright/test';
import { test } from './fixtures';
import { completeOnboarding, logRecord, press, rateSymptoms } from './steps';

const NOW = new Date('2027-04-22T21:40:00+02:00');

/** Newest day first. The run-in week lies between these days and the diary's first record. */
const DAYS = [
  { isExposed: true, rating: 7 },
  { isExposed: false, rating: 2 },
  { isExposed: false, rating: 1 },
  { isExposed: true, rating: 8 },
  { isExposed: true, rating: 6 },
  { isExposed: false, rating: 3 },
  { isExposed: true, rating: 7 },
  { isExposed: false, rating: 2 },
  { isExposed: false, rating: 2 },
  { isExposed: true, rating: 7 },
];

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(NOW);
  await page.goto('/');
  await completeOnboarding(page, 'Rash');
});

test('one record of each type survives a reload', async ({ page }) => {
  await logRecord(page, 'Symptom entry', '08:00', () => rateSymptoms(page, [8]));
  await logRecord(page, 'Food', '12:30', () => page.getByLabel('What did you eat or drink?').fill('Cheese sandwich'));
  await logRecord(page, 'Exposure', '15:00', async () => {
    await page.getByLabel('Search allergens').fill('birch');
    await page.getByRole('button', { name: 'Birch pollen' }).click();
  });
  await logRecord(page, 'Medication', '18:30', () => page.getByLabel('Brand or ingredient').fill('Zyrtec'));

  await page.reload();

  for (const text of ['Rash 8', 'Cheese sandwich', 'Birch pollen', 'Cetirizine']) {
    await expect(page.getByRole('button', { name: /\d\d:\d\d/ }).filter({ hasText: text })).toBeVisible();
  }
});

test('records logged through the forms give a finding after a reload', async ({ page }) => {
  const logMeal = (product) =>
    logRecord(page, 'Food', '12:00', () => page.getByLabel('What did you eat or drink?').fill(product));
  for (const { isExposed, rating } of DAYS) {
    if (isExposed) await logMeal('Peanuts');
    await logRecord(page, 'Symptom entry', '14:00', () => rateSymptoms(page, [rating]));
    await press(page, 'Previous day');
  }
  for (let dayCount = 0; dayCount < 7; dayCount++) await press(page, 'Previous day');
  await logMeal('Water');

  await page.reload();
  await press(page, 'Analysis', 'tab');

  await expect(page.getByText('Rash was notably higher after exposure to Peanut (strong link)')).toBeVisible();
  await press(page, 'Detailed', 'radio');
  await expect(page.getByLabel(/With: mean rating 7\.0 of 10.*Without: mean rating 2\.0 of 10/)).toBeVisible();
  await press(page, 'Scientific', 'radio');
  // d = (7 - 2) / sqrt(0.5)
  await expect(page.getByText('7.07', { exact: true })).toBeVisible();
});
