import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { StackRoute } from '@/testing/routes';

import { type Account, buyCard, createMember, createPhoneNumber } from '../support/accounts';
import { openApp, type OpenAppOptions } from '../support/app';
import { API_URL } from '../support/environment';
import { sendGift } from '../support/gifts';
import { captureScreens } from '../support/screenshots';

const MESSAGE = '생일 축하해!\n바쁜 날에도 커피 한잔은 꼭 챙겨.';

function openScreen(page: Page, account: Account, route: StackRoute, options?: OpenAppOptions) {
  return openApp(page, { account, routes: [{ name: 'MemberTabs' }, route], ...options });
}

async function createGift() {
  const recipientPhone = createPhoneNumber();
  const sender = await createMember({ nickname: '모카홀릭' });
  const recipient = await createMember({ identifier: recipientPhone });
  const gift = await sendGift(sender, { recipientPhone, message: MESSAGE });
  return { sender, recipient, recipientPhone, gift, path: { claim_code: gift.claimCode } };
}

async function openGift(page: Page, account: Account, claimCode: string) {
  await openScreen(page, account, { name: 'GiftClaim', params: { claimCode } });
  await page.getByRole('heading').last().waitFor();
}

async function openContacts(page: Page, t: TFunction, options?: OpenAppOptions) {
  const account = await createMember({ nickname: '라떼러버' });
  await buyCard(account);
  await openScreen(page, account, { name: 'GiftCompose' }, options);
  await page.getByRole('button', { name: t('gifts.compose.contacts') }).click();
}

async function fillGift(page: Page, t: TFunction) {
  await openContacts(page, t);
  await page.getByRole('button', { name: /동생/ }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByRole('textbox', { name: t('gifts.compose.message') }).fill(MESSAGE);
}

async function reviewGift(page: Page, t: TFunction) {
  await fillGift(page, t);
  await page
    .getByRole('button', { name: /30,000/ })
    .last()
    .click();
  await page.getByText('테스트 신용카드').waitFor();
}

captureScreens('gifts', [
  { name: 'compose', show: fillGift },
  {
    name: 'compose-own-card-invalid',
    isState: true,
    async show(page, t) {
      const account = await createMember();
      const card = await buyCard(account);
      await openScreen(page, account, { name: 'GiftCompose', params: { cardId: card.id } });
      await page.getByRole('button', { name: '50,000원 선물하기' }).click();
      await page.getByText(t('gifts.compose.invalidPhone')).waitFor();
    },
  },
  {
    name: 'contacts',
    async show(page, t) {
      await openContacts(page, t);
      await page.getByText('동생').waitFor();
    },
  },
  {
    name: 'contacts-denied',
    isState: true,
    async show(page, t) {
      await openContacts(page, t, { settings: { contacts: 'denied' } });
      await page.getByText(t('gifts.contacts.denied.title')).waitFor();
    },
  },
  { name: 'review', show: reviewGift },
  {
    name: 'sent',
    async show(page, t) {
      await reviewGift(page, t);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /30,000/ })
        .click();
      await page.getByTestId('system-banner').click();
    },
  },
  {
    name: 'list-sent',
    async show(page, t) {
      const { sender, recipient, recipientPhone, path } = await createGift();
      await recipient.request('POST /gifts/{claim_code}/claim', { path });
      await sendGift(sender, { recipientPhone, design: 'thank-you', message: '어제 고마웠어!' });
      await openScreen(page, sender, { name: 'GiftList', params: { tab: 'sent' } });
      await page.getByText(t('gifts.share.again')).waitFor();
    },
  },
  {
    name: 'list-received',
    isState: true,
    async show(page, t) {
      await openScreen(page, (await createGift()).recipient, { name: 'GiftList' });
      await page.getByText(t('gifts.list.open')).waitFor();
    },
  },
  {
    name: 'list-empty',
    isState: true,
    async show(page, t) {
      await openScreen(page, await createMember(), { name: 'GiftList' });
      await page.getByText(t('gifts.list.received.emptyTitle')).waitFor();
    },
  },
  {
    name: 'claim',
    async show(page) {
      const { recipient, gift } = await createGift();
      await openGift(page, recipient, gift.claimCode);
    },
  },
  {
    name: 'claim-accepted',
    isState: true,
    async show(page, t) {
      const { recipient, gift } = await createGift();
      await openGift(page, recipient, gift.claimCode);
      await page.getByRole('button', { name: t('gifts.claim.accept') }).click();
      await page.getByText(t('gifts.claim.openCard')).waitFor();
    },
  },
  {
    name: 'claim-as-sender',
    isState: true,
    async show(page) {
      const { sender, gift } = await createGift();
      await openGift(page, sender, gift.claimCode);
    },
  },
  {
    name: 'claim-cancelled',
    isState: true,
    async show(page) {
      const { sender, recipient, gift, path } = await createGift();
      await sender.request('POST /gifts/{claim_code}/cancel', { path });
      await openGift(page, recipient, gift.claimCode);
    },
  },
  {
    name: 'claim-wrong-recipient',
    isState: true,
    show: async (page) => openGift(page, await createMember(), (await createGift()).gift.claimCode),
  },
  {
    name: 'claim-not-found',
    isState: true,
    show: async (page) => openGift(page, await createMember(), 'A'.repeat(21)),
  },
  {
    name: 'link-page',
    show: (page) => page.goto(`${API_URL}/g/${'A'.repeat(21)}`),
  },
]);
