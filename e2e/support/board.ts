import type { Page } from '@playwright/test';

import { signInAs } from './accounts';
import { openApp } from './app';
import { expect } from './fixtures';

export async function openBoard(page: Page): Promise<void> {
  await openApp(page, { account: await signInAs('staff') });
  await page.getByRole('radio', { name: /^전체 \d/ }).waitFor();
}

/** Other tests leave orders at this store, and the list draws only the cards near the viewport. */
export async function findOrderCard(page: Page, pickupNo: number) {
  const card = page.getByTestId(`board-order-${pickupNo}`);
  await expect(async () => {
    await page.mouse.move(195, 420);
    if (!(await card.isVisible())) await page.mouse.wheel(0, 500);
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
  return card;
}
