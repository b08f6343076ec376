import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { OrderRequest } from '@/lib/api/orders';
import type { Cart } from '@/stores/cartStore';
import type { StackRoute } from '@/testing/routes';

import { type Account, postDevRoute } from './accounts';
import { openApp } from './app';
import { findStoreId, STAFF_STORE_NAME } from './catalog';

export const DELIVERY_ADDRESS = {
  address: '서울 성동구 왕십리로 83, 1204호',
  lat: 37.5462,
  lng: 127.0453,
};

/** By the item's English name. */
type Quantities = Record<string, number>;

export async function createLines(
  account: Account,
  quantities: Quantities,
): Promise<Cart['lines']> {
  const { items } = await account.request('GET /menu');
  return Object.entries(quantities).map(([nameEn, quantity]) => {
    const item = items.find((candidate) => candidate.nameEn === nameEn);
    if (!item) throw new Error(`The seed has no menu item named ${nameEn}.`);
    return { menuItemId: item.id, options: {}, quantity };
  });
}

/** Places an order through the API, at the staff's store and with the main card. */
export async function placeOrder(
  account: Account,
  quantities: Quantities,
  overrides: Partial<OrderRequest> = {},
) {
  const body = {
    storeId: await findStoreId(account, STAFF_STORE_NAME),
    mode: 'pickup' as const,
    items: await createLines(account, quantities),
    cardId: (await account.request('GET /cards')).items[0]?.id,
    ...overrides,
  };
  const { total } = await account.request('POST /orders/quote', { body });
  return account.request('POST /orders', {
    body: { ...body, expectedTotal: total },
    idempotencyKey: randomUUID(),
  });
}

/** Moves the account's newest open order on, as staff would. */
export async function advanceOrder(account: Account, stepCount: number): Promise<void> {
  for (let step = 0; step < stepCount; step++)
    await postDevRoute('/dev/orders/advance', {}, account);
}

/** Opens an order with the member's current stamps, so that no earlier reward is celebrated. */
export async function openOrder(page: Page, account: Account, orderId: string): Promise<void> {
  const routes: StackRoute[] = [
    { name: 'MemberTabs' },
    { name: 'OrderStatus', params: { orderId } },
  ];
  const user = await account.request('GET /me');
  await openApp(page, { account: { ...account, user }, routes });
}

/** Opens checkout with a saved cart, by default for pickup at the staff's store. */
export async function openCheckout(
  page: Page,
  account: Account,
  quantities: Quantities,
  overrides: Partial<Cart> = {},
): Promise<void> {
  const lines = await createLines(account, quantities);
  const state = { storeId: await findStoreId(account, STAFF_STORE_NAME), lines, ...overrides };
  await page.addInitScript(
    ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    { key: `user.${account.user.id}.cart`, value: JSON.stringify({ state, version: 0 }) },
  );
  await openApp(page, { account, routes: [{ name: 'MemberTabs' }, { name: 'Checkout' }] });
}
