import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { StackRoute } from '@/testing/routes';

import {
  type Account,
  addPaymentMethod,
  buyCard,
  createMember,
  signInAs,
} from '../support/accounts';
import { changeSettings } from '../support/app';
import { buyLoadedCard, createPhysicalCard, openCards, payInStore } from '../support/cards';
import { captureScreens } from '../support/screenshots';

type CardScreenName = 'CardDetail' | 'Topup' | 'AutoTopup' | 'BalanceTransfer' | 'CashOut';

interface CardOptions {
  balance?: number;
  prepare?: (account: Account, cardId: string) => Promise<unknown>;
}

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

const waitForText = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

const freezeCard = (account: Account, cardId: string) =>
  account.request('POST /cards/{card_id}/freeze', { path: { card_id: cardId } });

const setLongNickname = (account: Account, cardId: string) =>
  account.request('PATCH /cards/{card_id}', {
    path: { card_id: cardId },
    body: { nickname: '출근길에 매일 쓰는 우리 팀 공용카드' },
  });

async function enableAutoTopup(account: Account, cardId: string) {
  const { id: paymentMethodId } = await addPaymentMethod(account);
  await account.request('PUT /cards/{card_id}/autotopup', {
    path: { card_id: cardId },
    body: { mode: 'threshold', threshold: 10_000, amount: 30_000, paymentMethodId, enabled: true },
  });
}

async function createHistory(account: Account, cardId: string) {
  await enableAutoTopup(account, cardId);
  for (const amount of [4_500, 5_800, 7_300]) await payInStore(account, cardId, amount);
}

/** Opens a screen of a new member's only card. */
async function openCardScreen(page: Page, name: CardScreenName, options: CardOptions = {}) {
  const account = await createMember();
  const { id: cardId } = await buyLoadedCard(account, options.balance ?? 50_000);
  await options.prepare?.(account, cardId);
  await openCards(page, account, { name, params: { cardId } });
}

function showSeededScreen(route: StackRoute, getText: (t: TFunction) => string) {
  return async (page: Page, t: TFunction) => {
    await openCards(page, await signInAs('member'), route);
    await waitForText(page, getText(t));
  };
}

async function openTopup(page: Page, t: TFunction, options?: CardOptions) {
  await openCardScreen(page, 'Topup', options);
  await waitForText(page, t('cards.paymentMethods.add'));
}

const submitTopup = (page: Page) =>
  page.getByRole('button', { name: /충전하기|^Top up ₩/ }).click();

captureScreens('cards', [
  {
    name: 'card-list',
    async show(page, t) {
      const account = await createMember();
      await enableAutoTopup(account, (await buyCard(account, 32_000)).id);
      await freezeCard(account, (await buyCard(account, 10_000)).id);
      await buyCard(account, 50_000);
      await openCards(page, account);
      await waitForText(page, t('cards.list.giftable'));
    },
  },
  {
    name: 'card-detail',
    async show(page, t) {
      await openCardScreen(page, 'CardDetail', { prepare: createHistory });
      await waitForText(page, t('cards.history.types.pay'));
    },
  },
  {
    name: 'card-long-text',
    async show(page, t) {
      await openCardScreen(page, 'CardDetail', { balance: 500_000, prepare: setLongNickname });
      await waitForText(page, t('cards.history.types.topup'));
    },
  },
  { name: 'topup', show: (page, t) => openTopup(page, t) },
  {
    name: 'auto-topup',
    async show(page, t) {
      await openCardScreen(page, 'AutoTopup');
      await waitForText(page, t('cards.autoTopup.thresholdLabel'));
    },
  },
  { name: 'buy-card', show: showSeededScreen({ name: 'BuyCard' }, () => '••••') },
  {
    name: 'register-card',
    async show(page, t) {
      const { number, pin } = await createPhysicalCard(30_000);
      await openCards(page, await createMember(), { name: 'RegisterCard' });
      await page.getByLabel(t('cards.register.number')).fill(number);
      await page.getByLabel(t('cards.register.pin')).fill(pin);
    },
  },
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
  {
    name: 'card-list-empty',
    async show(page, t) {
      await openCards(page, await createMember());
      await waitForText(page, t('cards.list.emptyTitle'));
    },
  },
  {
    name: 'card-menu',
    async show(page, t) {
      await openCardScreen(page, 'CardDetail');
      await pressButton(page, t('cards.detail.more'));
    },
  },
  {
    name: 'topup-receipt',
    async show(page, t) {
      await openCardScreen(page, 'CardDetail');
      await pressButton(page, '+');
      await waitForText(page, t('cards.receipt.cancel'));
    },
  },
  {
    name: 'card-frozen',
    async show(page, t) {
      await openCardScreen(page, 'CardDetail', { prepare: freezeCard });
      await waitForText(page, t('cards.detail.frozenNotice'));
    },
  },
  {
    name: 'balance-transfer',
    async show(page, t) {
      await openCardScreen(page, 'BalanceTransfer', {
        prepare: (account, cardId) => freezeCard(account, cardId).then(() => buyCard(account)),
      });
      await waitForText(page, t('cards.transfer.newCard'));
    },
  },
  {
    name: 'cash-out',
    async show(page, t) {
      await openCardScreen(page, 'CashOut', {
        prepare: (account, cardId) => payInStore(account, cardId, 41_500),
      });
      await waitForText(page, t('cards.bankAccount.holder'));
    },
  },
  { name: 'payment-methods', show: showSeededScreen({ name: 'PaymentMethods' }, () => '••••') },
  {
    name: 'closed-cards',
    async show(page) {
      const account = await createMember();
      const card = await buyCard(account, 10_000);
      await payInStore(account, card.id, 10_000);
      await account.request('DELETE /cards/{card_id}', { path: { card_id: card.id } });
      await openCards(page, account, { name: 'ClosedCards' });
      await waitForText(page, card.number.slice(-4));
    },
  },
  {
    name: 'store-receipt',
    isState: true,
    async show(page, t) {
      await openCardScreen(page, 'CardDetail', { prepare: createHistory });
      await pressButton(page, '−7,300');
      await waitForText(page, t('counter.receipt.store'));
    },
  },
  {
    name: 'cash-out-not-eligible',
    isState: true,
    async show(page, t) {
      await openCardScreen(page, 'CashOut', { prepare: createHistory });
      await waitForText(page, t('cards.cashOut.spent'));
    },
  },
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
    name: 'register-card-wrong-pin',
    isState: true,
    async show(page, t) {
      await openCards(page, await createMember(), { name: 'RegisterCard' });
      await page.getByLabel(t('cards.register.number')).fill((await createPhysicalCard(0)).number);
      await page.getByLabel(t('cards.register.pin')).fill('00000000');
      await pressButton(page, t('cards.register.submit'));
      await waitForText(page, t('apiErrors.INVALID_CARD_PIN'));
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
    name: 'card-list-loading',
    isState: true,
    async show(page, t) {
      await page.route('**/cards', () => {});
      await openCards(page, await signInAs('member'));
      await waitForText(page, t('cards.list.title'));
    },
  },
]);
