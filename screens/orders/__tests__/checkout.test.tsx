import { fireEvent, screen } from '@testing-library/react-native';

import { rejectWith } from '@/testing/fakeApi';
import { buildCard, buildCardList } from '@/testing/fixtures/cards';
import { buildStore, buildStoreState } from '@/testing/fixtures/catalog';
import { buildCoupon, buildOrderSummary, buildQuote } from '@/testing/fixtures/orders';
import { buildUser } from '@/testing/fixtures/users';
import { payForOrder, pressButton, renderCheckout } from '@/testing/renderCheckout';

const DELIVERY_CART = {
  mode: 'delivery',
  address: { address: '왕십리로 83', lat: 37.5462, lng: 127.0453 },
} as const;
const SHORT_QUOTE = buildQuote({ shortfall: 2300, topupAmount: 3000 });

describe('before payment', () => {
  it('shows the distance and the queue of the store', async () => {
    await renderCheckout();

    expect(await screen.findByText('앞에 주문 2건 · 약 8분 뒤 준비')).toBeOnTheScreen();
    expect(screen.getByText(/^\d+m · 서울 성동구 아차산로 100$/)).toBeOnTheScreen();
  });

  it('shows what the order earns', async () => {
    await renderCheckout();

    expect(await screen.findByText('이번 주문으로 무료 음료 쿠폰 1장을 받아요')).toBeOnTheScreen();
  });

  it('shows the empty cart after its last line is removed', async () => {
    await renderCheckout();

    await pressButton('카페 라떼 줄이기');
    await pressButton('카페 라떼 빼기');

    expect(await screen.findByText('잔이 비어 있어요')).toBeOnTheScreen();
  });

  it('requires a connection', async () => {
    await renderCheckout({ isOffline: true });

    expect(await screen.findByText(/담아 둔 메뉴는 그대로 있어요/)).toBeOnTheScreen();
  });

  it('hides the pay button while the connection is lost, and recovers by itself', async () => {
    const { device } = await renderCheckout();
    await screen.findByText('결제하고 주문하기');

    await device.setNetworkConnected(false);
    expect(screen.queryByText('결제하고 주문하기')).toBeNull();

    await device.setNetworkConnected(true);
    expect(await screen.findByText('결제하고 주문하기')).toBeOnTheScreen();
  });

  it('asks for a store when the cart has none', async () => {
    await renderCheckout({ cart: { storeId: null } });

    expect(
      await screen.findByRole('button', { name: '받을 방법과 매장 고르기' }),
    ).toBeOnTheScreen();
  });

  it('keeps the note while the connection is lost', async () => {
    const { device } = await renderCheckout();
    fireEvent.changeText(await screen.findByLabelText('요청 사항'), '빨대는 빼 주세요');

    await device.setNetworkConnected(false);
    await device.setNetworkConnected(true);

    expect(await screen.findByDisplayValue('빨대는 빼 주세요')).toBeOnTheScreen();
  });

  it('keeps the note across a restart', async () => {
    const { restartApp } = await renderCheckout();
    fireEvent.changeText(await screen.findByLabelText('요청 사항'), '빨대는 빼 주세요');

    await restartApp();

    expect(await screen.findByDisplayValue('빨대는 빼 주세요')).toBeOnTheScreen();
  });
});

describe('payment', () => {
  it('pays with the main card and opens the order', async () => {
    const { api } = await renderCheckout({ cart: { note: '얼음 적게' } });

    await payForOrder();

    expect(await screen.findByText('주문을 보냈어요')).toBeOnTheScreen();
    expect(api.getRequests('POST /orders').map(({ body }) => body)).toEqual([
      {
        storeId: 'store-1',
        mode: 'pickup',
        items: [{ menuItemId: 'item-1', options: {}, quantity: 2 }],
        cardId: 'card-1',
        couponId: null,
        note: '얼음 적게',
        expectedTotal: 10_000,
      },
    ]);
  });

  it('empties the cart after the order', async () => {
    const { restartApp } = await renderCheckout();
    await payForOrder();
    await screen.findByText('주문을 보냈어요');

    await restartApp();

    expect(await screen.findByText('잔이 비어 있어요')).toBeOnTheScreen();
  });

  it('applies the suggested coupon with one tap', async () => {
    const offers = {
      couponOffers: [{ coupon: buildCoupon(), discount: 2000 }],
      bestCouponId: 'coupon-1',
    };
    const { api } = await renderCheckout({
      responses: {
        'POST /orders/quote': ({ body }) =>
          buildQuote({ ...offers, ...(body.couponId && { discount: 2000, total: 8000 }) }),
      },
    });

    await pressButton('적용하기');
    await payForOrder();

    expect(api.getRequests('POST /orders')[0]?.body).toMatchObject({
      couponId: 'coupon-1',
      expectedTotal: 8000,
    });
  });

  it("splits the payment at the member's card amount", async () => {
    const { api } = await renderCheckout({
      responses: {
        'POST /orders/quote': ({ body }) => buildQuote({ cardAmount: body.cardAmount ?? 10_000 }),
      },
    });

    fireEvent.press(await screen.findByRole('switch', { name: /나눠서 결제/ }));
    fireEvent.changeText(await screen.findByDisplayValue('10,000'), '4,000');
    await pressButton('확인');
    await payForOrder();

    expect(api.getRequests('POST /orders')[0]?.body).toMatchObject({
      cardId: 'card-1',
      paymentMethodId: 'method-1',
      cardAmount: 4000,
    });
  });

  it('orders a default split with the card amount that it showed', async () => {
    const quote = buildQuote({ shortfall: 2300, cardAmount: 7700, externalAmount: 2300 });
    const { api } = await renderCheckout({ responses: { 'POST /orders/quote': quote } });

    await pressButton('나눠서 결제');
    await payForOrder();

    expect(api.getRequests('POST /orders')[0]?.body.cardAmount).toBe(7700);
  });

  it('pays with a payment method alone when the member has no card', async () => {
    const { api } = await renderCheckout({ responses: { 'GET /cards': buildCardList([]) } });

    await payForOrder();

    const body = api.getRequests('POST /orders')[0]?.body;
    expect([body?.cardId, body?.paymentMethodId]).toEqual([undefined, 'method-1']);
  });

  it('does not offer the card for delivery from a card-excluded store', async () => {
    const storeState = buildStoreState({ store: buildStore({ cardExcluded: true }) });
    const { api } = await renderCheckout({
      cart: DELIVERY_CART,
      responses: { 'GET /stores/{store_id}': storeState },
    });

    await payForOrder();

    expect(api.getRequests('POST /orders')[0]?.body.cardId).toBeUndefined();
  });

  it('tops up the shortfall and then pays by card alone', async () => {
    const { api } = await renderCheckout({
      responses: { 'POST /orders/quote': SHORT_QUOTE, 'POST /cards/{card_id}/topup': buildCard() },
    });

    await pressButton('3,000원 충전');
    api.setResponses({ 'POST /orders/quote': buildQuote() });
    await pressButton('3,000원 충전하기');
    await payForOrder();

    expect(api.getRequests('POST /cards/{card_id}/topup')[0]?.body.amount).toBe(3000);
    expect(api.getRequests('POST /orders')[0]?.body.paymentMethodId).toBeUndefined();
  });

  it('does not top up the same shortfall again while the new quote is loading', async () => {
    const { api } = await renderCheckout({
      responses: { 'POST /orders/quote': SHORT_QUOTE, 'POST /cards/{card_id}/topup': buildCard() },
    });
    await pressButton('3,000원 충전');
    api.setResponses({ 'POST /orders/quote': () => new Promise(() => {}) });
    await pressButton('3,000원 충전하기');

    await pressButton('3,000원 충전');

    expect(await screen.findByRole('button', { name: '3,000원 충전하기' })).toBeDisabled();
  });

  it('confirms a distant pickup store that is new to the member', async () => {
    const { api } = await renderCheckout({
      responses: {
        'GET /stores/{store_id}': buildStoreState({ store: buildStore({ lat: 37.6 }) }),
        'POST /orders/quote': buildQuote({ isNewStore: true }),
      },
    });

    await payForOrder();
    expect(api.getRequests('POST /orders')).toHaveLength(0);

    await pressButton('맞아요, 결제하기');
    expect(await screen.findByText('주문을 보냈어요')).toBeOnTheScreen();
  });

  it('requires a contact number for delivery from a member without a phone', async () => {
    const { api } = await renderCheckout({ cart: DELIVERY_CART, user: buildUser({ phone: null }) });

    await payForOrder();

    expect(await screen.findByText(/휴대폰 번호를 입력해 주세요/)).toBeOnTheScreen();
    expect(api.getRequests('POST /orders')).toHaveLength(0);
  });

  it('shows a contact number that the server refuses under its field', async () => {
    const refusal = rejectWith(422, 'INVALID_INPUT', { fields: { contactPhone: ['Invalid.'] } });
    await renderCheckout({ cart: DELIVERY_CART, responses: { 'POST /orders': refusal } });

    await payForOrder();

    expect(await screen.findByText(/휴대폰 번호를 입력해 주세요/)).toBeOnTheScreen();
  });

  it('repeats a past order with its store, mode and plate', async () => {
    const pastOrder = buildOrderSummary({
      status: 'completed',
      mode: 'drive',
      plate: '152가 3018',
    });
    const { api } = await renderCheckout({
      cart: { storeId: null, lines: [] },
      routes: [{ name: 'MemberTabs' }, { name: 'OrderHistory' }],
      responses: { 'GET /orders': { items: [pastOrder], nextCursor: null } },
    });

    await pressButton('카페 라떼 2잔 다시 주문');
    await payForOrder();

    expect(api.getRequests('POST /orders')[0]?.body).toMatchObject({
      storeId: 'store-1',
      mode: 'drive',
      plate: '152가 3018',
      items: [{ menuItemId: 'item-1', quantity: 2 }],
    });
  });
});
