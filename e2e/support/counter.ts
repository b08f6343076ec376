import { BinaryBitmap, Code128Reader, HybridBinarizer, RGBLuminanceSource } from '@zxing/library';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { PNG } from 'pngjs';

import { i18n } from '@/lib/i18n';

import { type Account, signInAs } from './accounts';
import { openApp, type OpenAppOptions } from './app';

const KOREAN = i18n.getFixedT('ko');

export async function openCounter(page: Page, options?: OpenAppOptions): Promise<void> {
  await openApp(page, {
    account: await signInAs('staff'),
    routes: [{ name: 'StaffTabs', params: { screen: 'Counter' } }],
    ...options,
  });
}

export async function requestBarcode(account: Account, cardId: string): Promise<string> {
  const path = { card_id: cardId };
  return (await account.request('POST /cards/{card_id}/barcode', { path })).barcode;
}

/** Types the barcode and Enter, as a keyboard-style scanner does. The field must be showing. */
export async function typeBarcode(page: Page, barcode: string, t: TFunction = KOREAN) {
  const field = page.getByRole('textbox', { name: t('counter.scanner.label') });
  await field.pressSequentially(barcode);
  await field.press('Enter');
}

export async function enterSaleAmount(page: Page, amount: number, t: TFunction = KOREAN) {
  await page.getByRole('button', { name: t('counter.sale.enterAmount') }).click();
  await page.getByRole('textbox', { name: t('counter.sale.amount') }).fill(String(amount));
}

/**
 * Reads the payment barcode from a screenshot with ZXing. The screenshot is cropped, because
 * ZXing's JavaScript port fails on a row that has anything dark before the start pattern.
 * Use `deviceScaleFactor: 2`: at 1, which no phone has, a thin bar is under two pixels wide.
 */
export async function decodeScreenBarcode(page: Page): Promise<string> {
  const barcode = page.getByRole('img', { name: KOREAN('home.barcode.label') }).last();
  const { data, width, height } = PNG.sync.read(await barcode.screenshot());
  const greenChannel = Uint8ClampedArray.from(data.filter((_value, index) => index % 4 === 1));
  const source = new RGBLuminanceSource(greenChannel, width, height);
  return new Code128Reader().decode(new BinaryBitmap(new HybridBinarizer(source))).getText();
}
