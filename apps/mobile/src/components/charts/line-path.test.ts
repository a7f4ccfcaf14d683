import { createLinePath } from './line-path';

const START = { x: 0, y: 1 };
const END = { x: 9, y: 2 };

test('a line bridges a short gap', () => {
  expect(createLinePath([START, null, null, END])).toBe('M0.0 1.0h0.1L9.0 2.0');
});

test('a long gap breaks the line', () => {
  expect(createLinePath([START, null, null, null, END])).toBe('M0.0 1.0h0.1M9.0 2.0h0.1');
});
