import type { Page } from '@playwright/test';

import { addPaymentMethod, buyCard, createMember } from './support/accounts';
import { buyLoadedCard, createPhysicalCard, openCards, payInStore } from './support/cards';
import { expect, test } from './support/fixtures';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

test('a new account sees the empty card list with Register and Buy', async ({ page }) => {
  await openCards(page, await createMember());

  await expect(getText(page, '아직 카드가 없어요')).toBeVisible();
  await expect(getButton(page, '실물 카드 등록')).toBeVisible();
  await expect(getButton(page, '모바일 카드 구매')).toBeVisible();
});

test('a registered physical card is listed with its store-loaded balance', async ({ page }) => {
  const { number, pin } = await createPhysicalCard(30_000);
  await openCards(page, await createMember());

  await getButton(page, '실물 카드 등록').click();
  await page.getByLabel('카드 번호 16자리').fill(number.replace(/(\d{4})\B/g, '$1-'));
  // A complete number moves the focus to the PIN field.
  await page.keyboard.type(pin);
  await getButton(page, '등록하기').click();
  await getButton(page, '확인').click();

  await expect(page.getByRole('button', { name: /대표.*새벽 산 카드.*30,000/ })).toBeVisible();
});

test('topping up 100,000 on 450,000 is refused with 50,000 won remaining', async ({ page }) => {
  const account = await createMember();
  const card = await buyLoadedCard(account, 450_000);
  await openCards(page, account, { name: 'Topup', params: { cardId: card.id } });

  await page.getByRole('radio', { name: '10만 원' }).click();
  await getButton(page, '100,000원 충전하기').click();
  await expect(getText(page, '지금은 50,000원까지 충전할 수 있어요.')).toBeVisible();

  await getButton(page, '50,000원으로 바꾸기').click();
  await getButton(page, '50,000원 충전하기').click();
  await expect(getText(page, '50,000원을 충전했어요')).toBeVisible();
});

test("a member adds a payment method on the gateway's page and buys a card", async ({ page }) => {
  await openCards(page, await createMember());
  await getButton(page, '모바일 카드 구매').click();
  await page.getByRole('radio', { name: '조각보 카드' }).click();

  const popupPromise = page.waitForEvent('popup');
  await getButton(page, '결제 수단 등록하고 계속하기').click();
  await (await popupPromise).getByRole('button', { name: '테스트 신용카드' }).click();
  await getButton(page, '30,000원 결제하기').click();
  await getButton(page, '확인').click();

  await expect(page.getByRole('button', { name: /조각보 카드.*30,000/ })).toBeVisible();
});

test('a top-up is cancelled from its receipt', async ({ page }) => {
  const account = await createMember();
  const card = await buyCard(account, 10_000);
  await openCards(page, account, { name: 'CardDetail', params: { cardId: card.id } });
  await getButton(page, '충전').click();
  await getButton(page, '30,000원 충전하기').click();
  await getButton(page, '확인').click();

  await page.getByRole('button', { name: '+30,000원' }).click();
  await getButton(page, '충전 취소하기').click();
  await getButton(page, '30,000원 돌려받기').click();

  await expect(page.getByRole('button', { name: /충전 취소.*−30,000원.*10,000원/ })).toBeVisible();
});

test("a lost card's balance moves to a new card", async ({ page }) => {
  const account = await createMember();
  const card = await buyCard(account, 50_000);
  await openCards(page, account, { name: 'CardDetail', params: { cardId: card.id } });

  await getButton(page, '분실 신고').click();
  await getButton(page, '카드 정지하기').click();
  await getButton(page, '잔액 옮기기').click();
  await getButton(page, '50,000원 옮기기').click();

  await expect(page.getByRole('button', { name: /옮겨 온 잔액.*\+50,000원/ })).toBeVisible();
});

test('the rest of a mostly spent card is cashed out and the card deleted', async ({ page }) => {
  const account = await createMember();
  const card = await buyCard(account, 50_000);
  await payInStore(account, card.id, 42_000);
  await openCards(page, account, { name: 'CardDetail', params: { cardId: card.id } });

  await getButton(page, '카드 관리').click();
  await page.getByRole('button', { name: '잔액 환불' }).click();
  await page.getByRole('button', { name: '은행' }).click();
  await page.getByRole('radio', { name: '신한은행' }).click();
  await page.getByLabel('계좌 번호').fill('110-123-456789');
  await page.getByLabel('예금주').fill('새회원');
  await getButton(page, '8,000원 환불 신청하기').click();
  await getButton(page, '신청하기').click();
  await expect(getText(page, '8,000원 환불을 처리하고 있어요.')).toBeVisible();

  await getButton(page, '카드 관리').click();
  await page.getByRole('button', { name: '카드 삭제' }).click();
  await getButton(page, '삭제').click();
  await expect(getButton(page, '지난 카드')).toBeVisible();
});

test('removing a payment method names and turns off its auto top-up', async ({ page }) => {
  const account = await createMember();
  const card = await buyCard(account);
  await addPaymentMethod(account, 'decline');
  await openCards(page, account, { name: 'CardDetail', params: { cardId: card.id } });
  await getButton(page, '자동 충전').click();
  await getButton(page, '자동 충전 켜기').click();
  await expect(getText(page, '잔액이 10,000원보다 적으면 30,000원 자동 충전')).toBeVisible();

  await openCards(page, account, { name: 'PaymentMethods' });
  await page.getByRole('button', { name: /거절되는 카드 \d+ 삭제/ }).click();
  await expect(getText(page, '자동 충전이 함께 꺼져요: 달항아리 카드')).toBeVisible();
  await getButton(page, '삭제하기').click();
  await expect(getText(page, '결제 수단을 삭제했어요.')).toBeVisible();

  const { items } = await account.request('GET /cards');
  expect(items[0]?.autoTopup?.enabled).toBe(false);
});
