import { useTranslation } from 'react-i18next';

import { translateError } from '@/lib/i18n/translateError';

/** Returns the function that gives the member's text for any error. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => translateError(t, error);
}
