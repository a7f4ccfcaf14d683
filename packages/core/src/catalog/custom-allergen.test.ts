import { describe, expect, it } from 'vitest';
import { parseReactionHours, validateAllergenName } from './custom-allergen';

describe('validateAllergenName', () => {
  it.each([
    ['  ', 'empty'],
    ['x'.repeat(81), 'tooLong'],
    [' CREME ', 'duplicate'],
  ])('rejects "%s" as %s', (name, expected) => {
    expect(validateAllergenName(name, ['Crème'])).toBe(expected);
  });

  it('counts an emoji as one character', () => {
    expect(validateAllergenName('🌲'.repeat(80), [])).toBeUndefined();
  });
});

describe('parseReactionHours', () => {
  const validTexts = { onsetH: '1', peakH: '2', durationH: '6' };

  it('accepts a comma or a point as the decimal separator', () => {
    expect(parseReactionHours({ onsetH: '0,5', peakH: ' 1.5 ', durationH: '6' })).toEqual({
      hours: { onsetH: 0.5, peakH: 1.5, durationH: 6 },
    });
  });

  it('accepts a peak at the end of the window', () => {
    expect(parseReactionHours({ onsetH: '0.7', peakH: '0.8', durationH: '0.1' })).toHaveProperty('hours');
  });

  it.each([
    ['onsetH', '', 'notANumber'],
    ['onsetH', '-1', 'outOfRange'],
    ['durationH', '721', 'outOfRange'],
    ['durationH', '1.000', 'ambiguous'],
    ['durationH', '0', 'zeroDuration'],
    ['peakH', '0.5', 'peakOutsideWindow'],
    ['peakH', '7.5', 'peakOutsideWindow'],
  ])('rejects %s "%s" as %s', (field, text, expected) => {
    expect(parseReactionHours({ ...validTexts, [field]: text })).toEqual({ errors: { [field]: expected } });
  });
});
