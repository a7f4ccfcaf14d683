import { defineScreenshots } from './capture';

defineScreenshots('allergens', '/allergens?scenario=long-names', async ({ page, t, press, capture }) => {
  await capture('all');
  await press(t('common.categories.pollen'), 'tab');
  await capture('category');
  await press(t('allergens.list.all'), 'tab');
  await press(t('allergens.list.mine'), 'switch');
  await capture('mine');
  await page.getByRole('textbox').fill('Latex');
  await capture('filtered');
  await page.getByRole('textbox').fill('Nasenschleimhautschwellungsbeschwerdetag');
  await capture('no-results');
});

defineScreenshots('allergens-empty', '/allergens?scenario=empty', async ({ t, press, capture }) => {
  await press(t('allergens.list.mine'), 'switch');
  await capture('mine');
});

defineScreenshots('allergen-birch', '/allergen/birch?scenario=demo', async ({ page, t, press, capture }) => {
  await capture('profile');
  await page.getByText(t('allergens.profile.notice')).scrollIntoViewIfNeeded();
  await capture('profile-end');
  await press(t('allergens.mine.remove'));
  await capture('removed');
  await press(t('allergens.mine.add'));
  await capture('suggestions');
});

defineScreenshots('allergen-gluten', '/allergen/gluten?scenario=demo', async ({ page, t, press, capture }) => {
  await capture('profile');
  await press(t('allergens.mine.add'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('allergens.mine.add') })
    .click();
  await page.getByText(t('allergens.meals.title')).waitFor();
  await capture('link-meals');
});

defineScreenshots(
  'allergen-custom',
  '/allergen/long-name-allergen?scenario=long-names&fault=write',
  async ({ t, press, capture }) => {
    await capture('profile');
    await press(t('allergens.delete.action'));
    await capture('delete');
    await press(t('common.actions.cancel'));
    await press(t('allergens.form.editTitle'));
    await press(t('common.actions.save'));
    await capture('save-error');
  },
);

defineScreenshots('allergen-form', '/custom-allergen?scenario=empty', async ({ page, t, press, capture }) => {
  await capture('empty');
  await page.getByLabel(t('allergens.profile.peakH')).fill('99');
  await press(t('common.actions.save'));
  await capture('name-error');
  await page.getByRole('textbox').first().fill('Quince');
  await press(t('common.actions.save'));
  await capture('hours-error');
  await page.getByRole('checkbox').last().click();
  await capture('season');
  await press(t('common.actions.close'));
  await capture('discard');
});
