import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/shared/useFormatters';
import { countDaysUntil } from '@/lib/format';

/** "Balance", or for a cached one "Balance as of" its time, with the date if it is not today's. */
export function useBalanceLabel(updatedAt: number, isStale: boolean): string {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  if (!isStale) return t('home.balance');
  const isToday = countDaysUntil(updatedAt) === 0;
  return t('home.balanceAsOf', {
    time: isToday ? formatTime(updatedAt) : formatDateTime(updatedAt),
  });
}
