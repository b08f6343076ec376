import type { Page } from '@playwright/test';

import type { StackRoute } from '@/testing/routes';

import { signInAs } from './accounts';
import { openApp } from './app';
import type { ScreenCapture } from './screenshots';
import { stubServerError } from './stubs';

type AccountName = Parameters<typeof signInAs>[0];

export function waitForText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function captureError(
  name: string,
  accountName: AccountName,
  route: StackRoute,
): ScreenCapture {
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

export function captureOffline(name: string, route: StackRoute): ScreenCapture {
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
