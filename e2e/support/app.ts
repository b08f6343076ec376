import type { Page } from '@playwright/test';

import { DEV_SETTINGS_STORAGE_KEY, type DevSettings } from '@/dev/devSettings';
import { type Preferences, PREFERENCES_STORAGE_KEY } from '@/stores/preferencesStore';
import { SESSION_STORAGE_KEY } from '@/stores/sessionStore';
import type { StackRoute } from '@/testing/routes';

import type { Account } from './accounts';
import { API_PORT, APP_URL } from './environment';

export interface OpenAppOptions {
  /** Omit it to start signed out. */
  account?: Account;
  /** The stack to start on, bottom first. The default is the account's tabs. */
  routes?: StackRoute[];
  /** A deep link's path, such as `/g/<claimCode>`. */
  link?: string;
  preferences?: Partial<Preferences>;
  /** Permissions, biometrics and connection of the stand-in phone. */
  settings?: Partial<DevSettings>;
}

function serializeStore(state: object): string {
  return JSON.stringify({ state, version: 0 });
}

/** Against a running Metro, an edit would otherwise reload the page in the middle of a test. */
export async function blockHotReload(page: Page): Promise<void> {
  await page.routeWebSocket(/\/(hot|message)(\?|$)/, () => {});
}

/** Opens the dev entry without its panel. `page.reload()` then acts as a cold start. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  const { account, routes, link, preferences, settings } = options;
  await blockHotReload(page);

  const session = account && {
    accessToken: account.accessToken,
    user: account.user,
  };
  await writeStorage(page, {
    session: {
      [SESSION_STORAGE_KEY]: serializeStore({ session: session ?? null }),
      [DEV_SETTINGS_STORAGE_KEY]: serializeStore(settings ?? {}),
    },
    local: {
      [PREFERENCES_STORAGE_KEY]: serializeStore({ hasSeenPermissionNotice: true, ...preferences }),
    },
  });

  const query = new URLSearchParams({ apiPort: API_PORT, panel: 'off' });
  if (routes) query.set('routes', JSON.stringify(routes));
  await page.goto(`${APP_URL}/?${query}${link ? `#${link}` : ''}`, { timeout: 100_000 });
}

async function writeStorage(
  page: Page,
  items: Record<'session' | 'local', Record<string, string>>,
) {
  // Storage belongs to an origin, so an empty page of the app's origin writes it.
  const emptyPageUrl = `${APP_URL}/empty`;
  await page.route(emptyPageUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(emptyPageUrl);
  await page.evaluate(({ session, local }) => {
    for (const [key, value] of Object.entries(session)) sessionStorage.setItem(key, value);
    for (const [key, value] of Object.entries(local)) localStorage.setItem(key, value);
  }, items);
}

/** Changes the stand-in phone while the app runs, as the dev panel does. */
export async function changeSettings(page: Page, changes: Partial<DevSettings>): Promise<void> {
  await page.evaluate(
    ({ key, changes }) => {
      const stored = JSON.parse(sessionStorage.getItem(key) ?? '{}');
      const state = { ...stored.state, ...changes };
      sessionStorage.setItem(key, JSON.stringify({ ...stored, state }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: DEV_SETTINGS_STORAGE_KEY, changes },
  );
}
