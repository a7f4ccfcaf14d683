import { createFormatter } from './formatter';

const createFor = (language, regionCode) =>
  createFormatter(language, { languageCodes: [], regionCode, uses24HourClock: null });

describe.each([
  { language: 'en', region: 'GB', date: 'Thursday, 22 April', time: '20:10', weekStart: '2027-04-19', number: '1.5' },
  { language: 'en', region: 'US', date: 'Thursday, April 22', time: '8:10 PM', weekStart: '2027-04-18', number: '1.5' },
  {
    language: 'de',
    region: 'DE',
    date: 'Donnerstag, 22. April',
    time: '20:10',
    weekStart: '2027-04-19',
    number: '1,5',
  },
  { language: 'fr', region: 'FR', date: 'Jeudi 22 avril', time: '20:10', weekStart: '2027-04-19', number: '1,5' },
  { language: 'es', region: 'ES', date: 'Jueves, 22 de abril', time: '20:10', weekStart: '2027-04-19', number: '1,5' },
])('$language in $region', ({ language, region, ...expected }) => {
  const formatter = createFor(language, region);

  test('formats a date', () => expect(formatter.formatDate('2027-04-22', 'weekdayDayMonth')).toBe(expected.date));
  test('formats a time', () => expect(formatter.formatTime('20:10')).toBe(expected.time));
  test('finds the start of the week', () => expect(formatter.getWeekStart('2027-04-22')).toBe(expected.weekStart));
  test('formats a decimal', () => expect(formatter.formatNumber(1.5)).toBe(expected.number));
});

test('a negative value that rounds to zero has no sign', () => {
  expect(createFor('en', 'GB').formatNumber(-0.001, 2)).toBe('0.00');
});
