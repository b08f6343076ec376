import type { Page } from '@playwright/test';

import type { StackRoute } from '@/testing/routes';

import { signInAs } from '../support/accounts';
import { openApp } from '../support/app';
import { captureScreens, type ScreenCapture } from '../support/screenshots';
import { stubServerError } from '../support/stubs';

type AccountName = Parameters<typeof signInAs>[0];

function waitForText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

function captureError(name: string, accountName: AccountName, route: StackRoute): ScreenCapture {
  return {
    name: `${name}-error`,
    isState: true,
    async show(page, t) {
      await stubServerError(page);
      await openApp(page, { account: await signInAs(accountName), routes: [route] });
      await waitForText(page, t('apiErrors.INTERNAL_ERROR'));
    },
  };
}

function captureOffline(name: string, route: StackRoute): ScreenCapture {
  return {
    name: `${name}-offline`,
    isState: true,
    async show(page, t) {
      const account = await signInAs('member');
      await openApp(page, { account, routes: [route], settings: { connection: 'offline' } });
      await waitForText(page, t('common.offline.title'));
    },
  };
}

captureScreens('load-failures', [
  captureError('home', 'member', { name: 'MemberTabs' }),
  captureError('cards', 'member', { name: 'MemberTabs', params: { screen: 'Cards' } }),
  captureError('stores', 'member', { name: 'Stores' }),
  captureError('order-history', 'member', { name: 'OrderHistory' }),
  captureError('order-board', 'staff', { name: 'StaffTabs' }),
  captureError('admin', 'operator', { name: 'StaffTabs', params: { screen: 'Admin' } }),
  captureOffline('coupons', { name: 'Coupons' }),
  captureOffline('gifts', { name: 'GiftList' }),
]);
