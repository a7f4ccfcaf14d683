import { describe, expect, it } from 'vitest';
import { measureDetection } from './measure-detection';

describe('detection on simulated 90-day diaries', () => {
  const scores = measureDetection({ seed: 900_000 }, 30);

  it('reports a trigger in at most 5% of the diaries that have none', () => {
    expect(scores.falseAlarmRate).toBeLessThanOrEqual(0.05);
  });

  it('is right about at least 95% of the robust pairs', () => {
    expect(scores.precision).toBeGreaterThanOrEqual(0.95);
  });

  it('finds at least 95% of the true triggers', () => {
    expect(scores.recall).toBeGreaterThanOrEqual(0.95);
  });
});
