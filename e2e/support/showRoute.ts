import type { Page } from '@playwright/test';

import type { StackRoute } from '@/testing/routes';

import { signInAs } from './accounts';
import { openApp, type OpenAppOptions } from './app';

/** Opens `route` as the seeded member, unless `options` names another account. */
export async function showRoute(
  page: Page,
  route: StackRoute,
  text: string | RegExp,
  options: OpenAppOptions = {},
) {
  const account = options.account ?? (await signInAs('member'));
  await openApp(page, { account, routes: [route], ...options });
  await page.getByText(text).first().waitFor();
}
