import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/shared/useFormatters';

/** "Balance", or for a cached one "Balance as of" the time that it was loaded. */
export function useBalanceLabel(updatedAt: number, isStale: boolean): string {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  return isStale ? t('home.balanceAsOf', { time: formatRecentTime(updatedAt) }) : t('home.balance');
}
