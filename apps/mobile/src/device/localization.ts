import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceLocale {
  /** ISO 639 codes, in the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  decimalSeparator: string | null;
  uses24HourClock: boolean | null;
}

export interface Localization {
  getLocale(): DeviceLocale;
}

export const expoLocalization: Localization = {
  getLocale() {
    const locales = getLocales();
    return {
      languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
      regionCode: locales[0].regionCode,
      decimalSeparator: locales[0].decimalSeparator,
      uses24HourClock: getCalendars()[0].uses24hourClock,
    };
  },
};
