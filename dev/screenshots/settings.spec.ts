import { TEST_PIN } from '../scenarios/test-pin';
import { defineScreenshots } from './capture';
import { enterPin } from './enter-pin';

defineScreenshots('settings', '/settings?scenario=empty', async ({ t, press, capture }) => {
  await capture('empty');
  await press(t('settings.language'));
  await capture('language');
  await press(t('common.actions.close'));
  await press(t('settings.appearance.title'));
  await capture('appearance');
  await press(t('common.actions.close'));
  await press(t('settings.about.title'));
  await capture('about');
});

defineScreenshots('settings-pin', '/?scenario=locked', async ({ page, t, press, capture }) => {
  await enterPin(page, TEST_PIN);
  await press(t('common.tabs.settings'), 'tab');
  await capture('on');
  await press(t('settings.pin.title'));
  await capture('actions');
  await press(t('lock.actions.change'));
  await capture('current');

  await enterPin(page, TEST_PIN);
  await page.getByText(t('lock.newPin.choose')).waitFor();
  await enterPin(page, '135790');
  await press(t('common.actions.continue'));
  await enterPin(page, '135');
  await capture('repeat');
  await enterPin(page, '000');
  await capture('mismatch');
});

defineScreenshots('settings-wipe', '/settings?scenario=demo&fault=write', async ({ page, t, press, capture }) => {
  await press(t('lock.wipe.action'));
  await page.getByRole('textbox').fill(t('lock.wipe.keyword'));
  await press(t('lock.wipe.confirm'));
  await capture('error');
});
