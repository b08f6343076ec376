import type { Page } from '@playwright/test';

import type { StackRoute } from '@/testing/routes';

import { signInAs } from './accounts';
import { openApp } from './app';
import { stubLongText } from './longText';
import type { ScreenCapture } from './screenshots';
import { ANY_PATH, stubServerError } from './stubs';

type AccountName = Parameters<typeof signInAs>[0];

export function waitForText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function captureError(
  name: string,
  accountName: AccountName,
  route: StackRoute,
): ScreenCapture {
  return captureServerError(name, ANY_PATH, async (page) =>
    openApp(page, { account: await signInAs(accountName), routes: [route] }),
  );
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

/** The error state of the screen that `open` shows, when the requests to `pathPattern` fail. */
export function captureServerError(
  name: string,
  pathPattern: RegExp,
  open: ScreenCapture['show'],
): ScreenCapture {
  return {
    name: `${name}-error`,
    isState: true,
    async show(page, t) {
      await stubServerError(page, pathPattern);
      await open(page, t);
      await waitForText(page, t('apiErrors.INTERNAL_ERROR'));
    },
  };
}

/** The screen that `open` shows, with long names. */
export function captureLongText(name: string, open: ScreenCapture['show']): ScreenCapture {
  return {
    name: `${name}-long-text`,
    isState: true,
    async show(page, t) {
      await stubLongText(page);
      await open(page, t);
    },
  };
}
