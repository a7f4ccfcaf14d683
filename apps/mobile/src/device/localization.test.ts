import { getCalendars, getLocales } from 'expo-localization';
import { expoLocalization } from './localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageCode: 'it', regionCode: 'CH', decimalSeparator: '.' },
    { languageCode: null, regionCode: null },
    { languageCode: 'de', regionCode: 'DE', decimalSeparator: ',' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);
});

test('lists the languages in order of preference, without those that have no code', () => {
  expect(expoLocalization.getLocale().languageCodes).toEqual(['it', 'de']);
});

test('takes the region and the decimal separator from the first locale', () => {
  expect(expoLocalization.getLocale()).toMatchObject({ regionCode: 'CH', decimalSeparator: '.' });
});

test('keeps an unknown clock format as null', () => {
  expect(expoLocalization.getLocale().uses24HourClock).toBeNull();
});
