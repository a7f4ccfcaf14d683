import { formatDelay, getShownDelay } from './analysis-text';
import { createI18n } from './translations';

const DELAY = { startHours: 24, endHours: 72 };

const createFinding = (cohensD) => ({
  section: 'uncertain',
  delay: DELAY,
  pair: { windowComparisons: [{ window: DELAY, effect: { cohensD } }] },
});

test('a window with higher ratings is shown as the delay', () => {
  expect(getShownDelay(createFinding(0.9))).toBe(DELAY);
});

test('a window with lower ratings is not the delay of a link with higher ratings', () => {
  expect(getShownDelay(createFinding(-0.9))).toBeNull();
});

test('a window that opens in the first hour is given in whole hours', () => {
  expect(formatDelay({ t: createI18n('en').t }, { startHours: 0.5, endHours: 24.5 })).toBe('Clearest within 25 hours');
});
