import { defineScreenshots } from './capture';

const enterQuery = (page, text) => page.getByRole('textbox').fill(text);

defineScreenshots('search', '/search?scenario=demo', async ({ page, t, press, capture }) => {
  await capture('initial');
  await enterQuery(page, 'mil');
  await capture('results');
  await press(t('common.recordTypes.intakes'), 'radio');
  await enterQuery(page, 'xyz');
  await capture('no-results');
});

for (const [state, url] of Object.entries({
  'long-names': '/search?scenario=long-names',
  loading: '/search?scenario=demo&fault=loading',
  error: '/search?scenario=demo&fault=read',
})) {
  defineScreenshots(`search-${state}`, url, async ({ page, capture }) => {
    await enterQuery(page, 'e');
    await capture('results');
  });
}
