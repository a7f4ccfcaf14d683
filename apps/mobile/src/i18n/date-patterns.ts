const BRITISH_PATTERNS = {
  weekday: 'dddd',
  weekdayShort: 'ddd',
  weekdayDayMonth: 'dddd, D MMMM',
  full: 'dddd, D MMMM YYYY',
  day: 'D',
  dayMonth: 'D MMM',
  dayMonthYear: 'D MMM YYYY',
  month: 'MMMM',
  monthShort: 'MMM',
  monthYear: 'MMMM YYYY',
};

export type DateStyle = keyof typeof BRITISH_PATTERNS;

/** Format patterns by moment locale. moment's own long formats have no variant without the year. */
export const DATE_PATTERNS = {
  'en-gb': BRITISH_PATTERNS,
  en: {
    ...BRITISH_PATTERNS,
    weekdayDayMonth: 'dddd, MMMM D',
    full: 'dddd, MMMM D, YYYY',
    dayMonth: 'MMM D',
    dayMonthYear: 'MMM D, YYYY',
  },
  de: {
    ...BRITISH_PATTERNS,
    weekdayShort: 'dd',
    weekdayDayMonth: 'dddd, D. MMMM',
    full: 'dddd, D. MMMM YYYY',
    dayMonth: 'D. MMM',
    dayMonthYear: 'D. MMM YYYY',
  },
  fr: { ...BRITISH_PATTERNS, weekdayDayMonth: 'dddd Do MMMM', full: 'dddd Do MMMM YYYY' },
  es: {
    ...BRITISH_PATTERNS,
    weekdayDayMonth: 'dddd, D [de] MMMM',
    full: 'dddd, D [de] MMMM [de] YYYY',
    monthYear: 'MMMM [de] YYYY',
  },
} satisfies Record<string, Record<DateStyle, string>>;
