import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { StackRoute } from '@/testing/routes';

import { type Account, buyCard, createMember, postDevRoute, signInAs } from './accounts';
import { openApp, type OpenAppOptions } from './app';
import { placeOrder } from './orders';
import type { ScreenCapture } from './screenshots';
import { stubResponse } from './stubs';

/** 40 characters, the limit of most names. */
export const LONG_NAME = '인천국제공항 제2여객터미널 출국장 면세구역 253번 게이트 앞 한정 매장';

/** Opens the operator's Admin tab, with `routes` on top of it. */
export async function openAdmin(
  page: Page,
  routes: StackRoute[] = [],
  options: OpenAppOptions = {},
): Promise<void> {
  await openApp(page, {
    account: await signInAs('operator'),
    routes: [{ name: 'StaffTabs', params: { screen: 'Admin' } }, ...routes],
    ...options,
  });
}

/** A nickname that no earlier run has used, so that a test finds its own row. */
export function createNickname(prefix: string): string {
  return `${prefix}${randomUUID().slice(0, 4)}`;
}

/** Deletes a new account that has a balance, which leaves a cash-out request. */
export async function createLeavingMember(nickname: string): Promise<Account> {
  const account = await createMember({ nickname });
  await buyCard(account, 30_000);
  const bankAccount = {
    bankName: '신한은행',
    accountNumber: '00000098765432',
    accountHolder: '테스트',
  };
  await account.request('DELETE /me', { body: { bankAccount } });
  return account;
}

/** Cancels an order paid with a method whose gateway refuses refunds. Needs the worker. */
export async function createRefusedRefund(nickname: string): Promise<void> {
  const account = await createMember({ nickname });
  const method = await postDevRoute<{ id: string }>(
    '/dev/payment-methods',
    { behavior: 'refuse_cancel' },
    account,
  );
  const order = await placeOrder(account, { Americano: 2 }, { paymentMethodId: method.id });
  await account.request('POST /orders/{order_id}/cancel', { path: { order_id: order.id } });
}

export async function openAndWait(
  page: Page,
  route: StackRoute,
  text: string | RegExp,
): Promise<void> {
  await openAdmin(page, [route]);
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Captures `route`, or the Admin tab if it is null, with `json` as the response to `url`. */
export function captureStubbedScreen(
  name: string,
  route: StackRoute | null,
  url: RegExp,
  json: object,
): ScreenCapture {
  return {
    name,
    async show(page) {
      await stubResponse(page, url, json);
      const response = page.waitForResponse(url);
      await openAdmin(page, route ? [route] : []);
      await response;
    },
  };
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

export async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}
