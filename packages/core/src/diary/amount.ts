import { LIMITS } from './limits';

export type DecimalError = 'notANumber' | 'ambiguous';
export type AmountError = DecimalError | 'notPositive' | 'tooLarge';
export type ParsedNumber<Error> = { value: number } | { error: Error };

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** `1.000` and `1,000` are one or one thousand, depending on the locale. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a number with a point or a comma as its decimal separator, in any language. */
export function parseDecimal(text: string): ParsedNumber<DecimalError> {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return { error: 'notANumber' };
  if (AMBIGUOUS_PATTERN.test(trimmedText)) return { error: 'ambiguous' };
  return { value: Number(trimmedText.replace(',', '.')) };
}

export function parseAmount(text: string): ParsedNumber<AmountError> {
  const parsed = parseDecimal(text);
  if ('error' in parsed) return parsed;
  if (parsed.value <= 0) return { error: 'notPositive' };
  return parsed.value > LIMITS.amount ? { error: 'tooLarge' } : parsed;
}
