import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { TEST_PIN } from '../scenarios/test-pin';
import { test } from './fixtures';
import { press } from './steps';

const CAT_FINDING = 'Itching was notably higher after exposure to Cat (strong link)';

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await press(page, buttonName);
  return (await download).path();
}

test('a deep link shows nothing until the PIN is entered', async ({ page }) => {
  await page.goto('/analysis?scenario=locked');
  await expect(page.getByText('Enter your PIN')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  for (const digit of TEST_PIN) await press(page, digit);
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('an exported backup restores the diary after Delete all data', async ({ page }) => {
  await page.goto('/settings?scenario=demo');
  await page.getByRole('button', { name: 'Export backup' }).click();
  const backupPath = await downloadFile(page, 'Save or share');
  await press(page, 'Yes, it’s saved');

  await press(page, 'Delete all data');
  await page.getByRole('textbox').fill('DELETE');
  await press(page, 'Delete everything');
  for (const name of ['Continue', 'I understand', 'Skip']) await press(page, name);

  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Restore from a backup');
  await (await fileChooser).setFiles(backupPath);
  await press(page, 'Restore diary');
  await press(page, 'Done');
  await press(page, 'Analysis', 'tab');
  await expect(page.getByText(CAT_FINDING)).toBeVisible();
});

test('the report opens without any request', async ({ page }) => {
  await page.goto('/share?scenario=demo');
  const reportPath = await downloadFile(page, 'Share report');
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.setContent(readFileSync(reportPath, 'utf8'));
  await expect(page.getByText(CAT_FINDING)).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('a ten-year diary can be analysed as a whole', async ({ page }) => {
  await page.goto('/analysis?scenario=ten-years');
  await press(page, 'Last 90 days');
  await press(page, 'All time', 'radio');
  await expect(page.getByRole('button', { name: 'All time' })).toBeVisible();
  await expect(page.getByText(CAT_FINDING)).toBeVisible();
});
