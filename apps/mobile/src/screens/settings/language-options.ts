import { LANGUAGES, type Language } from '@catkin/core';

/** Each language is named in itself, so that a user can find theirs whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch', fr: 'Français', es: 'Español' };

export const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));
