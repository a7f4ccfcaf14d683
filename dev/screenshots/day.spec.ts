import { expect } from '@playwright/test';
import { defineScreenshots } from './capture';

/** The chip after No symptoms. It is the last part of the screen to load. */
const getFirstSuggestion = (page, t) => page.getByRole('button', { name: t('day.logAgain.chip', { name: '' }) }).nth(1);

const pressRowMenu = (page, t) =>
  page
    .getByRole('button', { name: t('day.menu.open').split('{{')[0] })
    .first()
    .click();

defineScreenshots('day', '/?scenario=demo', async ({ page, t, press, capture }) => {
  await getFirstSuggestion(page, t).waitFor();
  await capture('filled');
  await press(t('day.add.button'));
  await capture('add-sheet');
  await press(t('common.actions.close'));
  await press(t('day.calendar.title'));
  await capture('calendar');
  await press(t('common.calendar.chooseMonth', { month: '' }));
  await capture('calendar-months');
  await press(t('common.actions.close'));
  await press(t('day.logAgain.noSymptoms'));
  await capture('logged');
  await press(t('common.actions.undo'));
  await press(t('day.previousDay'));
  await press(t('day.previousDay'));
  await capture('past');
  await pressRowMenu(page, t);
  await capture('row-menu');
  await press(t('common.actions.delete'));
  await capture('deleted');
});

defineScreenshots('day-long-names', '/?scenario=long-names', async ({ page, t, press, capture }) => {
  await getFirstSuggestion(page, t).waitFor();
  await capture('top');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
  await capture('bottom');
  await getFirstSuggestion(page, t).click();
  await capture('logged');
  const addButton = await page.getByRole('button', { name: t('day.add.button') }).boundingBox();
  const toast = await page.getByRole('status').boundingBox();
  expect(addButton.y + addButton.height, 'bottom edge of the add button').toBeLessThan(toast.y);
  await press(t('day.previousDay'));
  await capture('yesterday');
});

defineScreenshots('day-clock-set-back', '/?scenario=demo', async ({ page, t, capture }) => {
  await getFirstSuggestion(page, t).waitFor();
  await page.clock.setSystemTime(new Date('2027-04-21T06:00:00+02:00'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page
    .getByText(t('day.laterDate', { date: '' }))
    .first()
    .scrollIntoViewIfNeeded();
  await capture('later-records');
});

defineScreenshots('day-empty', '/?scenario=empty', ({ capture }) => capture('today'));

defineScreenshots('day-read', '/?scenario=demo&fault=read', async ({ t, press, capture }) => {
  await capture('error');
  await press(t('day.calendar.title'));
  await capture('calendar-error');
});

defineScreenshots('day-pending', '/?scenario=demo&fault=loading', ({ capture }) => capture('loading'));

defineScreenshots('day-write', '/?scenario=demo&fault=write', async ({ t, press, capture }) => {
  await press(t('day.logAgain.noSymptoms'));
  await capture('error');
});
