import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import type { OrderDetail } from '@/lib/api/orders';
import { type FakeResponses, rejectWith } from '@/testing/fakeApi';
import { buildCoupon, buildOrderDetail, buildOrderSummary } from '@/testing/fixtures/orders';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/renderCheckout';

const TIME = '2027-01-08T09:40:00+09:00';
const GET_ORDER = 'GET /orders/{order_id}';

function renderOrder(overrides: Partial<OrderDetail> = {}, responses: FakeResponses = {}) {
  return renderApp({
    routes: [{ name: 'OrderStatus', params: { orderId: 'order-1' } }],
    responses: { [GET_ORDER]: buildOrderDetail(overrides), ...responses },
  });
}

describe('order status', () => {
  it('shows the pickup number', async () => {
    await renderOrder();

    expect(await screen.findByText('127')).toBeOnTheScreen();
  });

  it('shows the position in the queue and the wait', async () => {
    await renderOrder({ queue: { ordersAheadCount: 2, waitSeconds: 450 } });

    expect(await screen.findByText('3번째')).toBeOnTheScreen();
    expect(screen.getByText('8분')).toBeOnTheScreen();
  });

  it('shows Ready with a notification after staff accept and ready the order', async () => {
    const { api, device, services } = await renderOrder();
    await screen.findByText('주문을 보냈어요');

    api.setResponses({ [GET_ORDER]: buildOrderDetail({ status: 'accepted', acceptedAt: TIME }) });
    await device.emitChange({ topic: 'order', id: 'order-1', status: 'accepted' });
    await screen.findByText('만들고 있어요');
    api.setResponses({
      [GET_ORDER]: buildOrderDetail({ status: 'ready', acceptedAt: TIME, readyAt: TIME }),
    });
    await device.emitChange({ topic: 'order', id: 'order-1', status: 'ready' });

    expect(await screen.findByRole('heading', { name: '메뉴가 나왔어요' })).toBeOnTheScreen();
    expect(services.notifications.show).toHaveBeenCalledWith(
      expect.objectContaining({ orderId: 'order-1' }),
    );
  });

  it('polls every 15 seconds while push is down', async () => {
    const { api, device } = await renderOrder();
    await device.setPushConnected(false);
    await advanceTime(0);
    const requestCount = api.getRequests(GET_ORDER).length;

    await advanceTime(31_000);

    expect(api.getRequests(GET_ORDER)).toHaveLength(requestCount + 2);
  });

  it('plays the success haptic when a poll finds the order ready', async () => {
    const { api, device } = await renderOrder();
    await device.setPushConnected(false);
    await screen.findByText('주문을 보냈어요');
    const notify = jest.mocked(Haptics.notificationAsync).mockClear();

    api.setResponses({ [GET_ORDER]: buildOrderDetail({ status: 'ready', readyAt: TIME }) });
    await advanceTime(15_100);

    expect(notify.mock.calls).toEqual([[Haptics.NotificationFeedbackType.Success]]);
  });

  it('does not poll a closed order', async () => {
    const { api, device } = await renderOrder({ status: 'completed', closedAt: TIME });
    await device.setPushConnected(false);
    await advanceTime(0);
    const requestCount = api.getRequests(GET_ORDER).length;

    await advanceTime(31_000);

    expect(api.getRequests(GET_ORDER)).toHaveLength(requestCount);
  });

  it('cancels a placed order after a confirmation and shows the refund', async () => {
    const cancelledOrder = buildOrderDetail({
      status: 'cancelled',
      closedAt: TIME,
      refundedAt: TIME,
    });
    const { api } = await renderOrder({}, { 'POST /orders/{order_id}/cancel': cancelledOrder });

    await pressButton('주문 취소');
    api.setResponses({ [GET_ORDER]: cancelledOrder });
    await pressButton('취소하기');

    expect(await screen.findByText('10,000원을 카드 잔액으로 돌려드렸어요.')).toBeOnTheScreen();
  });

  it('says that the store accepted first when a cancellation is refused', async () => {
    const { api } = await renderOrder(
      {},
      { 'POST /orders/{order_id}/cancel': rejectWith(409, 'INVALID_ORDER_STATUS') },
    );

    await pressButton('주문 취소');
    api.setResponses({ [GET_ORDER]: buildOrderDetail({ status: 'accepted', acceptedAt: TIME }) });
    await pressButton('취소하기');

    expect(await screen.findByText(/매장이 이미 접수해서/)).toBeOnTheScreen();
    expect(await screen.findByText('만들고 있어요')).toBeOnTheScreen();
  });

  it('reports the arrival of a drive-through order', async () => {
    const driveOrder = { mode: 'drive', plate: '152가 3018' } as const;
    const arrivedOrder = buildOrderDetail({ ...driveOrder, arrivedAt: TIME });
    const { api } = await renderOrder(driveOrder, {
      'POST /orders/{order_id}/arrival': arrivedOrder,
    });
    await screen.findByText('주문을 보냈어요');

    api.setResponses({ [GET_ORDER]: arrivedOrder });
    await pressButton('매장에 도착했어요');

    expect(await screen.findByText(/도착을 알렸어요/)).toBeOnTheScreen();
  });

  it('shows why an order was rejected', async () => {
    await renderOrder({ status: 'rejected', rejectionReason: '재료 소진', closedAt: TIME });

    expect(await screen.findByText('재료 소진')).toBeOnTheScreen();
  });

  it('shows where each share of a refund went', async () => {
    await renderOrder({
      status: 'rejected',
      closedAt: TIME,
      refundedAt: TIME,
      cardAmount: 4000,
      externalAmount: 4000,
      payment: { label: '내 신용카드', last4: '4821' },
      coupon: buildCoupon(),
    });

    expect(
      await screen.findByText(/4,000원을 카드 잔액.*내 신용카드 4821.*쿠폰도/),
    ).toBeOnTheScreen();
  });

  it('says on the receipt why a split payment earned nothing', async () => {
    await renderOrder({ status: 'completed', closedAt: TIME, noEarnReason: 'split_payment' });

    expect(await screen.findByText(/나눠서 결제하면 탐과 스탬프가 쌓이지/)).toBeOnTheScreen();
  });
});

describe('order history', () => {
  function renderHistory(responses: FakeResponses) {
    return renderApp({ routes: [{ name: 'OrderHistory' }], responses });
  }

  it('opens the receipt of an order', async () => {
    const order = buildOrderDetail({ status: 'completed', closedAt: TIME, earnedCount: 2 });
    await renderHistory({
      'GET /orders': { items: [order], nextCursor: null },
      [GET_ORDER]: order,
    });

    fireEvent.press(await screen.findByText('카페 라떼 2잔'));

    expect(await screen.findByText('2탐과 스탬프 2개가 쌓였어요.')).toBeOnTheScreen();
  });

  it('marks a refunded order', async () => {
    const order = buildOrderSummary({ status: 'completed', refundedAt: TIME });
    await renderHistory({ 'GET /orders': { items: [order], nextCursor: null } });

    expect(await screen.findByText('환불 완료')).toBeOnTheScreen();
  });

  it('offers a first order when there is none', async () => {
    await renderHistory({ 'GET /orders': { items: [], nextCursor: null } });

    expect(await screen.findByRole('button', { name: '주문하러 가기' })).toBeOnTheScreen();
  });
});
