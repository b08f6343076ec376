import type { Page } from '@playwright/test';

import { API_PORT } from './environment';

export const ANY_PATH = /^\//;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

export function stubResponse(page: Page, url: string | RegExp, json: object) {
  return page.route(url, (route) => route.fulfill({ json, headers: CORS_HEADERS }));
}

/** Answers the API requests whose path matches `pathPattern` with status 500. */
export function stubServerError(page: Page, pathPattern = ANY_PATH) {
  const json = { code: 'INTERNAL_ERROR', message: 'Internal server error.' };
  return page.route(
    (url) => url.port === API_PORT && pathPattern.test(url.pathname),
    (route) => route.fulfill({ status: 500, json, headers: CORS_HEADERS }),
  );
}
