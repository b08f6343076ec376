import type { Page } from '@playwright/test';

import { waitForText } from './captures';
import { API_PORT } from './environment';
import { stubLongText } from './longText';
import type { ScreenCapture } from './screenshots';

/** Answers the requests whose path matches `pathPattern` with status 500. */
function failRequests(page: Page, pathPattern: RegExp) {
  return page.route(
    (url) => url.port === API_PORT && pathPattern.test(url.pathname),
    (route) =>
      route.fulfill({
        status: 500,
        json: { code: 'INTERNAL_ERROR', message: 'Internal server error.' },
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
  );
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
      await failRequests(page, pathPattern);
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
