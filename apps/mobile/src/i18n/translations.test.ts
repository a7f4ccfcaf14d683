import { createI18n, selectLanguage, TRANSLATIONS } from './translations';

function listMessages(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => listMessages(child, [...path, key]));
}

const listPlaceholders = (message) => [...new Set(message.match(/{{.*?}}/g))].sort();
const getPlaceholdersByKey = (language) =>
  Object.fromEntries(listMessages(TRANSLATIONS[language]).map(([key, message]) => [key, listPlaceholders(message)]));

test.each(['de', 'fr', 'es'])('%s has the keys and placeholders of English', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

test.each(Object.keys(TRANSLATIONS))('%s has no empty message', (language) => {
  expect(listMessages(TRANSLATIONS[language]).filter(([, message]) => message.trim() === '')).toEqual([]);
});

test.each([
  ['fr', '1,5 portion'],
  ['de', '1,5 Portionen'],
])('%s applies its own plural rule to 1.5', (language, expected) => {
  expect(createI18n(language).t('common.amounts.portion', { count: 1.5, amount: '1,5' })).toBe(expected);
});

test.each(['<b>Rash</b> & "itch"', '$t(common.today)', '{{rating}}', '$& $1'])(
  'the name %s is shown as entered',
  (name) => {
    expect(createI18n('en').t('common.ratings.spoken', { name, rating: 8 })).toBe(`${name}, 8 of 10`);
  },
);

test('an unsupported device language falls back to English', () => {
  expect(selectLanguage(['ja'])).toBe('en');
});
