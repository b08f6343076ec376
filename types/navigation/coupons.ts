export type CouponsRoutes = {
  Coupons: { couponId?: string } | undefined;
};
