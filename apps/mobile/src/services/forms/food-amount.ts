import { LIMITS, parseAmount, type AmountError, type ParsedNumber } from '@catkin/core';
import type { Formatter } from '../../i18n/formatter';
import type { FormError } from './form-errors';
import type { FoodValues } from './form-values';

const MAX_FRACTION_DIGITS = 10;

/** Formats `amount` without the rounding that lists apply. */
export function formatAmountText(amount: number, formatter: Formatter): string {
  let fractionDigits = 0;
  while (fractionDigits < MAX_FRACTION_DIGITS && Number(amount.toFixed(fractionDigits)) !== amount) fractionDigits++;
  return formatter.formatNumber(amount, fractionDigits);
}

/** An untouched stored amount is not parsed again: `1.125` would be refused as ambiguous. */
export function readAmount({ amountText, template }: FoodValues, formatter: Formatter): ParsedNumber<AmountError> {
  const isUntouched = template && amountText === formatAmountText(template.amount, formatter);
  return isUntouched ? { value: template.amount } : parseAmount(amountText);
}

export function validateAmount(values: FoodValues, formatter: Formatter): FormError | undefined {
  const amount = readAmount(values, formatter);
  if ('value' in amount) return undefined;
  if (amount.error !== 'ambiguous') return { code: amount.error, parameters: { limit: LIMITS.amount } };
  const wholeNumber = Number(values.amountText.replace(/[.,]/, ''));
  return { code: 'ambiguous', parameters: { decimal: formatter.formatNumber(wholeNumber / 1000), wholeNumber } };
}
