import { createFormatter } from './formatter';
import { formatChange, formatOddsRatio, formatPValue } from './statistics-text';
import { createI18n } from './translations';

const createContext = (language) => ({
  t: createI18n(language).t,
  formatter: createFormatter(language, { regionCode: 'GB' }),
});

test.each([
  [1e-30, '<0.001'],
  [0.011, '0.011'],
  [0.0498, '0.049'],
  [0.05, '0.050'],
  [0.364, '0.36'],
  [null, '–'],
])('p = %s is shown as %s', (pValue, expected) => {
  expect(formatPValue(createContext('en'), pValue)).toBe(expected);
});

test('a bound of p uses the decimal comma in German', () => {
  expect(formatPValue(createContext('de'), 1e-5)).toBe('<0,001');
});

test.each([
  [0.004, '<0.01'],
  [0.96, '0.96'],
  [14.24, '14.2'],
  [5000, '>999'],
])('an odds ratio of %s is shown as %s', (value, expected) => {
  const interval = { lower: value / 2, upper: value * 2 };
  expect(formatOddsRatio(createContext('en'), { status: 'estimated', value, interval })).toBe(expected);
});

test('an odds ratio with an unbounded interval is shown as not estimable', () => {
  expect(formatOddsRatio(createContext('en'), { status: 'estimated', value: 3, interval: null })).toBe('not estimable');
});

test.each([
  [1.54, '+1.5'],
  [0.01, '0.0'],
  [-0.01, '0.0'],
  [-0.6, '−0.6'],
])('a change of %s is shown as %s', (change, expected) => {
  expect(formatChange(createContext('en'), change)).toBe(expected);
});
