import { useTranslation } from 'react-i18next';

import type { StorePaymentQuote } from '@/lib/api/counter';

type SaleRewards = Pick<StorePaymentQuote, 'rewardUnitCount' | 'noEarnReason'>;

/** Returns the function that says what a sale earns, or why it earns nothing. */
export function useRewardSummary(): (sale: SaleRewards) => string {
  const { t } = useTranslation();
  return ({ rewardUnitCount, noEarnReason }) =>
    noEarnReason
      ? t(`counter.rewards.${noEarnReason}`)
      : t('counter.rewards.earned', { count: rewardUnitCount });
}
