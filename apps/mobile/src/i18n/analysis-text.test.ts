import { getShownDelay } from './analysis-text';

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
