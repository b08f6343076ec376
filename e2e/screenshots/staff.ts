import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buyCard, createMember, signInAs } from '../support/accounts';
import { changeSettings, openApp } from '../support/app';
import { LONG_ADDRESS, LONG_NOTE } from '../support/longText';
import { advanceOrder, DELIVERY_ADDRESS, placeOrder } from '../support/orders';
import { captureScreens } from '../support/screenshots';
import { captureLongText, captureServerError } from '../support/captures';
import { stubResponse } from '../support/stubs';

/** A new pickup, a delivery being made and a drive-through car that has arrived. */
async function placeSampleOrders() {
  const member = await createMember({ nickname: '라떼러버' });
  await buyCard(member, 100_000);
  const drive = await placeOrder(member, { Americano: 2 }, { mode: 'drive', plate: '152가 3018' });
  await advanceOrder(member, 2);
  await member.request('POST /orders/{order_id}/arrival', { path: { order_id: drive.id } });
  const delivery = await placeOrder(
    member,
    { 'Omija ade': 1 },
    {
      mode: 'delivery',
      deliveryAddress: DELIVERY_ADDRESS.address,
      lat: DELIVERY_ADDRESS.lat,
      lng: DELIVERY_ADDRESS.lng,
      note: '문 앞에 두고 벨을 눌러 주세요',
    },
  );
  await advanceOrder(member, 1);
  const pickup = await placeOrder(member, { Americano: 2, 'Yakgwa cookie': 1 });
  return [drive.id, delivery.id, pickup.id];
}

/** Other captures leave orders at the same store, so the board is narrowed to these. */
async function openBoard(page: Page, t: TFunction, orderIds?: string[]) {
  const shownIds = orderIds ?? (await placeSampleOrders());
  const account = await signInAs('staff');
  const { items } = await account.request('GET /staff/orders');
  await stubResponse(page, /\/staff\/orders(\?|$)/, {
    items: items.filter(({ id }) => shownIds.includes(id)),
  });
  await openApp(page, { account });
  await page
    .getByRole('radio', { name: `${t('staff.board.filter.all')} ${shownIds.length}` })
    .waitFor();
}

async function openLongOrder(page: Page, t: TFunction) {
  const member = await createMember({ nickname: '아침마다따뜻한라떼를마시는성수동직장인' });
  await buyCard(member, 100_000);
  const { lat, lng } = DELIVERY_ADDRESS;
  const delivery = { mode: 'delivery', deliveryAddress: LONG_ADDRESS, lat, lng } as const;
  const order = await placeOrder(member, { Americano: 12 }, { ...delivery, note: LONG_NOTE });
  await openBoard(page, t, [order.id]);
}

async function openRejectSheet(page: Page, t: TFunction, reason: 'outOfStock' | 'other') {
  await openBoard(page, t);
  await page
    .getByRole('button', { name: t('staff.reject.open') })
    .first()
    .click();
  await page.getByRole('radio', { name: t(`staff.reject.reasons.${reason}`) }).click();
}

async function openHistoryScreen(page: Page) {
  await openApp(page, {
    account: await signInAs('staff'),
    routes: [{ name: 'OrderBoardHistory' }],
  });
}

async function openHistory(page: Page) {
  const member = await createMember({ nickname: '모카' });
  await buyCard(member, 30_000);
  const order = await placeOrder(member, { 'Caffè latte': 2, 'Salt bread': 1 });
  await advanceOrder(member, 3);
  await openHistoryScreen(page);
  const row = page.getByRole('button', { name: new RegExp(`^${order.pickupNo} `) });
  await row.waitFor();
  return row;
}

async function openSoldOutTab(page: Page) {
  await openApp(page, {
    account: await signInAs('staff'),
    routes: [{ name: 'StaffTabs', params: { screen: 'SoldOut' } }],
  });
}

async function openSoldOut(page: Page) {
  await openSoldOutTab(page);
  await page.getByRole('switch').nth(1).waitFor();
}

captureScreens('staff', [
  { name: 'order-board', show: openBoard },
  {
    name: 'reject-order',
    show: (page, t) => openRejectSheet(page, t, 'outOfStock'),
  },
  { name: 'order-board-empty', isState: true, show: (page, t) => openBoard(page, t, []) },
  {
    name: 'order-board-offline',
    isState: true,
    async show(page, t) {
      await openBoard(page, t);
      await changeSettings(page, { connection: 'offline' });
      await page.getByRole('radio', { name: t('staff.board.filter.placed') }).click();
    },
  },
  { name: 'past-orders', show: openHistory },
  { name: 'past-order', show: async (page) => (await openHistory(page)).click() },
  { name: 'sold-out', show: openSoldOut },
  {
    name: 'pause',
    async show(page, t) {
      await openSoldOut(page);
      await page.getByRole('button', { name: t('staff.pause.hint') }).click();
    },
  },

  {
    name: 'reject-order-invalid',
    isState: true,
    async show(page, t) {
      await openRejectSheet(page, t, 'other');
      await page.getByRole('button', { name: t('staff.reject.confirm') }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'past-orders-empty',
    isState: true,
    async show(page, t) {
      await stubResponse(page, /\/staff\/orders\/history/, { items: [], nextCursor: null });
      await openHistoryScreen(page);
      await page.getByText(t('staff.history.empty')).waitFor();
    },
  },
  {
    name: 'sold-out-no-match',
    isState: true,
    async show(page, t) {
      await openSoldOut(page);
      await page.getByRole('searchbox').fill('팥빙수');
      await page.getByText(t('staff.soldOut.noMatch.title')).waitFor();
    },
  },
  {
    name: 'card-acceptance',
    isState: true,
    async show(page, t) {
      await openSoldOut(page);
      await page.getByRole('switch', { name: t('staff.cardAcceptance.title') }).click();
      await page.getByText(t('staff.cardAcceptance.confirmTitle')).waitFor();
    },
  },
  captureServerError('past-orders', /^\/staff\/orders\/history/, openHistoryScreen),
  captureServerError('sold-out', /^\/menu/, openSoldOutTab),
  captureLongText('order-board', openLongOrder),
  captureLongText('past-orders', openHistory),
  captureLongText('sold-out', openSoldOut),
]);
