import type { Locator, Page } from '@playwright/test';

import {
  type Account,
  buyCard,
  createMember,
  createPhoneNumber,
  readSignInCode,
} from './support/accounts';
import { openApp } from './support/app';
import { findOrderCard, openBoard } from './support/board';
import { buyLoadedCard } from './support/cards';
import { STAFF_STORE_NAME } from './support/catalog';
import { expect, test } from './support/fixtures';
import { advanceOrder, openCheckout, openOrder, placeOrder } from './support/orders';

const getButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

async function expectText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function signUp(page: Page) {
  const phoneNumber = createPhoneNumber();
  await openApp(page);
  await page.getByRole('textbox', { name: '휴대폰 번호' }).fill(phoneNumber);
  await getButton(page, '인증번호 받기').click();
  const codeInput = page.getByRole('textbox', { name: '인증번호' });
  await codeInput.waitFor();
  await codeInput.fill(await readSignInCode(phoneNumber));
  await page.getByRole('textbox', { name: '닉네임' }).fill('첫손님');
  await page.getByRole('checkbox', { name: '모두 동의해요' }).click();
  await getButton(page, '한잔 시작하기').click();
}

async function buyAndTopUpCard(page: Page) {
  await page.getByRole('tab', { name: '카드' }).click();
  await getButton(page, '모바일 카드 구매').click();
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, '결제 수단 등록하고 계속하기').click();
  await (await popupPromise).getByRole('button', { name: '테스트 신용카드' }).click();
  await getButton(page, '30,000원 결제하기').click();
  await getButton(page, '확인').click();

  await page.getByRole('button', { name: /대표.*30,000/ }).click();
  await getButton(page, '충전').click();
  await getButton(page, '30,000원 충전하기').click();
  await getButton(page, '확인').click();
  await getButton(page, '뒤로').click();
}

/** From the Order tab, once the mode is chosen, to checkout. */
async function addTwoLattes(page: Page) {
  await getButton(page, `${STAFF_STORE_NAME}에서 주문하기`).click();
  await page.getByRole('button', { name: /^카페 라떼, / }).click();
  await getButton(page, '5,000원 담기').click();
  await page.getByRole('button', { name: /장바구니 보기/ }).click();
  await getButton(page, '카페 라떼 늘리기').click();
}

/** Pays at checkout, and returns the new order's card on the staff's board. */
async function payAndFindOnBoard(page: Page, staffPage: Page): Promise<Locator> {
  const responsePromise = page.waitForResponse(
    (response) => response.url().endsWith('/orders') && response.request().method() === 'POST',
  );
  await getButton(page, '결제하고 주문하기').click();
  const { pickupNo } = await (await responsePromise).json();
  await expectText(page, '주문을 보냈어요');
  return findOrderCard(staffPage, pickupNo);
}

/** A member with a card that holds 50,000 won, who has earned `count` tam and stamps. */
async function createRegular(count: number): Promise<Account> {
  const account = await createMember();
  await buyLoadedCard(account, 50_000 + count * 3000);
  for (let remaining = count; remaining > 0; remaining -= 20) {
    await placeOrder(account, { 'Salt bread': Math.min(remaining, 20) });
    await advanceOrder(account, 3);
  }
  return { ...account, user: await account.request('GET /me') };
}

test('a new member signs up, buys a card, tops up, orders two lattes and gets the stamps', async ({
  page,
  secondPage: staffPage,
}) => {
  test.slow();
  await openBoard(staffPage);
  await signUp(page);
  await buyAndTopUpCard(page);
  await page.getByRole('tab', { name: '주문' }).click();
  await addTwoLattes(page);
  await expectText(page, '2탐 · 스탬프 2개 적립 예정');
  const boardCard = await payAndFindOnBoard(page, staffPage);

  await getButton(boardCard, '접수하기').click();
  await expectText(page, '만들고 있어요');
  await getButton(boardCard, '준비 완료').click();
  await expect(page.getByRole('heading', { name: '메뉴가 나왔어요' })).toBeVisible();
  await expect(page.getByTestId('system-banner')).toContainText('픽업 번호');
  await getButton(boardCard, '전달 완료').click();
  await expectText(page, '2탐과 스탬프 2개가 쌓였어요.');

  await getButton(page, '닫기').click();
  await expectText(page, '50,000');
  await expect(page.getByLabel('스탬프 12개 중 2개').first()).toBeVisible();
});

test('a drive-through order with a coupon goes from cart to completion', async ({
  page,
  secondPage: staffPage,
}) => {
  const account = await createRegular(12);
  await openBoard(staffPage);
  await openApp(page, { account, routes: [{ name: 'MemberTabs' }, { name: 'Coupons' }] });
  await page.getByRole('button', { name: /스탬프 무료 음료/ }).click();
  await getButton(page, '주문에 사용하기').click();
  await page.getByRole('radio', { name: '드라이브스루', exact: true }).click();
  await page.getByRole('textbox', { name: '차량 번호' }).fill('152가3018');
  await addTwoLattes(page);
  await expectText(page, '−5,000원');
  await page.getByRole('textbox', { name: '요청 사항' }).fill('빨대는 빼 주세요');
  const boardCard = await payAndFindOnBoard(page, staffPage);

  await expect(boardCard).toContainText(/152가 3018.*빨대는 빼 주세요/);
  await getButton(boardCard, '접수하기').click();
  await getButton(page, '매장에 도착했어요').click();
  await expect(boardCard).toContainText('고객이 도착했어요');
  await getButton(boardCard, '준비 완료').click();
  await getButton(boardCard, '전달 완료').click();

  await expectText(page, '2탐과 스탬프 2개가 쌓였어요.');
  const home = await account.request('GET /home');
  expect([home.mainCard?.balance, home.couponCount]).toEqual([45_000, 0]);
});

test('a split delivery order goes from cart to delivery, and earns nothing', async ({
  page,
  secondPage: staffPage,
}) => {
  const account = await createRegular(10);
  await openBoard(staffPage);
  await openApp(page, { account, routes: [{ name: 'MemberTabs', params: { screen: 'Order' } }] });
  await page.getByRole('radio', { name: '배달', exact: true }).click();
  await getButton(page, '배달 주소 입력').click();
  await page.getByRole('textbox', { name: '주소' }).fill('아차산로 104, 3층');
  await getButton(page, '이 주소로 받기').click();
  await addTwoLattes(page);
  await page.getByRole('switch', { name: '나눠서 결제' }).click();
  await page.getByRole('textbox', { name: '카드로 낼 금액' }).fill('4000');
  await getButton(page, '확인').click();
  await expectText(page, '나눠서 결제하면 탐과 스탬프가 쌓이지 않아요.');
  const boardCard = await payAndFindOnBoard(page, staffPage);

  await expect(boardCard).toContainText('아차산로 104, 3층');
  await getButton(boardCard, '접수하기').click();
  await getButton(boardCard, '배달 출발').click();
  await expectText(page, '배달 가고 있어요');
  await getButton(boardCard, '배달 완료').click();

  await expectText(page, '배달을 마쳤어요');
  expect(await account.request('GET /home')).toMatchObject({
    user: { tamTotal: 10, stampCount: 10 },
    mainCard: { balance: 46_000 },
  });
});

test('with 10 stamps, two lattes bring a free drink coupon and 0 stamps', async ({ page }) => {
  const account = await createRegular(10);
  await openCheckout(page, account, { 'Caffè latte': 2 });
  await expectText(page, '이번 주문으로 무료 음료 쿠폰 1장을 받아요');
  await getButton(page, '결제하고 주문하기').click();
  await expectText(page, '주문을 보냈어요');

  await advanceOrder(account, 3);

  await expectText(page, '무료 음료 쿠폰 1장이 도착했어요');
  await getButton(page, '쿠폰 보기').click();
  await expectText(page, '스탬프 무료 음료');
  await expectText(page, '다음 무료 음료까지 12개');
});

test('the fortieth tam shows GOLD', async ({ page }) => {
  const account = await createRegular(39);
  const order = await placeOrder(account, { 'Caffè latte': 1 });
  await openOrder(page, account, order.id);
  await expectText(page, '주문을 보냈어요');

  await advanceOrder(account, 3);

  await expectText(page, 'GOLD 등급이 되었어요');
});

test('cancelling a placed order restores the balance on Home', async ({ page }) => {
  const account = await createMember();
  await buyCard(account, 30_000);
  const order = await placeOrder(account, { 'Caffè latte': 2 });
  await openOrder(page, account, order.id);

  await getButton(page, '주문 취소').click();
  await getButton(page, '취소하기').click();

  await expectText(page, '10,000원을 카드 잔액으로 돌려드렸어요.');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, '닫기').click();
  await expectText(page, '30,000');
});

test('a card that falls short is topped up at checkout, and the order still earns', async ({
  page,
}) => {
  const account = await createMember();
  await buyCard(account, 10_000);
  await openCheckout(page, account, { 'Caffè latte': 2, Americano: 1 });

  await getButton(page, '5,000원 충전').click();
  await getButton(page, '5,000원 충전하기').click();
  await getButton(page, '결제하고 주문하기').click();

  await expectText(page, '픽업을 마치면 3탐과 스탬프 3개가 쌓여요.');
  expect((await account.request('GET /home')).mainCard?.balance).toBe(500);
});
