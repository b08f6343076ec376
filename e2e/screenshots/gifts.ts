import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { StackRoute } from '@/testing/routes';

import {
  type Account,
  buyCard,
  createMember,
  createPhoneNumber,
  LONG_NICKNAME,
} from '../support/accounts';
import { openApp, type OpenAppOptions } from '../support/app';
import { captureError, captureOffline, waitForText } from '../support/captures';
import { buyLoadedCard } from '../support/cards';
import { API_URL } from '../support/environment';
import { sendGift } from '../support/gifts';
import { captureScreens } from '../support/screenshots';

const MESSAGE = '생일 축하해!\n바쁜 날에도 커피 한잔은 꼭 챙겨.';
const LONG_GIFT = {
  nickname: LONG_NICKNAME,
  message: '올해도 정말 고생 많았어, 고마워! '.repeat(5),
};
const UNKNOWN_CLAIM_CODE = 'A'.repeat(21);
const CLAIM_SCREEN: StackRoute = { name: 'GiftClaim', params: { claimCode: UNKNOWN_CLAIM_CODE } };

function openScreen(page: Page, account: Account, route: StackRoute, options?: OpenAppOptions) {
  return openApp(page, { account, routes: [{ name: 'MemberTabs' }, route], ...options });
}

async function createGift({ nickname = '모카홀릭', message = MESSAGE } = {}) {
  const recipientPhone = createPhoneNumber();
  const sender = await createMember({ nickname });
  const recipient = await createMember({ identifier: recipientPhone });
  const gift = await sendGift(sender, { recipientPhone, message });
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

/** The page relies on a phone's Korean font, which the machine that runs the browser may lack. */
async function openLinkPage(page: Page) {
  await page.goto(`${API_URL}/g/${UNKNOWN_CLAIM_CODE}`);
  await page.evaluate(
    async (base64) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      document.fonts.add(await new FontFace('Pretendard', bytes).load());
    },
    readFileSync('assets/fonts/Pretendard-Medium.otf', 'base64'),
  );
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
    show: async (page) => openGift(page, await createMember(), UNKNOWN_CLAIM_CODE),
  },
  { name: 'link-page', show: openLinkPage },
  {
    name: 'claim-long-text',
    async show(page) {
      const { recipient, gift } = await createGift(LONG_GIFT);
      await openGift(page, recipient, gift.claimCode);
    },
  },
  {
    name: 'list-long-text',
    isState: true,
    async show(page, t) {
      await openScreen(page, (await createGift(LONG_GIFT)).recipient, { name: 'GiftList' });
      await waitForText(page, t('gifts.list.open'));
    },
  },
  {
    name: 'claim-limit-refusal',
    isState: true,
    async show(page, t) {
      const { recipient, gift } = await createGift();
      await buyLoadedCard(recipient, 480_000);
      await openGift(page, recipient, gift.claimCode);
      await page.getByRole('button', { name: t('gifts.claim.accept') }).click();
      await waitForText(page, t('gifts.claim.limitTitle'));
    },
  },
  {
    name: 'cancel-confirmation',
    isState: true,
    async show(page, t) {
      const { sender, gift } = await createGift();
      await openGift(page, sender, gift.claimCode);
      await page.getByRole('button', { name: t('gifts.cancel.action') }).click();
      await waitForText(page, t('gifts.cancel.title'));
    },
  },
  captureError('compose', 'member', { name: 'GiftCompose' }),
  captureError('list', 'member', { name: 'GiftList' }),
  captureError('claim', 'member', CLAIM_SCREEN),
  captureOffline('compose', { name: 'GiftCompose' }),
  captureOffline('claim', CLAIM_SCREEN),
]);
