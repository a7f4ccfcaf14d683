import { LOCAL_DATE_FORMAT, type DateRange, type Language, type LocalDate, type LocalTime } from '@catkin/core';
import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/fr';
import type { DeviceLocale } from '../device/localization';
import { DATE_PATTERNS, type DateStyle } from './date-patterns';

// Importing a moment locale also activates it globally.
moment.locale('en');

export interface Formatter {
  language: Language;
  uses24HourClock: boolean;
  formatDate(date: LocalDate, style: DateStyle): string;
  formatDateRange(range: DateRange): string;
  formatTime(time: LocalTime): string;
  /** Without `fractionDigits`, shows up to three decimals. Never groups thousands, so that the text can be typed back. */
  formatNumber(value: number, fractionDigits?: number): string;
  getWeekStart(date: LocalDate): LocalDate;
}

export function createFormatter(language: Language, deviceLocale: DeviceLocale): Formatter {
  const momentLocale = language === 'en' && deviceLocale.regionCode !== 'US' ? 'en-gb' : language;
  const uses24HourClock = language !== 'en' || (deviceLocale.uses24HourClock ?? momentLocale === 'en-gb');
  const decimalSeparator = language === 'en' ? '.' : ',';
  const parseDate = (date: LocalDate): moment.Moment => moment.utc(date).locale(momentLocale);
  const formatDate = (date: LocalDate, style: DateStyle): string => {
    const text = parseDate(date).format(DATE_PATTERNS[momentLocale][style]);
    return text.charAt(0).toUpperCase() + text.slice(1);
  };

  return {
    language,
    uses24HourClock,
    formatDate,
    formatDateRange({ startDate, endDate }) {
      const isSameYear = parseDate(startDate).isSame(parseDate(endDate), 'year');
      return `${formatDate(startDate, isSameYear ? 'dayMonth' : 'dayMonthYear')} – ${formatDate(endDate, 'dayMonthYear')}`;
    },
    formatTime: (time) => (uses24HourClock ? time : moment.utc(time, 'HH:mm').format('h:mm A')),
    formatNumber(value, fractionDigits) {
      const roundedValue = Number(value.toFixed(fractionDigits ?? 3));
      const text = fractionDigits === undefined ? String(roundedValue) : roundedValue.toFixed(fractionDigits);
      return text.replace('.', decimalSeparator).replace('-', '−');
    },
    getWeekStart: (date) => parseDate(date).startOf('week').format(LOCAL_DATE_FORMAT),
  };
}
