import type { Page } from '@playwright/test';

import { API_PORT } from './environment';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

export function stubResponse(page: Page, url: string | RegExp, json: object) {
  return page.route(url, (route) => route.fulfill({ json, headers: CORS_HEADERS }));
}

/** Answers every API request of the page with status 500. */
export function stubServerError(page: Page) {
  const json = { code: 'INTERNAL_ERROR', message: 'Internal server error.' };
  return page.route(
    (url) => url.port === API_PORT,
    (route) => route.fulfill({ status: 500, json, headers: CORS_HEADERS }),
  );
}
