import { describe, expect, it } from 'vitest';
import { NOISE_MODEL, SERIES } from './fixtures/samples';
import { createWhiteningFilter, multiplyByPrecision, selectWhiteningFilter, whitenColumn } from './whitening-filter';

// The expected values come from the dense correlation matrix, in R.
describe('whitening filter', () => {
  const filter = createWhiteningFilter(SERIES, NOISE_MODEL);

  it('has the log determinant of the correlation matrix', () => {
    expect(filter.logDeterminant).toBeCloseTo(-2.5828008743386, 10);
  });

  it('multiplies by the inverse of the correlation matrix', () => {
    const expected = [-0.969148768364903, 0.182215445747401, 5.641680075370075].map((value) =>
      expect.closeTo(value, 10),
    );
    expect(Array.from(multiplyByPrecision(filter, SERIES.values).slice(0, 3))).toEqual(expected);
  });

  it('treats an unobserved row as absent', () => {
    const isKept = (_, row) => row !== 4;
    const masked = { ...SERIES, isObserved: SERIES.isObserved.map(isKept) };
    const shortened = { ...SERIES, times: SERIES.times.filter(isKept) };
    expect(whitenColumn(createWhiteningFilter(masked, NOISE_MODEL), SERIES.values.slice())).toBeCloseTo(
      whitenColumn(createWhiteningFilter(shortened, NOISE_MODEL), SERIES.values.filter(isKept)),
      10,
    );
  });

  describe('selection', () => {
    const whiteNoiseFilter = createWhiteningFilter(SERIES, { ...NOISE_MODEL, correlatedShare: 0 });

    it('picks correlated noise for residuals that come in runs', () => {
      const residuals = SERIES.values.map((_, row) => (row < 6 ? 1 : -1));
      expect(selectWhiteningFilter([whiteNoiseFilter, filter], residuals)).toBe(filter);
    });

    it('picks white noise for residuals that alternate', () => {
      const residuals = SERIES.values.map((_, row) => (-1) ** row);
      expect(selectWhiteningFilter([filter, whiteNoiseFilter], residuals)).toBe(whiteNoiseFilter);
    });
  });
});
