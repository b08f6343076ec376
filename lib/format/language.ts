export type FormatLanguage = 'ko' | 'en';

export const LOCALES = { ko: 'ko-KR', en: 'en-US' } as const;

/** A server record with a Korean text, such as `name`, and its English twin, `nameEn`. */
export type BilingualRecord<Field extends string> = Record<
  NoInfer<Field> | `${NoInfer<Field>}En`,
  string
>;

/** Falls back to the Korean text where the English one is empty. */
export function getLocalizedText<Field extends string>(
  record: BilingualRecord<Field>,
  field: Field,
  language: FormatLanguage,
): string {
  return (language === 'en' && record[`${field}En`]) || record[field];
}
