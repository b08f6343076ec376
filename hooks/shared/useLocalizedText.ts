import { useFormatters } from './useFormatters';

/** Returns a function that picks `name` or `nameEn`, say, by language, with Korean as fallback. */
export function useLocalizedText() {
  const { language } = useFormatters();
  return (koreanText: string, englishText: string | null | undefined): string =>
    language === 'en' && englishText ? englishText : koreanText;
}
