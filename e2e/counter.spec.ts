import type { Page } from '@playwright/test';

import { type Account, buyCard, createMember, postDevRoute } from './support/accounts';
import { openApp } from './support/app';
import {
  decodeScreenBarcode,
  enterSaleAmount,
  openCounter,
  requestBarcode,
  typeBarcode,
} from './support/counter';
import { expect, test } from './support/fixtures';

const NO_CAMERA = { settings: { camera: 'unavailable' } } as const;

test.use({ deviceScaleFactor: 2 });

async function createCardHolder(balance: number) {
  const member = await createMember();
  return { member, card: await buyCard(member, balance) };
}

async function getBalance(member: Account, cardId: string): Promise<number> {
  return (await member.request('GET /cards/{card_id}', { path: { card_id: cardId } })).balance;
}

async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the barcode that ZXing reads from Home in ${colorScheme} mode pays exactly once`, async ({
    page,
    secondPage: counterPage,
  }) => {
    const { member, card } = await createCardHolder(50_000);
    await openCounter(counterPage, NO_CAMERA);
    await enterSaleAmount(counterPage, 4_500);
    await page.emulateMedia({ colorScheme });
    await openApp(page, { account: member });
    const barcode = await decodeScreenBarcode(page);

    await typeBarcode(counterPage, barcode);
    await clickButton(counterPage, '카드로 4,500원 결제하기');
    await expect(page.getByRole('dialog', { name: '매장 영수증' })).toContainText('45,500원');
    await clickButton(counterPage, '다음 고객');
    await expect(counterPage.getByRole('textbox', { name: '바코드 번호' })).toBeFocused();
    await typeBarcode(counterPage, barcode);

    await expect(counterPage.getByText('이미 쓴 바코드예요')).toBeVisible();
    expect(await getBalance(member, card.id)).toBe(45_500);
  });
}

test('a short card is topped up and pays with one scan, and the payment is refunded', async ({
  page,
}) => {
  const { member, card } = await createCardHolder(10_000);
  await openCounter(page, NO_CAMERA);
  await typeBarcode(page, await requestBarcode(member, card.id));
  await enterSaleAmount(page, 12_500);

  await clickButton(page, '충전하기');
  await clickButton(page, '3,000원 충전하기');
  await clickButton(page, '이어서 결제하기');
  await clickButton(page, '카드로 12,500원 결제하기');
  await clickButton(page, '다음 고객');
  expect(await getBalance(member, card.id)).toBe(500);

  await clickButton(page, '최근 거래');
  await clickButton(page, new RegExp(`^결제 •••• ${card.number.slice(-4)}`));
  await clickButton(page, '환불하기');
  await page
    .getByRole('dialog', { name: '결제를 환불할까요?' })
    .getByRole('button', { name: '환불하기' })
    .click();

  await expect(page.getByRole('dialog', { name: '결제', exact: true })).toContainText('환불됨');
  expect(await getBalance(member, card.id)).toBe(13_000);
});

test('a sold physical card pays with its printed barcode, with the rest at the till', async ({
  page,
}) => {
  const { barcode } = await postDevRoute<{ barcode: string }>('/dev/test-cards', { balance: 0 });
  await openCounter(page, NO_CAMERA);
  await typeBarcode(page, barcode);
  await clickButton(page, '10,000원 카드 판매하기');
  await clickButton(page, '이어서 결제하기');

  await enterSaleAmount(page, 12_500);
  await clickButton(page, '나머지 포스 결제');
  await clickButton(page, '카드로 10,000원 결제하기');

  await expect(page.getByRole('dialog', { name: '결제했어요' })).toContainText(
    /포스 결제\s*2,500원/,
  );
});
