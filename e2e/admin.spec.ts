import type { Page } from '@playwright/test';

import { formatCardNumber } from '@/lib/format';

import { buyCard, createMember, createPhoneNumber } from './support/accounts';
import { createLeavingMember, createNickname, openAdmin, pressButton } from './support/admin';
import { STAFF_STORE_NAME } from './support/catalog';
import { expect, test } from './support/fixtures';

function confirmDialog(page: Page, name: string): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}

async function findMember(page: Page, query: string, nickname: string): Promise<void> {
  await page.getByRole('searchbox').last().fill(query);
  await pressButton(page, new RegExp(nickname));
}

test('support adjusts stamps, and the audit log tells why', async ({ page }) => {
  const identifier = createPhoneNumber();
  const nickname = createNickname('적립');
  const member = await createMember({ identifier, nickname });
  await openAdmin(page);

  await pressButton(page, '회원·카드 찾기');
  await findMember(page, identifier, nickname);
  await pressButton(page, '스탬프 조정');
  await page.getByRole('textbox', { name: '사유' }).fill('매장 적립 누락');
  await pressButton(page, '스탬프 조정하기');
  await confirmDialog(page, '조정하기');
  await pressButton(page, '계정 변경 기록');

  await expect(page.getByText(`${nickname} 님의 스탬프를 조정했어요`)).toBeVisible();
  await expect(page.getByText(/사유: 매장 적립 누락/)).toBeVisible();
  expect((await member.request('GET /me')).stampCount).toBe(1);
});

test("the owner cannot lift an operator's freeze", async ({ page }) => {
  const member = await createMember();
  const card = await buyCard(member);
  await openAdmin(page, [{ name: 'AdminMemberSearch' }]);

  await page.getByRole('searchbox').fill(formatCardNumber(card.number));
  await pressButton(page, new RegExp(`•••• ${card.number.slice(-4)}`));
  await pressButton(page, '운영자 권한으로 정지');
  await confirmDialog(page, '정지하기');

  await expect(page.getByText('카드를 정지했어요')).toBeVisible();
  await expect(
    member.request('POST /cards/{card_id}/unfreeze', { path: { card_id: card.id } }),
  ).rejects.toMatchObject({ statusCode: 409 });
});

test('a member who is made staff can read the order board', async ({ page }) => {
  const nickname = createNickname('신입');
  const member = await createMember({ nickname });
  await openAdmin(page, [{ name: 'AdminEmployeeList' }]);

  await pressButton(page, '직원 지정하기');
  await findMember(page, nickname, nickname);
  await page.getByRole('radio', { name: '매장 직원' }).click();
  await pressButton(page, '매장 선택');
  await page.getByRole('searchbox', { name: '매장 이름이나 주소' }).fill(STAFF_STORE_NAME);
  await page.getByRole('radio', { name: STAFF_STORE_NAME }).click();
  await pressButton(page, '역할 변경하기');
  await confirmDialog(page, '변경하기');

  await expect(page.getByText('역할을 바꿨어요')).toBeVisible();
  await expect(member.request('GET /staff/orders')).resolves.toHaveProperty('items');
});

test('the worker delivers an event coupon to the chosen member', async ({ page }) => {
  const nickname = createNickname('당첨');
  const member = await createMember({ nickname });
  await openAdmin(page, [{ name: 'AdminCouponEventList' }, { name: 'AdminCouponEventForm' }]);

  await pressButton(page, /선택해 주세요/);
  await page.getByRole('radio', { name: '단골 감사 쿠폰' }).click();
  await pressButton(page, '회원 선택');
  await findMember(page, nickname, nickname);
  await pressButton(page, '확인하고 보내기');
  await confirmDialog(page, '보내기');

  await expect(page.getByText(`${nickname} · 2,000원 할인`)).toBeVisible();
  await expect.poll(async () => (await member.request('GET /coupons')).items).toHaveLength(1);
});

test('a card batch is issued, exported and received', async ({ page }) => {
  await openAdmin(page, [{ name: 'AdminCardBatchForm' }]);
  await page.getByRole('textbox', { name: '묶음 이름' }).fill(createNickname('봄 시즌 '));
  await page.getByRole('textbox', { name: '수량' }).fill('20');
  await pressButton(page, '카드 발행하기');
  await confirmDialog(page, '발행하기');

  const download = page.waitForEvent('download');
  await pressButton(page, '인쇄 파일 받기');
  expect((await download).suggestedFilename()).toMatch(/^cards-.+\.xlsx$/);
  await pressButton(page, '입고 확인');
  await confirmDialog(page, '받았어요');

  await expect(page.getByText('입고 완료').first()).toBeVisible();
});

test('paying the cash-out of a leaving member erases their name', async ({ page }) => {
  const nickname = createNickname('탈퇴');
  await createLeavingMember(nickname);
  await openAdmin(page, [{ name: 'AdminCashOutList' }]);
  await page.getByText(nickname).waitFor();

  await pressButton(page, '송금 완료');
  await confirmDialog(page, '송금했어요');
  await page.getByRole('tab', { name: '송금함' }).click();

  await expect(page.getByText('탈퇴한 회원').first()).toBeVisible();
  await expect(page.getByText(nickname)).toHaveCount(0);
});

test("the report leads to last month's settlement workbook", async ({ page }) => {
  await openAdmin(page);
  await pressButton(page, '매출 리포트');
  await pressButton(page, '정산 파일 받기');
  await page.getByRole('radio', { name: '지난달' }).click();

  const download = page.waitForEvent('download');
  await pressButton(page, '엑셀 파일 받기');

  expect((await download).suggestedFilename()).toMatch(/^settlement-\d{4}-\d{2}-01-.+\.xlsx$/);
});
