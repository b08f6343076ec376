import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  addPaymentMethod,
  createMember,
  createPhoneNumber,
  readSignInCode,
} from './support/accounts';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { sendGift } from './support/gifts';

async function verifyPhoneNumber(page: Page, phoneNumber: string) {
  await page.getByRole('textbox', { name: '휴대폰 번호' }).fill(phoneNumber);
  await page.getByRole('button', { name: '인증번호 받기' }).click();
  const codeField = page.getByRole('textbox', { name: '인증번호' });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(phoneNumber));
}

test('a gift goes from a member to one who signs up through its link', async ({
  page,
  secondPage: recipientPage,
}) => {
  const recipientPhone = createPhoneNumber();
  const sender = await createMember({ nickname: '모카홀릭' });
  await addPaymentMethod(sender);
  await openApp(page, {
    account: sender,
    routes: [{ name: 'MemberTabs' }, { name: 'GiftCompose' }],
  });
  await page.getByRole('textbox', { name: '받는 사람' }).fill(recipientPhone);
  await page.getByRole('textbox', { name: '메시지' }).fill('첫 출근 축하해!');
  await page.getByRole('button', { name: '30,000원 선물하기' }).click();
  await page.getByRole('button', { name: '30,000원 결제하고 보내기' }).click();
  const sharedText = await page.getByTestId('system-banner').innerText();
  await page.getByRole('button', { name: '보낸 선물 보기' }).click();

  await openApp(recipientPage, { link: sharedText.match(/\/g\/\w{21}/)?.[0] });
  await verifyPhoneNumber(recipientPage, recipientPhone);
  await recipientPage.getByRole('textbox', { name: '닉네임' }).fill('신입');
  await recipientPage.getByRole('checkbox', { name: '모두 동의해요' }).click();
  await recipientPage.getByRole('button', { name: '한잔 시작하기' }).click();
  await expect(recipientPage.getByRole('heading', { name: /모카홀릭님이/ })).toBeVisible();
  await recipientPage.getByRole('button', { name: '선물 받기', exact: true }).click();
  await recipientPage.getByRole('button', { name: '카드 보기' }).click();

  await expect(recipientPage.getByText('+30,000').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('받음', { exact: true })).toBeVisible();
});

test("an e-mail member adds the gift's phone number and accepts it", async ({ page }) => {
  const recipientPhone = createPhoneNumber();
  const { claimCode } = await sendGift(await createMember(), { recipientPhone });
  const account = await createMember({ identifier: `${randomUUID()}@example.com` });
  await openApp(page, { account, link: `/g/${claimCode}` });

  await page.getByRole('button', { name: '휴대폰 번호 추가하기' }).click();
  await verifyPhoneNumber(page, recipientPhone);
  await page.getByRole('button', { name: '선물 받기', exact: true }).click();

  await expect(page.getByRole('button', { name: '카드 보기' })).toBeVisible();
  expect((await account.request('GET /cards')).items).toMatchObject([{ balance: 30_000 }]);
});
