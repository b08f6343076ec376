import type { Page } from '@playwright/test';

import { buyCard, createMember } from './support/accounts';
import { openApp } from './support/app';
import { decodeScreenBarcode } from './support/counter';
import { expect, test } from './support/fixtures';
import { advanceOrder, placeOrder } from './support/orders';
import { chargeBarcode } from './support/sales';

// At a scale of 1, a bar is not a whole number of pixels and some codes do not decode.
test.use({ deviceScaleFactor: 2 });

const TWO_LATTES = { 'Caffè latte': 2 };

/** A trial click waits until the sheet has stopped moving. */
async function readBarcode(page: Page): Promise<string> {
  await page.getByRole('button', { name: '새 코드 받기' }).click({ trial: true });
  return decodeScreenBarcode(page);
}

async function createCardHolder() {
  const account = await createMember();
  return { account, card: await buyCard(account, 50_000) };
}

test('the Pay sheet gives way to the receipt when staff charge its barcode', async ({ page }) => {
  const { account } = await createCardHolder();
  await openApp(page, { account });
  await page.getByRole('button', { name: '결제', exact: true }).click();

  await chargeBarcode(await readBarcode(page), TWO_LATTES);

  const receipt = page.getByRole('dialog', { name: '매장 영수증' });
  await expect(receipt).toContainText('10,000원을 결제했어요');
  await expect(receipt).toContainText('40,000원');
  await expect(receipt.getByRole('img', { name: '스탬프 12개 중 2개' })).toBeVisible();
});

test("the Pay sheet's second page has the second card's barcode", async ({ page }) => {
  const { account } = await createCardHolder();
  const secondCard = await buyCard(account, 10_000);
  await openApp(page, { account });
  await page.getByRole('button', { name: '결제', exact: true }).click();

  await page.getByRole('dialog').getByRole('button', { name: '2개 중 2번째' }).click();

  await expect(page.getByRole('dialog')).toContainText(secondCard.number.slice(-4));
  expect(await readBarcode(page)).toContain(secondCard.number);
});

test('the last order is repeated from Home in at most three taps', async ({ page }) => {
  const { account } = await createCardHolder();
  await placeOrder(account, TWO_LATTES);
  await advanceOrder(account, 3);
  await openApp(page, { account });

  await page.getByRole('button', { name: '다시 주문' }).click();
  await page.getByRole('button', { name: /결제하고 주문하기/ }).click();

  await expect
    .poll(async () => (await account.request('GET /home')).openOrders)
    .toMatchObject([{ total: 10_000 }]);
});
