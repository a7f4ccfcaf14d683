import { countCharacters, foldText, LIMITS, parseDecimal, type DecimalError, type ParsedNumber } from '../diary';

export const HOUR_FIELDS = ['onsetH', 'peakH', 'durationH'] as const;
export type HourField = (typeof HOUR_FIELDS)[number];
export type ReactionHours = Record<HourField, number>;

export type AllergenNameError = 'empty' | 'tooLong' | 'duplicate';
type HoursError = DecimalError | 'outOfRange' | 'zeroDuration' | 'peakOutsideWindow';
export type HoursErrors = Partial<Record<HourField, HoursError>>;

/** Absorbs the rounding of `onsetH + durationH`, as in 0.7 + 0.1. */
const TOLERANCE_H = 1e-9;

export function validateAllergenName(name: string, otherNames: string[]): AllergenNameError | undefined {
  if (name.trim() === '') return 'empty';
  if (countCharacters(name.trim()) > LIMITS.customNameLength) return 'tooLong';
  const foldedName = foldText(name);
  return otherNames.some((otherName) => foldText(otherName) === foldedName) ? 'duplicate' : undefined;
}

function parseHours(text: string): ParsedNumber<HoursError> {
  const parsed = parseDecimal(text);
  if ('error' in parsed) return parsed;
  return parsed.value < 0 || parsed.value > LIMITS.profileHours ? { error: 'outOfRange' } : parsed;
}

export function parseReactionHours(
  texts: Record<HourField, string>,
): { hours: ReactionHours } | { errors: HoursErrors } {
  const hours: ReactionHours = { onsetH: 0, peakH: 0, durationH: 0 };
  const errors: HoursErrors = {};
  for (const field of HOUR_FIELDS) {
    const parsed = parseHours(texts[field]);
    if ('error' in parsed) errors[field] = parsed.error;
    else hours[field] = parsed.value;
  }
  if (Object.keys(errors).length > 0) return { errors };

  const { onsetH, peakH, durationH } = hours;
  if (durationH === 0) return { errors: { durationH: 'zeroDuration' } };
  if (peakH < onsetH || peakH > onsetH + durationH + TOLERANCE_H) return { errors: { peakH: 'peakOutsideWindow' } };
  return { hours };
}
