import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { OrderRequest } from '@/lib/api/orders';
import type { StackRoute } from '@/testing/routes';

import { addPaymentMethod, buyCard, createMember, signInAs } from '../support/accounts';
import { changeSettings, openApp, type OpenAppOptions } from '../support/app';
import { findStoreId } from '../support/catalog';
import { LONG_ADDRESS, LONG_NOTE } from '../support/longText';
import {
  advanceOrder,
  DELIVERY_ADDRESS,
  openCheckout,
  openOrder,
  placeOrder,
} from '../support/orders';
import { captureScreens } from '../support/screenshots';
import { captureLongText, captureServerError } from '../support/captures';

const QUANTITIES = { 'Caffè latte': 2, 'Salt bread': 1 };
const FAR_STORE_NAME = '강남대로점';
const { address: deliveryAddress, ...deliveryPoint } = DELIVERY_ADDRESS;

async function createCardholder(balance = 50_000) {
  const account = await createMember();
  await buyCard(account, balance);
  return account;
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

async function showSeededCheckout(page: Page, t: TFunction) {
  await openCheckout(page, await signInAs('member'), QUANTITIES);
  await getButton(page, t('orders.coupon.apply')).waitFor();
}

async function showShortfall(page: Page, t: TFunction) {
  await openCheckout(page, await createCardholder(10_000), QUANTITIES);
  await getButton(page, t('orders.paySource.split')).waitFor();
}

function createOrderCapture(stepCount: number, overrides: Partial<OrderRequest> = {}) {
  return async (page: Page, t: TFunction) => {
    const account = await createCardholder();
    const order = await placeOrder(account, QUANTITIES, overrides);
    await advanceOrder(account, stepCount);
    await openOrder(page, account, order.id);
    await page.getByText(t('orders.receipt.total')).waitFor();
  };
}

async function showHistory(page: Page, t: TFunction) {
  await openApp(page, { account: await signInAs('member'), routes: [{ name: 'OrderHistory' }] });
  await page.getByText(t('orders.history.reorder')).first().waitFor();
}

async function showUnknownOrder(page: Page, options?: OpenAppOptions) {
  const routes: StackRoute[] = [{ name: 'OrderStatus', params: { orderId: randomUUID() } }];
  await openApp(page, { ...options, account: await createMember(), routes });
}

captureScreens('orders', [
  { name: 'checkout', show: showSeededCheckout },
  {
    name: 'checkout-coupon',
    async show(page, t) {
      await showSeededCheckout(page, t);
      await getButton(page, t('orders.coupon.apply')).click();
      await page.getByText(t('orders.receipt.discount')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'checkout-coupon-sheet',
    isState: true,
    async show(page, t) {
      await showSeededCheckout(page, t);
      await page.getByText(t('orders.coupon.title'), { exact: true }).last().click();
    },
  },
  { name: 'checkout-shortfall', show: showShortfall },
  {
    name: 'checkout-topup',
    async show(page, t) {
      await showShortfall(page, t);
      await getButton(page, t('orders.shortfall.topup')).last().click();
    },
  },
  {
    name: 'checkout-split',
    async show(page, t) {
      await showShortfall(page, t);
      await getButton(page, t('orders.paySource.split')).click();
      await page.getByText(t('orders.receipt.subtotal')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'checkout-split-amount',
    isState: true,
    async show(page, t) {
      await showSeededCheckout(page, t);
      await page.getByRole('switch').click();
      await page.getByRole('textbox', { name: t('orders.paySource.cardShare') }).fill('8000');
    },
  },
  {
    name: 'checkout-delivery-without-card',
    isState: true,
    async show(page, t) {
      const cart = { mode: 'delivery', address: DELIVERY_ADDRESS } as const;
      await openCheckout(page, await createMember(), { Americano: 1 }, cart);
      await page.getByText(t('orders.earn.reason.no_card')).waitFor();
    },
  },
  {
    name: 'checkout-far-store',
    isState: true,
    async show(page, t) {
      const account = await createCardholder();
      const storeId = await findStoreId(account, FAR_STORE_NAME);
      await openCheckout(page, account, QUANTITIES, { storeId });
      await getButton(page, t('orders.checkout.pay')).click();
      await getButton(page, t('orders.farStore.confirm')).waitFor();
    },
  },
  {
    name: 'checkout-out-of-range',
    isState: true,
    async show(page, t) {
      const address = { address: '강원 인제군 북면 백담로 746', lat: 38.165, lng: 128.374 };
      await openCheckout(page, await createCardholder(), QUANTITIES, { mode: 'delivery', address });
      await page.getByText(t('orders.fix.changeStore')).waitFor();
    },
  },
  {
    name: 'checkout-declined',
    isState: true,
    async show(page, t) {
      const account = await createMember();
      await addPaymentMethod(account, 'decline');
      await openCheckout(page, account, QUANTITIES);
      await getButton(page, t('orders.checkout.pay')).click();
      await getButton(page, t('orders.fix.changeMethod')).waitFor();
    },
  },
  {
    name: 'checkout-offline',
    isState: true,
    async show(page, t) {
      await showSeededCheckout(page, t);
      await changeSettings(page, { connection: 'offline' });
      await page.getByText(t('orders.checkout.offline')).waitFor();
    },
  },
  {
    name: 'cart-empty',
    async show(page, t) {
      await openCheckout(page, await createMember(), {});
      await page.getByText(t('orders.cart.suggestions')).waitFor();
    },
  },
  { name: 'status-placed', show: createOrderCapture(0) },
  { name: 'status-ready', show: createOrderCapture(2) },
  { name: 'status-drive', show: createOrderCapture(1, { mode: 'drive', plate: '152가 3018' }) },
  {
    name: 'status-delivery',
    isState: true,
    show: createOrderCapture(3, { mode: 'delivery', deliveryAddress, ...deliveryPoint }),
  },
  {
    name: 'receipt',
    async show(page, t) {
      await createOrderCapture(3, { note: '빨대는 빼 주세요' })(page, t);
      await page.getByText(t('orders.receipt.orderedAt')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'status-rejected',
    isState: true,
    async show(page) {
      const account = await createCardholder();
      const order = await placeOrder(account, QUANTITIES);
      const staff = await signInAs('staff');
      await staff.request('POST /staff/orders/{order_id}/status', {
        path: { order_id: order.id },
        body: { status: 'rejected', reason: '재료가 모두 떨어졌어요' },
      });
      await openOrder(page, account, order.id);
      await page.getByText('재료가 모두 떨어졌어요').waitFor();
    },
  },
  {
    name: 'history',
    show: showHistory,
  },
  {
    name: 'history-empty',
    isState: true,
    async show(page, t) {
      await openApp(page, { account: await createMember(), routes: [{ name: 'OrderHistory' }] });
      await page.getByText(t('orders.history.emptyTitle')).waitFor();
    },
  },

  {
    name: 'status-cancel',
    isState: true,
    async show(page, t) {
      await createOrderCapture(0)(page, t);
      await getButton(page, t('orders.progress.cancel.action')).click();
      await page.getByText(t('orders.progress.cancel.title')).waitFor();
    },
  },
  {
    name: 'status-offline',
    isState: true,
    async show(page, t) {
      await showUnknownOrder(page, { settings: { connection: 'offline' } });
      await page.getByText(t('common.offline.title')).waitFor();
    },
  },
  captureServerError('status', /^\/orders/, (page) => showUnknownOrder(page)),
  captureServerError('checkout', /^\/orders\/quote/, async (page) =>
    openCheckout(page, await createCardholder(), QUANTITIES),
  ),
  captureLongText('checkout', showSeededCheckout),
  captureLongText('status', createOrderCapture(2)),
  captureLongText('receipt', async (page, t) => {
    const delivery = { mode: 'delivery', deliveryAddress: LONG_ADDRESS, ...deliveryPoint } as const;
    await createOrderCapture(4, { ...delivery, note: LONG_NOTE })(page, t);
    await page.getByText(LONG_NOTE).scrollIntoViewIfNeeded();
  }),
  captureLongText('history', showHistory),
]);
