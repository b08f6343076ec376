import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { MAX_TOPUP_AMOUNT } from '@/lib/cards/limits';
import type { StackRoute } from '@/testing/routes';

import {
  type Account,
  addPaymentMethod,
  buyCard,
  createMember,
  postDevRoute,
  signInAs,
} from './accounts';
import { openApp } from './app';
import { requestBarcode } from './counter';

/** Opens the Cards tab, with `routes` on top of it. */
export function openCards(page: Page, account: Account, ...routes: StackRoute[]) {
  return openApp(page, {
    account,
    routes: [{ name: 'MemberTabs', params: { screen: 'Cards' } }, ...routes],
  });
}

/** A physical card that nobody has registered. A `balance` of 0 leaves it unsold. */
export function createPhysicalCard(balance: number) {
  return postDevRoute<{ number: string; pin: string; barcode: string }>('/dev/test-cards', {
    balance,
  });
}

/** Buys a card and tops it up until it holds `balance`, which may exceed one top-up. */
export async function buyLoadedCard(account: Account, balance: number) {
  let card = await buyCard(account, Math.min(balance, MAX_TOPUP_AMOUNT));
  const { id: paymentMethodId } = await addPaymentMethod(account);
  while (card.balance < balance) {
    card = await account.request('POST /cards/{card_id}/topup', {
      path: { card_id: card.id },
      body: { amount: Math.min(balance - card.balance, MAX_TOPUP_AMOUNT), paymentMethodId },
      idempotencyKey: randomUUID(),
    });
  }
  return card;
}

/** Pays `amount` from the card at the test staff's counter. */
export async function payInStore(account: Account, cardId: string, amount: number) {
  const staff = await signInAs('staff');
  const barcode = await requestBarcode(account, cardId);
  await staff.request('POST /staff/payments', {
    body: { barcode, amount },
    idempotencyKey: randomUUID(),
  });
}

export function setLongNickname(account: Account, cardId: string) {
  return account.request('PATCH /cards/{card_id}', {
    path: { card_id: cardId },
    body: { nickname: '출근길에 매일 쓰는 우리 팀 공용카드' },
  });
}

export async function enableAutoTopup(account: Account, cardId: string) {
  const { id: paymentMethodId } = await addPaymentMethod(account);
  await account.request('PUT /cards/{card_id}/autotopup', {
    path: { card_id: cardId },
    body: { mode: 'threshold', threshold: 10_000, amount: 30_000, paymentMethodId, enabled: true },
  });
}

type CardScreenName = 'CardDetail' | 'Topup' | 'AutoTopup' | 'BalanceTransfer' | 'CashOut';

export interface CardOptions {
  balance?: number;
  prepare?: (account: Account, cardId: string) => Promise<unknown>;
}

/** Opens a screen of a new member's only card. */
export async function openCardScreen(page: Page, name: CardScreenName, options: CardOptions = {}) {
  const account = await createMember();
  const { id: cardId } = await buyLoadedCard(account, options.balance ?? 50_000);
  await options.prepare?.(account, cardId);
  await openCards(page, account, { name, params: { cardId } });
}
