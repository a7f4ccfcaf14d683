import { defineScreenshots } from './capture';

defineScreenshots('share', '/share?scenario=demo', async ({ page, t, press, capture }) => {
  await page.getByRole('switch').waitFor();
  await capture('report');

  await press(t('report.screen.notes'), 'switch');
  await press(t('report.screen.formats.csv.title'), 'radio');
  await capture('csv');

  // The preview shares a file through an object URL.
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Injected share failure');
    };
  });
  await press(t('report.screen.formats.csv.action'));
  await page.getByText(t('report.screen.failed')).waitFor();
  await capture('failed');

  // Delaying the zero-delay timers between the task's steps keeps the progress on screen.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) => startTimer(callback, delayMs || 400);
  });
  await press(t('report.screen.formats.csv.action'));
  await capture('progress');
});

defineScreenshots('share-empty', '/share?scenario=empty', async ({ page, t, capture }) => {
  await page.getByText(t('report.screen.emptyDiary.title')).waitFor();
  await capture('diary');
});

defineScreenshots('share-loading', '/share?scenario=demo&fault=loading', ({ capture }) => capture('skeleton'));

defineScreenshots('share-read', '/share?scenario=demo&fault=read', async ({ page, t, capture }) => {
  await page.getByRole('heading', { name: t('common.errors.readTitle') }).waitFor();
  await capture('error');
});
