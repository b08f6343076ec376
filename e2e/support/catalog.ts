import type { Page } from '@playwright/test';

import type { StackRoute } from '@/testing/routes';

import { type Account, createMember } from './accounts';
import { openApp, type OpenAppOptions } from './app';

export const STAFF_STORE_NAME = '성수 DT점';
export const LOCATION_DENIED = { settings: { location: 'denied' } } as const;

const ORDER_TAB: StackRoute = { name: 'MemberTabs', params: { screen: 'Order' } };

/** Opens the Order tab, by default as a new member, with `route` on top of it. */
export async function openOrderTab(page: Page, route?: StackRoute, options: OpenAppOptions = {}) {
  const account = options.account ?? (await createMember());
  await openApp(page, { ...options, account, routes: route ? [ORDER_TAB, route] : [ORDER_TAB] });
}

export async function findStoreId(account: Account, name: string): Promise<string> {
  const { items } = await account.request('GET /stores', {});
  const store = items.find((candidate) => candidate.name === name);
  if (!store) throw new Error(`The seed has no store named ${name}.`);
  return store.id;
}

export async function findMenuItemId(account: Account, name: string): Promise<string> {
  const { items } = await account.request('GET /menu', {});
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`The seed has no menu item named ${name}.`);
  return item.id;
}
