import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Coupon } from '@/lib/api/coupons';

/** What the coupon can pay for. A free drink's `value` is its cap, where 0 is no cap. */
export function useCouponTerms({ kind, value }: Coupon): string {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  if (kind === 'amount_off') return t('coupons.terms.anyItem');
  return value > 0
    ? t('coupons.terms.cappedDrink', { amount: formatWon(value) })
    : t('coupons.terms.anyDrink');
}
