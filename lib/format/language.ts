export type FormatLanguage = 'ko' | 'en';

export const LOCALES = { ko: 'ko-KR', en: 'en-US' } as const;
