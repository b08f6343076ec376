import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { ko } from './locales/ko';

export type Language = 'ko' | 'en';
export type LanguagePreference = Language | 'system';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ko };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { ko: { translation: ko }, en: { translation: en } },
  lng: 'ko',
  fallbackLng: 'ko',
  initAsync: false,
  // React escapes text. Members' own text must not be read as a `$t()` or `{{}}` reference.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function resolveLanguage(
  preference: LanguagePreference,
  systemLanguageCode: string | null,
): Language {
  if (preference !== 'system') return preference;
  return systemLanguageCode === 'ko' || systemLanguageCode === null ? 'ko' : 'en';
}
