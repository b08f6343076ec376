import { test as baseTest, expect, type Page } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from './phone';

async function runWithoutPageErrors(page: Page, use: (page: Page) => Promise<void>) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  await use(page);
  expect(errors, 'uncaught errors in the app').toEqual([]);
}

/** `secondPage` is another phone, for staff or a gift's recipient. An uncaught error fails a test. */
export const test = baseTest.extend<{ secondPage: Page }>({
  page: ({ page }, use) => runWithoutPageErrors(page, use),
  async secondPage({ browser }, use) {
    const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
    await runWithoutPageErrors(await context.newPage(), use);
    await context.close();
  },
});

export { expect };
