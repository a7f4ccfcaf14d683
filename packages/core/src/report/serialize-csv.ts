import { unparse } from 'papaparse';

export type CsvCell = string | number | undefined;

export interface CsvFormat {
  usesDecimalComma: boolean;
}

/** Starts a CSV file. Without it, Excel decodes the file in the system's legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would evaluate as a formula, or convert to a date as it does the doses "1/2" and "1-1-1".
 * Papa Parse prefixes it with an apostrophe.
 */
const CONVERTED_TEXT_PATTERN = /^\s*[=+\-@]|^[\t\r]|^\d{1,2}([-/.]\d+){1,2}$/;

/** Returns terminated lines. Where the decimal separator is a comma, spreadsheets expect semicolons between fields. */
export function serializeCsvRows(rows: CsvCell[][], { usesDecimalComma }: CsvFormat): string {
  const localizeCell = (cell: CsvCell): CsvCell =>
    usesDecimalComma && typeof cell === 'number' ? String(cell).replace('.', ',') : cell;
  const csv = unparse(
    rows.map((row) => row.map(localizeCell)),
    { delimiter: usesDecimalComma ? ';' : ',', escapeFormulae: CONVERTED_TEXT_PATTERN },
  );
  return `${csv}\r\n`;
}
