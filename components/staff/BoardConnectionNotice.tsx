import { useTranslation } from 'react-i18next';

import { ErrorNotice, InlineNotice } from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useBoardOrders } from '@/hooks/staff/useBoardOrders';
import { useIsPushDelayed } from '@/hooks/staff/useIsPushDelayed';

/** Says why the board may be missing orders. */
export default function BoardConnectionNotice() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const isPushDelayed = useIsPushDelayed();
  const { dataUpdatedAt, error, refetch } = useBoardOrders();

  // Before the first load, the list draws the loading, offline and error states.
  if (dataUpdatedAt === 0) return null;
  if (!isOnline) {
    return (
      <InlineNotice
        tone="danger"
        icon="wifi-off"
        title={t('staff.connection.offlineTitle')}
        message={t('staff.connection.offlineMessage', { time: formatTime(dataUpdatedAt) })}
      />
    );
  }
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!isPushDelayed) return null;
  return (
    <InlineNotice
      tone="reward"
      icon="refresh-cw"
      title={t('staff.connection.pollingTitle')}
      message={t('staff.connection.pollingMessage')}
    />
  );
}
