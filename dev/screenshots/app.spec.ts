import { defineScreenshots } from './capture';

defineScreenshots('storage', '/?scenario=storage-error', ({ capture }) => capture('error'));

defineScreenshots('route', '/unknown?scenario=empty', ({ capture }) => capture('not-found'));

defineScreenshots('crash', '/log/food?scenario=empty&fault=render', async ({ page, t, press, capture }) => {
  await capture('error');
  await press(t('common.errors.goToToday'));
  await page.getByRole('tab', { name: t('common.tabs.today'), selected: true }).waitFor();
});
