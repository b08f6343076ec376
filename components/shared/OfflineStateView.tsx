import { useTranslation } from 'react-i18next';

import EmptyStateView from './EmptyStateView';

interface OfflineStateViewProps {
  message?: string;
  onRetry: () => unknown;
}

export default function OfflineStateView({ message, onRetry }: OfflineStateViewProps) {
  const { t } = useTranslation();
  return (
    <EmptyStateView
      artwork="offline"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
