import { expect } from '@playwright/test';
import { TEST_PIN } from '../scenarios/test-pin';
import { defineScreenshots } from './capture';
import { enterPin } from './enter-pin';

async function enterWrongPin(page) {
  await enterPin(page, '0000');
  await expect(page.getByRole('alert')).toBeVisible();
}

defineScreenshots('lock', '/?scenario=locked', async ({ page, t, press, capture }) => {
  await enterWrongPin(page);
  await capture('wrong-pin');
  for (let index = 0; index < 4; index++) await enterWrongPin(page);
  await capture('lockout');

  await press(t('lock.forgotPin'));
  await capture('forgot-pin');
  await press(t('lock.wipe.action'));
  await capture('wipe');
});

defineScreenshots('lock-biometrics', '/?scenario=locked', async ({ page, t, press, capture }) => {
  await enterPin(page, TEST_PIN);
  await press(t('common.tabs.settings'), 'tab');
  page.once('dialog', (prompt) => prompt.accept());
  await press(t('lock.biometrics.fingerprint'), 'switch');
  await expect(page.getByRole('switch')).toBeChecked();
  await page.goto('/?scenario=locked');
  await enterPin(page, TEST_PIN.slice(0, 2));
  await capture('keypad');
});

defineScreenshots('lock-store', '/?scenario=locked&fault=secure-store', ({ capture }) => capture('unreadable'));

defineScreenshots('lock-switcher', '/?scenario=locked', async ({ page, capture }) => {
  await enterPin(page, TEST_PIN);
  await page.getByRole('tab').first().waitFor();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await capture('cover');
});
