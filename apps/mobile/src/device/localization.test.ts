import { getCalendars, getLocales } from 'expo-localization';
import { expoLocalization } from './localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageCode: 'it', regionCode: 'CH' },
    { languageCode: null, regionCode: null },
    { languageCode: 'de', regionCode: 'DE' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);
});

test('lists the languages in order of preference, without those that have no code', () => {
  expect(expoLocalization.getLocale().languageCodes).toEqual(['it', 'de']);
});

test('takes the region from the first locale', () => {
  expect(expoLocalization.getLocale().regionCode).toBe('CH');
});

test('keeps an unknown clock format as null', () => {
  expect(expoLocalization.getLocale().uses24HourClock).toBeNull();
});
