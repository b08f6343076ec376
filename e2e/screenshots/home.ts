import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  buyCard,
  createMember,
  createPhoneNumber,
  LONG_NICKNAME,
  signInAs,
  type Account,
} from '../support/accounts';
import { changeSettings, openApp } from '../support/app';
import { waitForText } from '../support/captures';
import { buyLoadedCard, setLongNickname } from '../support/cards';
import { requestBarcode } from '../support/counter';
import { sendGift } from '../support/gifts';
import { advanceOrder, placeOrder } from '../support/orders';
import { chargeBarcode } from '../support/sales';
import { captureScreens } from '../support/screenshots';

async function openHome(page: Page, t: TFunction, account?: Account) {
  await openApp(page, { account: account ?? (await signInAs('member')) });
  await page.getByRole('img', { name: t('home.barcode.label') }).waitFor();
}

function pressPay(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('app.tabs.pay'), exact: true }).click();
}

/** Completes an order of `unitCount` salt breads while the member looks at Home. */
async function earnOnHome(page: Page, t: TFunction, account: Account, unitCount: number) {
  await placeOrder(account, { 'Salt bread': unitCount });
  await advanceOrder(account, 2);
  await openHome(page, t, account);
  await advanceOrder(account, 1);
}

/** A member with 30 tam and 6 stamps, and enough left for 10 more units. */
async function createRegularMember(): Promise<Account> {
  const account = await createMember({ nickname: '서연' });
  const card = await buyLoadedCard(account, 150_000);
  await chargeBarcode(await requestBarcode(account, card.id), { 'Salt bread': 15 });
  await chargeBarcode(await requestBarcode(account, card.id), { 'Salt bread': 15 });
  return { ...account, user: await account.request('GET /me') };
}

captureScreens('home', [
  { name: 'home', show: async (page, t) => openHome(page, t, await createRegularMember()) },
  {
    name: 'home-scrolled',
    async show(page, t) {
      await openHome(page, t);
      await page.getByRole('heading', { name: t('home.lastOrder') }).hover();
      await page.mouse.wheel(0, 2000);
    },
  },
  {
    name: 'pay-sheet',
    async show(page, t) {
      await openHome(page, t);
      await pressPay(page, t);
      await page.getByRole('button', { name: t('home.pay.renew') }).waitFor();
    },
  },
  {
    name: 'receipt',
    async show(page, t) {
      const account = await createMember();
      const card = await buyCard(account);
      await openHome(page, t, account);
      await chargeBarcode(await requestBarcode(account, card.id), {
        'Caffè latte': 2,
        'Salt bread': 1,
      });
      await page.getByText(t('coupons.stamps.earned', { count: 3 })).waitFor();
      await page.waitForTimeout(500);
    },
  },
  {
    name: 'home-order-and-gift',
    async show(page, t) {
      const identifier = createPhoneNumber();
      const account = await createMember({
        identifier,
        nickname: LONG_NICKNAME,
      });
      await buyCard(account);
      await sendGift(await createMember({ nickname: '모카' }), {
        recipientPhone: identifier,
        message: '',
      });
      await placeOrder(account, { 'Caffè latte': 2 });
      await advanceOrder(account, 2);
      await openHome(page, t, account);
    },
  },
  {
    name: 'home-no-card',
    async show(page, t) {
      await openApp(page, { account: await createMember() });
      await page.getByText(t('home.noCard.title')).waitFor();
    },
  },
  {
    name: 'home-offline',
    async show(page, t) {
      await openHome(page, t, await createRegularMember());
      await changeSettings(page, { connection: 'offline' });
      await page.getByText(t('home.barcode.offline')).waitFor();
    },
  },
  {
    name: 'home-loading',
    isState: true,
    async show(page, t) {
      await page.route('**/home', () => {});
      await openApp(page, { account: await signInAs('member') });
      await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
    },
  },
  {
    name: 'stamp-earned',
    isState: true,
    async show(page, t) {
      await earnOnHome(page, t, await createRegularMember(), 2);
      await page.getByText(t('coupons.stamps.earned', { count: 2 })).waitFor();
    },
  },
  {
    name: 'free-drink-earned',
    async show(page, t) {
      await earnOnHome(page, t, await createRegularMember(), 6);
      await page.getByText(t('coupons.freeDrink.title', { count: 1 })).waitFor();
      await page.waitForTimeout(1000);
    },
  },
  {
    name: 'level-reached',
    async show(page, t) {
      await earnOnHome(page, t, await createRegularMember(), 10);
      await page.getByRole('button', { name: t('common.close') }).click();
      await page.getByText(t('coupons.level.title', { level: 'GOLD' })).waitFor();
    },
  },
  {
    name: 'pay-sheet-no-card',
    isState: true,
    async show(page, t) {
      await openApp(page, { account: await createMember() });
      await pressPay(page, t);
      await page.getByRole('dialog').getByText(t('home.noCard.title')).waitFor();
    },
  },
  {
    name: 'pay-sheet-offline',
    isState: true,
    async show(page, t) {
      await openHome(page, t);
      await changeSettings(page, { connection: 'offline' });
      await pressPay(page, t);
      await page.getByRole('dialog').getByText(t('home.barcode.offline')).waitFor();
    },
  },
  {
    name: 'pay-sheet-long-text',
    isState: true,
    async show(page, t) {
      const account = await createMember();
      await setLongNickname(account, (await buyLoadedCard(account, 500_000)).id);
      await openHome(page, t, account);
      await pressPay(page, t);
      await page.getByRole('button', { name: t('home.pay.renew') }).waitFor();
    },
  },
  {
    name: 'barcode-error',
    isState: true,
    async show(page, t) {
      await page.route('**/barcode', (route) =>
        route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR' } }),
      );
      await openApp(page, { account: await signInAs('member') });
      await waitForText(page, t('home.barcode.unavailable'));
    },
  },
]);
