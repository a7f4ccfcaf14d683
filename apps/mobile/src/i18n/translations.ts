import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@catkin/core';
import { createInstance, type i18n } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

export const TRANSLATIONS = { en, de, fr, es };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Returns the first of `languageCodes` that the app supports, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'en';
}
