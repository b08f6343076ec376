import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildPage } from '@/testing/fixtures/account';
import { buildCoupon } from '@/testing/fixtures/orders';

import { createMember, signInAs } from '../support/accounts';
import { openApp } from '../support/app';
import { captureError, waitForText } from '../support/captures';
import { captureScreens } from '../support/screenshots';
import { stubResponse } from '../support/stubs';

const COUPON_ROUTES = [{ name: 'MemberTabs' as const }, { name: 'Coupons' as const }];

async function openCoupons(page: Page, t: TFunction) {
  await openApp(page, { account: await signInAs('member'), routes: COUPON_ROUTES });
  await page.getByText(t('coupons.showBarcode')).first().waitFor();
}

async function openLongCoupons(page: Page, t: TFunction) {
  const name = '한잔 10주년 기념 전국 매장 단골손님 감사 이벤트 특별 할인 쿠폰';
  const expiresAt = new Date(Date.now() + 2 * 86_400_000).toISOString();
  const coupons = [
    buildCoupon({ name, expiresAt, value: 100_000 }),
    buildCoupon({
      id: 'drink',
      name,
      expiresAt,
      kind: 'free_drink',
      value: 12_000,
      source: 'level',
    }),
  ];
  await stubResponse(page, /\/coupons\?/, buildPage(coupons));
  await openCoupons(page, t);
}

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
  {
    name: 'coupons-past-empty',
    isState: true,
    async show(page, t) {
      await openApp(page, { account: await createMember(), routes: COUPON_ROUTES });
      await page.getByRole('tab', { name: t('coupons.tabs.past') }).click();
      await waitForText(page, t('coupons.emptyPast.title'));
    },
  },
  { name: 'coupons-long-text', isState: true, show: openLongCoupons },
  {
    name: 'coupon-sheet-long-text',
    isState: true,
    async show(page, t) {
      await openLongCoupons(page, t);
      await page.getByText(t('coupons.showBarcode')).first().click();
    },
  },
  captureError('coupons', 'member', { name: 'Coupons' }),
]);
