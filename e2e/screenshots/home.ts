import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  addPaymentMethod,
  buyCard,
  createMember,
  createPhoneNumber,
  signInAs,
  type Account,
} from '../support/accounts';
import { changeSettings, openApp } from '../support/app';
import { requestBarcode } from '../support/counter';
import { sendGift } from '../support/gifts';
import { advanceOrder, placeOrder } from '../support/orders';
import { chargeBarcode } from '../support/sales';
import { captureScreens } from '../support/screenshots';

const COUPON_ROUTES = [{ name: 'MemberTabs' as const }, { name: 'Coupons' as const }];

async function openHome(page: Page, t: TFunction, account?: Account) {
  await openApp(page, { account: account ?? (await signInAs('member')) });
  await page.getByRole('img', { name: t('home.barcode.label') }).waitFor();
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
  const account = await createMember();
  const card = await buyCard(account, 100_000);
  const { id: paymentMethodId } = await addPaymentMethod(account);
  await account.request('POST /cards/{card_id}/topup', {
    path: { card_id: card.id },
    body: { amount: 50_000, paymentMethodId },
    idempotencyKey: randomUUID(),
  });
  await chargeBarcode(await requestBarcode(account, card.id), { 'Salt bread': 15 });
  await chargeBarcode(await requestBarcode(account, card.id), { 'Salt bread': 15 });
  return { ...account, user: await account.request('GET /me') };
}

async function openCoupons(page: Page, t: TFunction) {
  await openApp(page, { account: await signInAs('member'), routes: COUPON_ROUTES });
  await page.getByText(t('coupons.showBarcode')).first().waitFor();
}

captureScreens('home', [
  { name: 'home', show: openHome },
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
      await page.getByRole('button', { name: t('app.tabs.pay'), exact: true }).click();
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
        nickname: '아이스아메리카노만마시는아주긴이름의회원',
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
      await openHome(page, t);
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
]);

captureScreens('coupons', [
  { name: 'coupons', show: openCoupons },
  {
    name: 'coupon-sheet',
    async show(page, t) {
      await openCoupons(page, t);
      await page.getByText(t('coupons.showBarcode')).first().click();
    },
  },
  {
    name: 'coupons-past',
    async show(page, t) {
      await openCoupons(page, t);
      await page.getByRole('tab', { name: t('coupons.tabs.past') }).click();
    },
  },
  {
    name: 'coupons-empty',
    isState: true,
    async show(page, t) {
      await openApp(page, { account: await createMember(), routes: COUPON_ROUTES });
      await page.getByText(t('coupons.empty.title')).waitFor();
    },
  },
]);
