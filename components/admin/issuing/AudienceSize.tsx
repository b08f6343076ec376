import { useTranslation } from 'react-i18next';

import { ErrorNotice, InlineNotice } from '@/components/shared';
import { useAudienceSize } from '@/hooks/admin/useCouponEvents';
import type { Level } from '@/lib/api/admin';

/** How many members an event for `level`, or for all, would reach. */
export default function AudienceSize({ level }: { level?: Level }) {
  const { t } = useTranslation();
  const { data: count, error, refetch } = useAudienceSize(level);
  if (count === undefined && error) return <ErrorNotice error={error} onRetry={refetch} />;
  return (
    <InlineNotice
      icon="users"
      message={
        count === undefined ? t('admin.events.counting') : t('admin.events.audienceSize', { count })
      }
    />
  );
}
