import { useTranslation } from 'react-i18next';

import * as format from '@/lib/format';
import type { BilingualRecord, DateInput, FormatLanguage } from '@/lib/format';

function createFormatters(language: FormatLanguage) {
  return {
    language,
    getLocalizedText: <Field extends string>(record: BilingualRecord<Field>, field: Field) =>
      format.getLocalizedText(record, field, language),
    formatWon: (amount: number) => format.formatWon(amount, language),
    formatSignedWon: (amount: number) => format.formatSignedWon(amount, language),
    formatShortWon: (amount: number) => format.formatShortWon(amount, language),
    formatDate: (date: DateInput) => format.formatDate(date, language),
    formatFullDate: (date: DateInput) => format.formatFullDate(date, language),
    formatWeekday: (date: DateInput) => format.formatWeekday(date, language),
    formatTime: (date: DateInput) => format.formatTime(date, language),
    formatDateTime: (date: DateInput) => format.formatDateTime(date, language),
    formatRecentTime: (date: DateInput) => format.formatRecentTime(date, language),
    formatRelativeAge: (date: DateInput, now?: DateInput) =>
      format.formatRelativeAge(date, language, now),
  };
}

const FORMATTERS = { ko: createFormatters('ko'), en: createFormatters('en') };

/** The functions of `lib/format` that depend on the language, bound to the current one. */
export function useFormatters() {
  const { i18n } = useTranslation();
  return i18n.language === 'en' ? FORMATTERS.en : FORMATTERS.ko;
}
