import { describe, expect, it } from 'vitest';
import { correctPValues } from './benjamini-hochberg';

describe('correctPValues', () => {
  it("matches R's p.adjust, in input order", () => {
    const expected = [0.16 / 3, 0.004, 0.16 / 3, 0.5].map((pValue) => expect.closeTo(pValue, 12));
    expect(correctPValues([0.04, 0.001, 0.03, 0.5])).toEqual(expected);
  });
});
