import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buyCard, createMember, postDevRoute, signInAs } from '../support/accounts';
import { changeSettings } from '../support/app';
import { enterSaleAmount, openCounter, requestBarcode, typeBarcode } from '../support/counter';
import { captureScreens } from '../support/screenshots';
import { captureLongText, captureServerError } from '../support/captures';
import { stubResponse } from '../support/stubs';

async function createBarcode(balance = 32_000): Promise<string> {
  const member = await createMember({ nickname: '모카홀릭' });
  return requestBarcode(member, (await buyCard(member, balance)).id);
}

async function scanWithCamera(page: Page, t: TFunction, barcode: string) {
  await openCounter(page);
  await page.getByRole('button', { name: barcode }).click();
  await page.getByRole('button', { name: t('counter.scanned.removeCard') }).waitFor();
}

async function openMenuPicker(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('counter.sale.addItem') }).click();
  await page
    .getByRole('dialog')
    .getByText(/^(아메리카노|Americano)/)
    .waitFor();
}

async function addItem(page: Page, t: TFunction, englishName: string) {
  await openMenuPicker(page, t);
  await page.getByRole('searchbox').fill(englishName);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /\d,\d00/ })
    .click();
  await page.getByRole('button', { name: /담기$|^Add for/ }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function enterSale(page: Page, t: TFunction) {
  await scanWithCamera(page, t, await createBarcode());
  await addItem(page, t, 'Americano');
  await addItem(page, t, 'Salt bread');
  await page.getByRole('button', { name: /7,500/ }).waitFor();
}

async function showReceipt(page: Page, t: TFunction) {
  await enterSale(page, t);
  await page.getByRole('button', { name: /7,500/ }).click();
  await page.getByText(t('counter.result.payment')).waitFor();
}

function openReceiptsScreen(page: Page) {
  return openCounter(page, { routes: [{ name: 'StoreReceipts' }] });
}

async function openReceipts(page: Page) {
  const staff = await signInAs('staff');
  const barcode = await createBarcode();
  const body = { barcode, amount: 10_000 };
  await staff.request('POST /staff/topups', { body, idempotencyKey: randomUUID() });
  await staff.request('POST /staff/payments', {
    body: { barcode, amount: 8_700, rewardUnitCount: 2 },
    idempotencyKey: randomUUID(),
  });
  await openReceiptsScreen(page);
  await page.getByRole('button', { name: /8,700/ }).first().waitFor();
}

captureScreens('counter', [
  {
    name: 'awaiting-scan',
    async show(page, t) {
      await openCounter(page);
      await page.getByText(t('counter.scanner.prompt')).waitFor();
    },
  },
  { name: 'sale', show: enterSale },
  {
    name: 'menu-picker',
    async show(page, t) {
      await openCounter(page);
      await openMenuPicker(page, t);
    },
  },
  { name: 'receipt', show: showReceipt },
  {
    name: 'shortfall',
    async show(page, t) {
      await scanWithCamera(page, t, await createBarcode(10_000));
      await enterSaleAmount(page, 12_500, t);
      await page.getByText(t('counter.sale.takeAtTill')).waitFor();
    },
  },
  {
    name: 'card-sale',
    async show(page, t) {
      const card = await postDevRoute<{ barcode: string }>('/dev/test-cards', { balance: 0 });
      await openCounter(page);
      await page.getByRole('button', { name: t('counter.scanner.useKeyboard') }).click();
      await typeBarcode(page, card.barcode, t);
      await page.getByText(t('counter.scanned.unsold'), { exact: true }).waitFor();
    },
  },
  {
    name: 'camera-denied-offline',
    isState: true,
    async show(page, t) {
      await openCounter(page, { settings: { camera: 'denied' } });
      await page.getByText(t('counter.scanner.denied')).waitFor();
      await changeSettings(page, { connection: 'offline' });
      await page.getByText(t('counter.offline')).waitFor();
    },
  },
  {
    name: 'refusal',
    isState: true,
    async show(page, t) {
      await openCounter(page, { settings: { camera: 'unavailable' } });
      await typeBarcode(page, '8'.repeat(22));
      await page.getByText(t('counter.refusal.titles.BARCODE_INVALID')).waitFor();
    },
  },
  { name: 'recent-transactions', show: openReceipts },
  {
    name: 'refund',
    isState: true,
    async show(page, t) {
      await openReceipts(page);
      await page.getByRole('button', { name: /8,700/ }).first().click();
      await page.getByRole('button', { name: t('counter.reversal.payment.action') }).click();
      await page.getByText(t('counter.reversal.payment.title')).waitFor();
    },
  },

  {
    name: 'menu-picker-no-match',
    isState: true,
    async show(page, t) {
      await openCounter(page);
      await openMenuPicker(page, t);
      await page.getByRole('searchbox').fill('팥빙수');
      await page.getByText(t('counter.picker.empty')).waitFor();
    },
  },
  {
    name: 'topup-invalid',
    isState: true,
    async show(page, t) {
      await scanWithCamera(page, t, await createBarcode());
      await page.getByRole('tab', { name: t('counter.mode.topup') }).click();
      await page.getByRole('textbox', { name: t('counter.topup.amount') }).fill('10500');
      await page.getByRole('button', { name: /10,500/ }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'recent-transactions-empty',
    isState: true,
    async show(page, t) {
      await stubResponse(page, /\/staff\/receipts/, { items: [], nextCursor: null });
      await openReceiptsScreen(page);
      await page.getByText(t('counter.history.emptyTitle')).waitFor();
    },
  },
  captureServerError('quote', /^\/staff\/payments\/quote/, async (page, t) => {
    await openCounter(page);
    await enterSaleAmount(page, 4_500, t);
  }),
  captureServerError('scan', /^\/staff\/scans/, async (page) => {
    await openCounter(page, { settings: { camera: 'unavailable' } });
    await typeBarcode(page, '8'.repeat(22));
  }),
  captureServerError('menu-picker', /^\/menu/, async (page, t) => {
    await openCounter(page);
    await page.getByRole('button', { name: t('counter.sale.addItem') }).click();
  }),
  captureServerError('recent-transactions', /^\/staff\/receipts/, openReceiptsScreen),
  captureLongText('sale', enterSale),
  captureLongText('receipt', showReceipt),
]);
