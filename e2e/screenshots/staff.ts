import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buyCard, createMember, signInAs } from '../support/accounts';
import { changeSettings, openApp } from '../support/app';
import { advanceOrder, DELIVERY_ADDRESS, placeOrder } from '../support/orders';
import { captureScreens } from '../support/screenshots';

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
  await page.route(/\/staff\/orders(\?|$)/, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { items: items.filter(({ id }) => shownIds.includes(id)) },
    }),
  );
  await openApp(page, { account });
  await page
    .getByRole('radio', { name: `${t('staff.board.filter.all')} ${shownIds.length}` })
    .waitFor();
}

async function openHistory(page: Page, t: TFunction) {
  const member = await createMember({ nickname: '모카' });
  await buyCard(member, 30_000);
  const order = await placeOrder(member, { 'Caffè latte': 2, 'Salt bread': 1 });
  await advanceOrder(member, 3);
  await openApp(page, { account: await signInAs('staff') });
  await page.getByRole('button', { name: t('staff.history.title') }).click();
  const row = page.getByRole('button', { name: new RegExp(`^${order.pickupNo} `) });
  await row.waitFor();
  return row;
}

async function openSoldOut(page: Page, t: TFunction) {
  await openApp(page, { account: await signInAs('staff') });
  await page.getByRole('tab', { name: t('app.tabs.soldOut') }).click();
  await page.getByRole('switch').nth(1).waitFor();
}

captureScreens('staff', [
  { name: 'order-board', show: openBoard },
  {
    name: 'reject-order',
    async show(page, t) {
      await openBoard(page, t);
      await page
        .getByRole('button', { name: t('staff.reject.open') })
        .first()
        .click();
      await page.getByRole('radio', { name: t('staff.reject.reasons.outOfStock') }).click();
    },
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
  { name: 'past-order', show: async (page, t) => (await openHistory(page, t)).click() },
  { name: 'sold-out', show: openSoldOut },
  {
    name: 'pause',
    async show(page, t) {
      await openSoldOut(page, t);
      await page.getByRole('button', { name: t('staff.pause.hint') }).click();
    },
  },
]);
