import { screen } from '@testing-library/react-native';

import { type FakeResponses, rejectWith } from '@/testing/fakeApi';
import { buildCard } from '@/testing/fixtures/cards';
import { buildOrder, buildQuote } from '@/testing/fixtures/orders';
import { payForOrder, pressButton, renderCheckout } from '@/testing/renderCheckout';

describe('a refused quote', () => {
  it('offers another store when this one is closed', async () => {
    await renderCheckout({ responses: { 'POST /orders/quote': rejectWith(409, 'STORE_CLOSED') } });

    expect(await screen.findByText('매장 바꾸기')).toBeOnTheScreen();
    expect(screen.queryByText('결제하고 주문하기')).toBeNull();
  });

  it('removes the sold-out lines with one tap', async () => {
    const refusal = rejectWith(409, 'ITEM_SOLD_OUT', { menuItemIds: ['item-1'] });
    await renderCheckout({ responses: { 'POST /orders/quote': refusal } });

    await pressButton('품절 메뉴 빼기');

    expect(await screen.findByText('잔이 비어 있어요')).toBeOnTheScreen();
  });

  it('removes a preselected coupon that can no longer be used', async () => {
    const refuseCoupon = rejectWith(409, 'COUPON_UNAVAILABLE');
    const { api } = await renderCheckout({
      cart: { couponId: 'coupon-1' },
      responses: {
        'POST /orders/quote': ({ body }) => (body.couponId ? refuseCoupon() : buildQuote()),
      },
    });

    await pressButton('쿠폰 빼기');
    await payForOrder();

    expect(api.getRequests('POST /orders')[0]?.body.couponId).toBeNull();
  });
});

describe('a refused order', () => {
  it('is sent at a changed price only after the member agrees to it', async () => {
    const { api } = await renderCheckout({
      responses: { 'POST /orders': rejectWith(409, 'PRICE_CHANGED', { total: 11_000 }) },
    });
    await payForOrder();

    api.setResponses({ 'POST /orders': buildOrder() });
    await pressButton('11,000원 결제하기');

    const totals = api.getRequests('POST /orders').map(({ body }) => body.expectedTotal);
    expect(totals).toEqual([10_000, 11_000]);
  });

  it('leads from a declined charge to the payment methods', async () => {
    await renderCheckout({ responses: { 'POST /orders': rejectWith(409, 'PAYMENT_DECLINED') } });
    await payForOrder();

    await pressButton('결제 수단 바꾸기');

    expect(await screen.findByRole('radio', { name: /내 신용카드/ })).toBeOnTheScreen();
  });

  it('says that a charge made before the refusal is being cancelled', async () => {
    const refusal = rejectWith(409, 'STORE_CLOSED', { isChargeBeingCancelled: true });
    await renderCheckout({ responses: { 'POST /orders': refusal } });

    await payForOrder();

    expect(await screen.findByText(/청구된 금액은 자동으로 취소돼요/)).toBeOnTheScreen();
  });
});

describe('after the app is killed before the answer', () => {
  const COMPLETED_LOOKUP: FakeResponses = {
    'GET /idempotency-keys/{key}': {
      state: 'completed',
      operation: 'placeOrder',
      statusCode: 201,
      body: buildOrder(),
    },
  };

  async function submitAndRestart(responsesAfterRestart: FakeResponses) {
    const { api, restartApp } = await renderCheckout({
      responses: { 'POST /orders': () => new Promise(() => {}) },
    });
    await payForOrder();
    api.setResponses({ 'POST /orders': buildOrder(), ...responsesAfterRestart });
    await restartApp();
    return api;
  }

  it('opens the first order instead of placing a second one', async () => {
    const api = await submitAndRestart(COMPLETED_LOOKUP);

    await payForOrder();
    await pressButton('주문 확인하기');

    expect(await screen.findByText('주문을 보냈어요')).toBeOnTheScreen();
    expect(api.getRequests('POST /orders')).toHaveLength(1);
  });

  it('finds the first order before topping up the balance that it spent', async () => {
    const api = await submitAndRestart({
      ...COMPLETED_LOOKUP,
      'POST /orders/quote': buildQuote({ shortfall: 2300, topupAmount: 3000 }),
      'POST /cards/{card_id}/topup': buildCard(),
    });

    await pressButton('3,000원 충전');
    await pressButton('3,000원 충전하기');

    expect(await screen.findByRole('button', { name: '주문 확인하기' })).toBeOnTheScreen();
    expect(api.getRequests('POST /cards/{card_id}/topup')).toHaveLength(0);
  });

  it('places the order if the first request never reached the server', async () => {
    await submitAndRestart({ 'GET /idempotency-keys/{key}': rejectWith(404, 'NOT_FOUND') });

    await payForOrder();

    expect(await screen.findByText('주문을 보냈어요')).toBeOnTheScreen();
  });
});
