import type { Page } from '@playwright/test';

import {
  buyCard,
  createMember,
  createPhoneNumber,
  readSignInCode,
  signInAs,
} from './support/accounts';
import { changeSettings, openApp } from './support/app';
import { expect, test } from './support/fixtures';

const MY_PAGE = { name: 'MemberTabs', params: { screen: 'MyPage' } } as const;

async function enterSentCode(page: Page, recipient: string) {
  await expect(page.getByText(`받는 곳: ${recipient.slice(0, 3)}`)).toBeVisible();
  await page.getByRole('textbox', { name: '인증번호' }).fill(await readSignInCode(recipient));
}

test('a new member signs up, and is still signed in after a restart', async ({ page }) => {
  const phoneNumber = createPhoneNumber();
  await openApp(page, { preferences: { hasSeenPermissionNotice: false } });
  await page.getByRole('button', { name: '확인했어요' }).click();

  await page.getByRole('textbox', { name: '휴대폰 번호' }).fill(phoneNumber);
  await page.getByRole('button', { name: '인증번호 받기' }).click();
  await enterSentCode(page, phoneNumber);
  await page.getByRole('textbox', { name: '닉네임' }).fill('첫손님');
  await page.getByRole('checkbox', { name: '모두 동의해요' }).click();
  await page.getByRole('button', { name: '한잔 시작하기' }).click();
  await expect(page.getByRole('tab', { name: '홈' })).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: '마이' }).click();
  await expect(page.getByText('첫손님', { exact: true })).toBeVisible();
});

test('an offline cold start shows the cached balance, and recovers by itself', async ({ page }) => {
  const account = await createMember();
  await buyCard(account, 37_000);
  await openApp(page, { account });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('37000');

  await changeSettings(page, { connection: 'offline' });
  await page.reload();

  await expect(page.getByText(/기준 잔액/)).toBeVisible();
  await expect(page.getByText('37,000')).toBeVisible();
  await expect(page.getByText('바코드를 만들 수 없어요')).toBeVisible();

  await changeSettings(page, { connection: 'online' });

  await expect(page.getByRole('img', { name: /바코드/ })).toBeVisible();
});

test('acceptance 12: with the lock on, reopening the app prompts before Home', async ({ page }) => {
  await openApp(page, { account: await createMember(), routes: [MY_PAGE] });
  await page.getByRole('switch', { name: '생체 인증 잠금' }).click();
  await expect
    .poll(() => page.evaluate(() => sessionStorage.session))
    .toContain('"biometricLock":true');

  await changeSettings(page, { biometrics: 'failure' });
  await page.reload();

  await expect(page.getByText('앱이 잠겨 있어요')).toBeVisible();
  await expect(page.getByText('새회원')).toHaveCount(0);

  await changeSettings(page, { biometrics: 'success' });
  await page.getByRole('button', { name: '잠금 해제' }).click();

  await expect(page.getByRole('tab', { name: '홈' })).toBeVisible();
});

test('a profile photo is uploaded and shown', async ({ page }) => {
  await openApp(page, { account: await createMember(), routes: [MY_PAGE] });
  await page.getByRole('button', { name: '프로필 사진 바꾸기' }).click();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: '앨범에서 고르기' }).click();
  await (await fileChooser).setFiles('assets/brand/icon.png');

  await expect(page.locator('img[src*="/media/"]')).toBeVisible();
});

test('a member replaces their phone number with two codes', async ({ page }) => {
  const [oldNumber, newNumber] = [createPhoneNumber(), createPhoneNumber()];
  const account = await createMember({ identifier: oldNumber });
  await openApp(page, { account, routes: [{ name: 'EditProfile' }] });

  await page.getByRole('button', { name: /휴대폰 번호/ }).click();
  await page.getByRole('textbox', { name: '휴대폰 번호' }).fill(newNumber);
  await page.getByRole('button', { name: '인증번호 받기' }).click();
  await enterSentCode(page, oldNumber);
  await expect(page.getByText('새 연락처 확인')).toBeVisible();
  await enterSentCode(page, newNumber);

  await expect(page.getByRole('button', { name: newNumber.slice(-4) })).toBeVisible();
});

test('a device that another one signs out returns to sign-in at once', async ({
  page,
  secondPage,
}) => {
  const identifier = createPhoneNumber();
  await openApp(secondPage, { account: await createMember({ identifier }) });
  await expect(secondPage.getByRole('tab', { name: '홈' })).toBeVisible();
  await openApp(page, {
    account: await createMember({ identifier }),
    routes: [{ name: 'Devices' }],
  });

  await page.getByRole('button', { name: /로그아웃/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: '로그아웃' }).click();

  await expect(secondPage.getByText('반가워요')).toBeVisible();
});

test('a member with a balance deletes the account without losing it', async ({ page }) => {
  const account = await createMember();
  await buyCard(account, 23_000);
  const accountNumber = createPhoneNumber();
  await openApp(page, { account, routes: [MY_PAGE] });

  await page.getByRole('button', { name: '회원 탈퇴' }).click();
  await page.getByRole('button', { name: /^은행/ }).click();
  await page.getByRole('radio', { name: /신한/ }).click();
  await page.getByRole('textbox', { name: '계좌 번호' }).fill(accountNumber);
  await page.getByRole('textbox', { name: '예금주' }).fill('새회원');
  await page.getByRole('button', { name: '잔액 환불받고 탈퇴하기' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '탈퇴하기' }).click();

  await expect(page.getByText('탈퇴 신청을 받았어요')).toBeVisible();
  const operator = await signInAs('operator');
  const { items } = await operator.request('GET /admin/cash-outs');
  const cashOuts = items.map(({ cashOut }) => cashOut);
  expect(cashOuts).toContainEqual(expect.objectContaining({ amount: 23_000, accountNumber }));
});
