import { expect, test } from 'vitest';
import { parseAmount } from './amount';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 1,5 ', 1.5],
  [',5', 0.5],
  ['0.125', 0.125],
  ['1000', 1000],
])('reads "%s" as %d', (text, value) => {
  expect(parseAmount(text)).toEqual({ value });
});

test.each([
  ['1,5,2', 'notANumber'],
  ['', 'notANumber'],
  ['1e3', 'notANumber'],
  ['0', 'notPositive'],
  ['-1', 'notPositive'],
  ['1.000', 'ambiguous'],
  ['1,000', 'ambiguous'],
  ['100001', 'tooLarge'],
])('refuses "%s" as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ error });
});
