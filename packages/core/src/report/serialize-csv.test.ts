import { parse } from 'papaparse';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../diary';
import { serializeCsvRows } from './serialize-csv';

function parseFirstRow(csv, language) {
  return parse(csv, { delimiter: language === 'en' ? ',' : ';', newline: '\r\n' }).data[0];
}

describe('serializeCsvRows', () => {
  it.each([
    ['en', '2027-04-22,1.5,,0\r\n'],
    ['de', '2027-04-22;1,5;;0\r\n'],
    ['fr', '2027-04-22;1,5;;0\r\n'],
    ['es', '2027-04-22;1,5;;0\r\n'],
  ])('uses the delimiter and decimal separator of %s', (language, expected) => {
    expect(serializeCsvRows([['2027-04-22', 1.5, undefined, 0]], language)).toBe(expected);
  });

  it.each(LANGUAGES)('keeps quotes, delimiters, line breaks and emoji in their cells in %s', (language) => {
    const row = ['"quoted"', 'a,b;c', 'line\nbreak\r\nagain', '🥜 <script>'];

    expect(parseFirstRow(serializeCsvRows([row], language), language)).toEqual(row);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t1', '=1+1\nsecond line'])(
    'marks the formula %j as text',
    (text) => {
      expect(parseFirstRow(serializeCsvRows([[text]], 'en'), 'en')).toEqual([`'${text}`]);
    },
  );

  it.each(['1/2', '1-1-1', '1.5'])('marks the dose %s as text, so that it does not become a date', (dose) => {
    expect(parseFirstRow(serializeCsvRows([[dose]], 'de'), 'de')).toEqual([`'${dose}`]);
  });
});
