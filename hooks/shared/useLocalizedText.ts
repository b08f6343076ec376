import { useFormatters } from './useFormatters';

/** Returns the function that picks the current language's text of bilingual data from the API. */
export function useLocalizedText(): (koreanText: string, englishText: string) => string {
  const { language } = useFormatters();
  return (koreanText, englishText) => (language === 'en' ? englishText : koreanText);
}
