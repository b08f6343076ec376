import { fireEvent, screen } from '@testing-library/react-native';

import type { Coupon } from '@/lib/api/coupons';
import { buildCoupon } from '@/testing/fixtures/orders';
import { advanceTime, renderApp } from '@/testing/renderApp';

const BARCODE = { name: '쿠폰 바코드' };
const USED_COUPON = buildCoupon({ id: 'coupon-2', name: '첫 만남 쿠폰', status: 'used' });

function renderCoupons(activeCoupons: Coupon[], couponId?: string) {
  return renderApp({
    routes: [{ name: 'MemberTabs' }, { name: 'Coupons', params: { couponId } }],
    responses: {
      'GET /coupons': ({ query }) => ({
        items: query?.tab === 'active' ? activeCoupons : [USED_COUPON],
        nextCursor: null,
      }),
    },
  });
}

test('with no coupon, it says how to earn one', async () => {
  await renderCoupons([]);
  expect(await screen.findByText('쓸 수 있는 쿠폰이 없어요')).toBeOnTheScreen();
});

test('a coupon counts down its days', async () => {
  await renderCoupons([
    buildCoupon({ expiresAt: new Date(Date.now() + 2 * 86_400_000).toISOString() }),
  ]);
  expect(await screen.findByText('D-2')).toBeOnTheScreen();
});

test('pressing a coupon shows its barcode', async () => {
  await renderCoupons([buildCoupon()]);
  fireEvent.press(await screen.findByText('바코드 보기'));
  expect(await screen.findByRole('img', BARCODE)).toBeOnTheScreen();
});

test('a used coupon offers no barcode', async () => {
  await renderCoupons([buildCoupon()]);
  fireEvent.press(await screen.findByRole('tab', { name: '사용 완료 · 만료' }));
  await screen.findByText('첫 만남 쿠폰');
  expect(screen.queryByText('바코드 보기')).toBeNull();
});

test('the barcode closes when a store redeems the coupon', async () => {
  const { api, device } = await renderCoupons([buildCoupon()], 'coupon-1');
  await screen.findByRole('img', BARCODE);
  api.setResponses({ 'GET /coupons': { items: [], nextCursor: null } });
  await device.emitChange({ topic: 'coupon' });
  await screen.findByText('쓸 수 있는 쿠폰이 없어요');
  await advanceTime(500);
  expect(screen.queryByRole('img', BARCODE)).toBeNull();
});

test('"Use in order" saves the coupon in the cart and starts an order', async () => {
  const { device } = await renderCoupons([buildCoupon()], 'coupon-1');
  fireEvent.press(await screen.findByRole('button', { name: '주문에 사용하기' }));
  expect(await screen.findByRole('tab', { name: '주문', selected: true })).toBeOnTheScreen();
  expect(await device.storage.getItem('user.user-1.cart')).toContain('"couponId":"coupon-1"');
});
