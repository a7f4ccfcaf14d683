import { parse } from 'papaparse';
import { describe, expect, it } from 'vitest';
import { serializeCsvRows } from './serialize-csv';

function roundTripRow(row, usesDecimalComma = false) {
  const csv = serializeCsvRows([row], { usesDecimalComma });
  return parse(csv, { delimiter: usesDecimalComma ? ';' : ',', newline: '\r\n' }).data[0];
}

describe('serializeCsvRows', () => {
  it.each([
    [false, '2027-04-22,1.5,,0\r\n'],
    [true, '2027-04-22;1,5;;0\r\n'],
  ])('writes the delimiter and decimal separator for usesDecimalComma %s', (usesDecimalComma, expected) => {
    expect(serializeCsvRows([['2027-04-22', 1.5, undefined, 0]], { usesDecimalComma })).toBe(expected);
  });

  it.each([false, true])(
    'keeps quotes, delimiters, line breaks and emoji for usesDecimalComma %s',
    (usesDecimalComma) => {
      const row = ['"quoted"', 'a,b;c', 'line\nbreak\r\nagain', '🥜 <script>'];

      expect(roundTripRow(row, usesDecimalComma)).toEqual(row);
    },
  );

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t1', '=1+1\nsecond line'])(
    'marks the formula %j as text',
    (text) => {
      expect(roundTripRow([text])).toEqual([`'${text}`]);
    },
  );

  it.each(['1/2', '1-1-1', '1.5'])('marks the dose %s as text, so that it does not become a date', (dose) => {
    expect(roundTripRow([dose], true)).toEqual([`'${dose}`]);
  });
});
