import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { MAX_TOPUP_AMOUNT } from '@/lib/cards/limits';
import type { StackRoute } from '@/testing/routes';

import { type Account, addPaymentMethod, buyCard, postDevRoute, signInAs } from './accounts';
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
