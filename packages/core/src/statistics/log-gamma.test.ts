import { describe, expect, it } from 'vitest';
import { getLogGamma } from './log-gamma';

describe('getLogGamma', () => {
  it.each([
    [0.5, 0.5723649429247],
    [3.7, 1.42807232666539],
    [20, 39.33988418719949],
    [5000.5, 37586.88488728106],
  ])("matches R's lgamma at %d", (x, expected) => {
    expect(getLogGamma(x) / expected).toBeCloseTo(1, 12);
  });
});
