import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { isConnectionError } from '@/lib/api/errors';

import EmptyStateView from './EmptyStateView';
import OfflineStateView from './OfflineStateView';

interface ErrorStateViewProps {
  error: unknown;
  onRetry: () => unknown;
  offlineMessage?: string;
}

/** A failed load. A connection error gets the offline state. */
export default function ErrorStateView({ error, onRetry, offlineMessage }: ErrorStateViewProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (isConnectionError(error))
    return <OfflineStateView message={offlineMessage} onRetry={onRetry} />;
  return (
    <EmptyStateView
      artwork="emptyCart"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
