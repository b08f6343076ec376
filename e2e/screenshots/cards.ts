import type { Page } from '@playwright/test';

import type { StackRoute } from '@/testing/routes';

import { type Account, buyCard, createMember, signInAs } from '../support/accounts';
import { captureError, captureOffline, waitForText } from '../support/captures';
import {
  createPhysicalCard,
  enableAutoTopup,
  openCards,
  openCardScreen,
  payInStore,
  setLongNickname,
} from '../support/cards';
import { captureScreens } from '../support/screenshots';

const CARD_DETAIL: StackRoute = { name: 'CardDetail', params: { cardId: 'card-1' } };

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

const freezeCard = (account: Account, cardId: string) =>
  account.request('POST /cards/{card_id}/freeze', { path: { card_id: cardId } });

async function createHistory(account: Account, cardId: string) {
  await enableAutoTopup(account, cardId);
  for (const amount of [4_500, 5_800, 7_300]) await payInStore(account, cardId, amount);
}

captureScreens('cards', [
  {
    name: 'card-list',
    async show(page, t) {
      const account = await createMember();
      await enableAutoTopup(account, (await buyCard(account, 32_000)).id);
      await freezeCard(account, (await buyCard(account, 10_000, 'bojagi')).id);
      await buyCard(account, 50_000, 'persimmon');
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
    name: 'card-list-loading',
    isState: true,
    async show(page, t) {
      await page.route('**/cards', () => {});
      await openCards(page, await signInAs('member'));
      await waitForText(page, t('cards.list.title'));
    },
  },
  {
    name: 'card-list-long-text',
    isState: true,
    async show(page, t) {
      const account = await createMember();
      await setLongNickname(account, (await buyCard(account, 100_000)).id);
      await setLongNickname(account, (await buyCard(account, 100_000, 'mountains')).id);
      await openCards(page, account);
      await waitForText(page, t('cards.list.giftable'));
    },
  },
  {
    name: 'card-rename',
    isState: true,
    async show(page, t) {
      await openCardScreen(page, 'CardDetail');
      await pressButton(page, t('cards.detail.more'));
      await pressButton(page, t('cards.detail.rename'));
      await waitForText(page, t('cards.detail.renameHint'));
    },
  },
  {
    name: 'card-freeze-confirmation',
    isState: true,
    async show(page, t) {
      await openCardScreen(page, 'CardDetail');
      await pressButton(page, t('cards.detail.freeze'));
      await waitForText(page, t('cards.detail.freezeTitle'));
    },
  },
  {
    name: 'closed-cards-empty',
    isState: true,
    async show(page, t) {
      await openCards(page, await createMember(), { name: 'ClosedCards' });
      await waitForText(page, t('cards.closed.emptyTitle'));
    },
  },
  captureError('card-detail', 'member', CARD_DETAIL),
  captureError('closed-cards', 'member', { name: 'ClosedCards' }),
  captureOffline('card-detail', CARD_DETAIL),
  captureOffline('card-list', { name: 'MemberTabs', params: { screen: 'Cards' } }),
]);
