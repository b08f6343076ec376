import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { ApiRequestError } from '@/lib/api/errors';

/** Returns the function that words an error for staff, where the usual text addresses the member. */
export function useCounterRefusal(): (error: unknown) => { title: string; message: string } {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    const { code, details } =
      error instanceof ApiRequestError ? error : { code: 'UNEXPECTED_ERROR', details: {} };
    return {
      title: t(`counter.refusal.titles.${code}`, t('counter.refusal.defaultTitle')),
      message: t(`counter.refusal.messages.${code}`, getErrorMessage(error), { replace: details }),
    };
  };
}
