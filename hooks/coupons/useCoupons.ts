import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import type { CouponTab } from '@/lib/api/coupons';
import { createKeysetOptions } from '@/lib/api/pagination';

/** Active coupons are persisted, so that their barcodes can be shown in a store with no signal. */
export function useCoupons(tab: CouponTab) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['coupons', tab],
    ...createKeysetOptions((cursor) => api.coupons.listCoupons(tab, cursor)),
    meta: { topics: ['coupon'], isPersisted: tab === 'active' },
  });
}
