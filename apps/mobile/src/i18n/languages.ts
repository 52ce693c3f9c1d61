import type { i18n } from 'i18next';

export const LANGUAGES = ['en', 'hi', 'kn', 'mr', 'ta', 'te'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own script, so that it is readable whichever language is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  kn: 'ಕನ್ನಡ',
  mr: 'मराठी',
  ta: 'தமிழ்',
  te: 'తెలుగు',
};

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first of `languageCodes` that the app supports. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

export function getLanguage(instance: i18n): Language {
  return selectLanguage([instance.language]);
}
