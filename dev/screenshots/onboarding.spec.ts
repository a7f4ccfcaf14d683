import { TEST_PIN } from '../scenarios/test-pin';
import { defineScreenshots } from './capture';
import { enterPin } from './enter-pin';

defineScreenshots('onboarding', '/', async ({ page, t, press, capture }) => {
  await capture('1-welcome');
  await press(t('common.actions.continue'));
  await capture('2-disclaimer');
  await press(t('onboarding.disclaimer.accept'));
  await capture('3-pin');

  await press(t('lock.actions.create'));
  await enterPin(page, TEST_PIN);
  await capture('4-pin-choose');
  await press(t('common.actions.continue'));
  await enterPin(page, TEST_PIN);
  await page.getByRole('switch').waitFor();
  await capture('5-pin-on');

  await press(t('common.actions.continue'));
  await capture('6-symptoms');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('textbox').fill('Tingling lips and tongue after raw apples and pears');
  await capture('7-symptoms-error');
});
