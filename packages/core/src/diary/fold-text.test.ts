import { expect, test } from 'vitest';
import { foldText } from './fold-text';

test.each([
  ['Crème FRAÎCHE', 'creme fraiche'],
  ['Süßkartoffel', 'susskartoffel'],
  ['ŒUF', 'oeuf'],
  [' lait  d’avoine ', "lait d'avoine"],
])('folds "%s" to "%s"', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
