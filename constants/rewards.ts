export const STAMPS_PER_COUPON = 12;
