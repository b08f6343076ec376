import { fireEvent, screen } from '@testing-library/react-native';

import type { BoardOrder } from '@/lib/api/staff';
import { rejectWith, type FakeResponses } from '@/testing/fakeApi';
import { buildBoardOrder, buildBoardPage } from '@/testing/fixtures/board';
import { buildMenuItem, buildStore, buildStoreState } from '@/testing/fixtures/catalog';
import { buildOperatorUser, buildStaffUser } from '@/testing/fixtures/users';
import { pressControl } from '@/testing/interactions';
import { advanceTime, renderApp } from '@/testing/renderApp';

const STATUS_ROUTE = 'POST /staff/orders/{order_id}/status';
const SOLD_OUT_ROUTE = 'PUT /staff/menu/{menu_item_id}/sold-out';
const ANY_ORDER_CARD = /^board-order-/;

async function renderBoard(orders: BoardOrder[], responses: FakeResponses = {}) {
  const app = await renderApp({
    user: buildStaffUser(),
    responses: {
      'GET /staff/orders': buildBoardPage(...orders),
      'GET /staff/store': buildStoreState(),
      'GET /menu': { items: [buildMenuItem({ id: 'item-1', name: '소금빵' })] },
      ...responses,
    },
  });
  await screen.findByRole('radio', { name: `전체 ${orders.length}` });
  await advanceTime(100);
  return app;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

describe('the order board', () => {
  test("shows a drive-through order's plate, note and arrival", async () => {
    await renderBoard([
      buildBoardOrder(1, {
        mode: 'drive',
        plate: '152가3018',
        note: '빨대 빼 주세요',
        arrivedAt: '2027-01-10T09:00:00+09:00',
      }),
    ]);
    expect(screen.getByTestId('board-order-1')).toHaveTextContent(
      /152가3018.*고객이 도착했어요.*빨대 빼 주세요/,
    );
  });

  test('keeps the screen awake', async () => {
    const { services } = await renderBoard([]);
    expect(services.keepAwake.activate).toHaveBeenCalled();
  });

  test('sends one step for a double tap', async () => {
    const { api } = await renderBoard([buildBoardOrder(1)], {
      [STATUS_ROUTE]: buildBoardOrder(1, { status: 'accepted' }),
    });
    api.setResponses({
      'GET /staff/orders': buildBoardPage(buildBoardOrder(1, { status: 'accepted' })),
    });
    await pressButton('접수하기');
    await pressButton(/^준비 완료$/);
    expect(api.getRequests(STATUS_ROUTE).map(({ body }) => body)).toEqual([{ status: 'accepted' }]);
  });

  test('explains an order that a colleague handled first, and removes it', async () => {
    const { api } = await renderBoard([buildBoardOrder(1)], {
      [STATUS_ROUTE]: rejectWith(409, 'INVALID_ORDER_STATUS'),
    });
    api.setResponses({ 'GET /staff/orders': buildBoardPage() });
    await pressButton('접수하기');
    expect(await screen.findByText('이미 처리됐거나 취소된 주문이에요')).toBeOnTheScreen();
    expect(await screen.findByText('기다리는 주문이 없어요')).toBeOnTheScreen();
  });

  test('does not reject without a reason', async () => {
    const { api } = await renderBoard([buildBoardOrder(1)]);
    await pressButton('거절');
    await pressButton('주문 거절');
    expect(await screen.findByText('사유를 골라 주세요.')).toBeOnTheScreen();
    expect(api.getRequests(STATUS_ROUTE)).toEqual([]);
  });

  test('rejects with a listed reason after an empty typed one was refused', async () => {
    const { api } = await renderBoard([buildBoardOrder(1)]);
    await pressButton('거절');
    fireEvent.press(await screen.findByRole('radio', { name: '직접 입력' }));
    await pressButton('주문 거절');
    fireEvent.press(screen.getByRole('radio', { name: '재료가 떨어졌어요' }));
    await pressButton('주문 거절');
    expect(api.getRequests(STATUS_ROUTE).map(({ body }) => body)).toEqual([
      { status: 'rejected', reason: '재료가 떨어졌어요' },
    ]);
  });

  test('does not keep the reason of an abandoned rejection', async () => {
    await renderBoard([buildBoardOrder(1)]);
    await pressControl('거절');
    await pressControl('재료가 떨어졌어요', 'radio');
    await pressControl('닫기');

    await pressControl('거절');

    expect(screen.getByRole('radio', { name: '재료가 떨어졌어요' })).not.toBeChecked();
  });

  test('alerts to a new order on another tab', async () => {
    const { api, device } = await renderBoard([]);
    fireEvent.press(screen.getByRole('tab', { name: '품절' }));
    api.setResponses({ 'GET /staff/orders': buildBoardPage(buildBoardOrder(7)) });
    await device.emitChange({ topic: 'board' });
    expect(await screen.findByText('새 주문 1건이 들어왔어요 · 7번')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: '주문, 1' })).toBeOnTheScreen();
  });

  test('says that live updates are down, and polls after 15 seconds', async () => {
    const { api, device } = await renderBoard([]);
    await device.setPushConnected(false);
    api.setResponses({ 'GET /staff/orders': buildBoardPage(buildBoardOrder(7)) });
    await advanceTime(15_100);
    expect(screen.getByText('실시간 연결이 끊겼어요')).toBeOnTheScreen();
    expect(screen.getByTestId('board-order-7')).toBeOnTheScreen();
  });

  test('has exactly one order on reconnecting after two were placed and one cancelled', async () => {
    const { api, device } = await renderBoard([]);
    await device.setPushConnected(false);
    api.setResponses({ 'GET /staff/orders': buildBoardPage(buildBoardOrder(2)) });
    await device.setPushConnected(true);
    await advanceTime(100);
    expect(screen.getAllByTestId(ANY_ORDER_CARD)).toHaveLength(1);
  });
});

test("an operator who switches stores sees only the new store's orders", async () => {
  const firstStore = buildStore({ id: 'store-1', name: '왕십리점' });
  const secondStore = buildStore({ id: 'store-2', name: '서울숲점' });
  await renderApp({
    user: buildOperatorUser(),
    preferences: { consoleStoreId: firstStore.id },
    routes: [{ name: 'StaffTabs', params: { screen: 'OrderBoard' } }],
    responses: {
      'GET /stores': { items: [firstStore, secondStore] },
      'GET /staff/store': buildStoreState({ store: firstStore }),
      'GET /staff/orders': ({ query }) =>
        buildBoardPage(buildBoardOrder(query?.storeId === firstStore.id ? 1 : 2)),
    },
  });

  await pressControl(/왕십리점/);
  await pressControl(/서울숲점/, 'radio');

  expect(await screen.findByTestId('board-order-2')).toBeOnTheScreen();
  expect(screen.queryByTestId('board-order-1')).toBeNull();
});

describe('past orders', () => {
  async function openPastOrder(overrides: Partial<BoardOrder>) {
    const order = buildBoardOrder(5, { status: 'completed', ...overrides });
    const app = await renderBoard([], {
      'GET /staff/orders/history': buildBoardPage(order),
      'POST /staff/orders/{order_id}/refund': order,
    });
    await pressButton('지난 주문');
    fireEvent.press(await screen.findByText('카페 라떼 2잔'));
    await screen.findByText('5번 주문');
    return app;
  }

  test('a refund is sent only after its confirmation', async () => {
    const { api } = await openPastOrder({ isRefundable: true });
    await pressButton('10,000원 환불하기');
    expect(api.getRequests('POST /staff/orders/{order_id}/refund')).toEqual([]);
    await pressButton(/^환불$/);
    expect(await screen.findByText('10,000원을 환불했어요')).toBeOnTheScreen();
  });

  test('an order that is not refundable has no refund button', async () => {
    await openPastOrder({ isRefundable: false });
    expect(screen.queryByRole('button', { name: /환불하기/ })).toBeNull();
  });
});

describe('the sold-out screen', () => {
  async function renderSoldOut(responses: FakeResponses) {
    const app = await renderBoard([], responses);
    fireEvent.press(screen.getByRole('tab', { name: '품절' }));
    return { ...app, itemSwitch: await screen.findByRole('switch', { name: '소금빵 판매' }) };
  }

  test('a switch moves before the server answers', async () => {
    const { itemSwitch } = await renderSoldOut({ [SOLD_OUT_ROUTE]: () => new Promise(() => {}) });
    fireEvent.press(itemSwitch);
    expect(
      await screen.findByRole('switch', { name: '소금빵 판매', checked: false }),
    ).toBeOnTheScreen();
  });

  test('a switch moves back if the change fails', async () => {
    const { api, itemSwitch } = await renderSoldOut({
      [SOLD_OUT_ROUTE]: rejectWith(500, 'INTERNAL_ERROR'),
    });
    fireEvent.press(itemSwitch);
    await advanceTime(100);
    expect(api.getRequests(SOLD_OUT_ROUTE)).toHaveLength(1);
    expect(screen.getByRole('switch', { name: '소금빵 판매' })).toBeChecked();
  });

  test('card acceptance is switched off after a confirmation', async () => {
    await renderSoldOut({
      'PUT /staff/store/card-acceptance': ({ body }) =>
        buildStoreState({ store: buildStore(body) }),
    });
    fireEvent.press(screen.getByRole('switch', { name: /한잔 카드 받기/ }));
    await pressButton('받지 않기');
    expect(
      await screen.findByRole('switch', { name: /한잔 카드 받기/, checked: false }),
    ).toBeOnTheScreen();
  });

  test('new orders are paused for the chosen time', async () => {
    const { api } = await renderSoldOut({
      'PUT /staff/store/pause': buildStoreState({ pausedUntil: '2027-01-10T09:30:00+09:00' }),
    });
    await pressButton(/새 주문 잠시 멈추기/);
    fireEvent.press(await screen.findByRole('radio', { name: '30분' }));
    await pressButton('지금부터 30분 멈추기');
    expect(api.getRequests('PUT /staff/store/pause')[0]?.body).toEqual({ minutes: 30 });
  });

  test('a paused store resumes orders at once', async () => {
    await renderSoldOut({
      'GET /staff/store': buildStoreState({
        isTakingOrders: false,
        pausedUntil: '2027-01-10T09:30:00+09:00',
      }),
      'DELETE /staff/store/pause': buildStoreState(),
    });
    await pressButton(/^새 주문 잠시 멈추기/);

    await pressButton('지금 다시 받기');

    expect(await screen.findByText('새 주문을 다시 받아요')).toBeOnTheScreen();
  });
});
