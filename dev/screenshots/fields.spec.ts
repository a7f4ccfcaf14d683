import { defineScreenshots } from './capture';

defineScreenshots('fields-first', '/fields?scenario=empty', async ({ page, t, press, capture }) => {
  await capture('empty');
  await press(t('fields.add'));
  await press(t('common.actions.save'));
  await capture('invalid-name');
  await page.getByRole('textbox').fill('Cough');
  await press(t('common.actions.save'));
  await press('Cough');
  await press(t('common.actions.delete'));
  await capture('delete');
});

defineScreenshots('fields', '/fields?scenario=long-names', async ({ t, press, capture }) => {
  await capture('filled');
  await press('Itchy, watering eyes');
  await capture('menu');
  await press(t('common.actions.delete'));
  await capture('delete-rated');
  await press(t('fields.archive'));
  await capture('archived');
});
