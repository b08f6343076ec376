import type { HttpClient } from './httpClient';
import type { Schema } from './types';

export type Coupon = Schema<'Coupon'>;
export type CouponTab = 'active' | 'past';

export function createCouponsApi(http: HttpClient) {
  return {
    listCoupons: (tab: CouponTab, cursor?: string) =>
      http.request('GET /coupons', { query: { tab, cursor } }),
  };
}
