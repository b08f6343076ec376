import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { StackRoute } from '@/testing/routes';

import { addPaymentMethod, buyCard, createMember, signInAs } from '../support/accounts';
import { changeSettings } from '../support/app';
import { captureError, captureOffline, waitForText } from '../support/captures';
import {
  type CardOptions,
  enableAutoTopup,
  openCards,
  openCardScreen,
  setLongNickname,
} from '../support/cards';
import { captureScreens } from '../support/screenshots';

const TOPUP_SCREEN: StackRoute = { name: 'Topup', params: { cardId: 'card-1' } };

/** Opens a screen that lists the seeded member's payment method. */
async function openSeededScreen(page: Page, route: StackRoute) {
  await openCards(page, await signInAs('member'), route);
  await waitForText(page, '••••');
}

async function openTopup(page: Page, t: TFunction, options?: CardOptions) {
  await openCardScreen(page, 'Topup', options);
  await waitForText(page, t('cards.paymentMethods.add'));
}

const submitTopup = (page: Page) =>
  page.getByRole('button', { name: /충전하기|^Top up ₩/ }).click();

captureScreens('payments', [
  { name: 'topup', show: (page, t) => openTopup(page, t) },
  {
    name: 'auto-topup',
    async show(page, t) {
      await openCardScreen(page, 'AutoTopup');
      await waitForText(page, t('cards.autoTopup.thresholdLabel'));
    },
  },
  { name: 'buy-card', show: (page) => openSeededScreen(page, { name: 'BuyCard' }) },
  {
    name: 'topup-result',
    async show(page, t) {
      await openTopup(page, t);
      await submitTopup(page);
      await waitForText(page, '420,000');
    },
  },
  {
    name: 'topup-limit-refusal',
    async show(page, t) {
      await openTopup(page, t, { balance: 450_000 });
      await page.getByRole('textbox').fill('100000');
      await submitTopup(page);
      await waitForText(page, t('cards.refusal.limitTitle'));
    },
  },
  { name: 'payment-methods', show: (page) => openSeededScreen(page, { name: 'PaymentMethods' }) },
  {
    name: 'auto-topup-monthly',
    isState: true,
    async show(page) {
      await openCardScreen(page, 'AutoTopup');
      await page.getByRole('tab', { name: '매월' }).click();
    },
  },
  {
    name: 'topup-declined',
    isState: true,
    async show(page, t) {
      await openTopup(page, t, { prepare: (account) => addPaymentMethod(account, 'decline') });
      await submitTopup(page);
      await waitForText(page, t('cards.refusal.title'));
    },
  },
  {
    name: 'topup-offline',
    isState: true,
    async show(page, t) {
      await openTopup(page, t);
      await changeSettings(page, { connection: 'offline' });
      await waitForText(page, t('cards.offlineMessage'));
    },
  },
  {
    name: 'payment-method-removal',
    isState: true,
    async show(page, t) {
      const account = await createMember();
      await enableAutoTopup(account, (await buyCard(account)).id);
      await openCards(page, account, { name: 'PaymentMethods' });
      await page
        .getByRole('button', { name: t('common.delete') })
        .first()
        .click();
      await waitForText(page, t('cards.paymentMethods.removeTitle'));
    },
  },
  {
    name: 'topup-long-text',
    isState: true,
    show: (page, t) => openTopup(page, t, { balance: 499_000, prepare: setLongNickname }),
  },
  {
    name: 'auto-topup-off',
    isState: true,
    async show(page, t) {
      await openCardScreen(page, 'AutoTopup', { prepare: setLongNickname });
      await page.getByRole('switch').click();
      await waitForText(page, t('cards.autoTopup.off'));
    },
  },
  {
    name: 'buy-card-invalid-amount',
    isState: true,
    async show(page, t) {
      await openSeededScreen(page, { name: 'BuyCard' });
      await page.getByRole('button', { name: t('cards.amount.custom') }).click();
      await page.getByRole('textbox').fill('12500');
      await page.getByRole('button', { name: '12,500' }).click();
      await page.getByRole('alert').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'buy-card-no-payment-method',
    isState: true,
    async show(page, t) {
      await openCards(page, await createMember(), { name: 'BuyCard' });
      await waitForText(page, t('cards.paymentMethods.add'));
    },
  },
  {
    name: 'payment-methods-empty',
    isState: true,
    async show(page, t) {
      await openCards(page, await createMember(), { name: 'PaymentMethods' });
      await waitForText(page, t('cards.paymentMethods.emptyTitle'));
    },
  },
  captureError('topup', 'member', TOPUP_SCREEN),
  captureError('buy-card', 'member', { name: 'BuyCard' }),
  captureError('payment-methods', 'member', { name: 'PaymentMethods' }),
  captureOffline('buy-card', { name: 'BuyCard' }),
  captureOffline('payment-methods', { name: 'PaymentMethods' }),
]);
