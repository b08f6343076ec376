import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { hasErrorCode } from '@/lib/api/errors';

/** Admin requests with an Idempotency-Key fail with codes whose usual text speaks of a payment. */
export function useAdminErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    if (hasErrorCode(error, 'PAYMENT_UNCONFIRMED', 'REQUEST_IN_PROGRESS'))
      return t('admin.request.unconfirmed');
    if (hasErrorCode(error, 'PREVIOUS_REQUEST_SUCCEEDED')) return t('admin.request.alreadyDone');
    return getErrorMessage(error);
  };
}
