import { buildBoardOrder } from '@/testing/fixtures/board';

import { buyCard, createMember, type Account } from './support/accounts';
import { changeSettings } from './support/app';
import { findOrderCard, openBoard } from './support/board';
import { expect, test } from './support/fixtures';
import { advanceOrder, placeOrder } from './support/orders';

const TWO_LATTES = { 'Caffè latte': 2 };

async function createCustomer(): Promise<Account> {
  const member = await createMember();
  await buyCard(member, 50_000);
  return member;
}

function getOrder(member: Account, orderId: string) {
  return member.request('GET /orders/{order_id}', { path: { order_id: orderId } });
}

async function getBalance(member: Account) {
  return (await member.request('GET /home')).mainCard?.balance;
}

test('an order arrives live, and staff take it to completion', async ({ page }) => {
  const member = await createCustomer();
  await openBoard(page);
  const order = await placeOrder(member, TWO_LATTES);

  const card = await findOrderCard(page, order.pickupNo);
  for (const name of ['접수하기', '준비 완료', '전달 완료'])
    await card.getByRole('button', { name }).click();

  await expect(card).toBeHidden();
  expect(await getOrder(member, order.id)).toMatchObject({ status: 'completed', earnedCount: 2 });
});

test('a double tap moves an order one step', async ({ page }) => {
  const member = await createCustomer();
  const order = await placeOrder(member, TWO_LATTES);
  await openBoard(page);
  const card = await findOrderCard(page, order.pickupNo);

  await card.getByRole('button', { name: '접수하기' }).click({ clickCount: 2, delay: 80 });

  await expect(card.getByRole('button', { name: '준비 완료' })).toBeEnabled();
  expect(await getOrder(member, order.id)).toMatchObject({ status: 'accepted' });
});

test('a rejection refunds the card and gives the member its reason', async ({ page }) => {
  const member = await createCustomer();
  const order = await placeOrder(member, TWO_LATTES);
  await openBoard(page);

  await (await findOrderCard(page, order.pickupNo)).getByRole('button', { name: '거절' }).click();
  await page.getByRole('radio', { name: '직접 입력' }).click();
  await page.getByRole('textbox', { name: '거절 사유' }).fill('우유가 떨어졌어요');
  await page.getByRole('button', { name: '주문 거절' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await getOrder(member, order.id)).toMatchObject({ rejectionReason: '우유가 떨어졌어요' });
  expect(await getBalance(member)).toBe(50_000);
});

test('a finished order is refunded from the history', async ({ page }) => {
  const member = await createCustomer();
  const order = await placeOrder(member, TWO_LATTES);
  await advanceOrder(member, 3);
  await openBoard(page);

  await page.getByRole('button', { name: '지난 주문' }).click();
  await page.getByRole('button', { name: new RegExp(`^${order.pickupNo} 카페 라떼`) }).click();
  await page.getByRole('button', { name: '10,000원 환불하기' }).click();
  await page.getByRole('button', { name: '환불', exact: true }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await getBalance(member)).toBe(50_000);
});

test('a disconnected board says so, and catches up when it reconnects', async ({ page }) => {
  const member = await createCustomer();
  await openBoard(page);
  await changeSettings(page, { connection: 'offline' });
  await expect(page.getByText('연결이 끊겨 새 주문을 받지 못해요')).toBeVisible();
  const [cancelledOrder, openOrder] = [
    await placeOrder(member, TWO_LATTES),
    await placeOrder(member, TWO_LATTES),
  ];
  await member.request('POST /orders/{order_id}/cancel', { path: { order_id: cancelledOrder.id } });

  await changeSettings(page, { connection: 'online' });

  await findOrderCard(page, openOrder.pickupNo);
  await expect(page.getByTestId(`board-order-${cancelledOrder.pickupNo}`)).toBeHidden();
});

test('a board of 100 orders draws only the cards near the viewport', async ({ page }) => {
  const items = Array.from({ length: 100 }, (_, index) => buildBoardOrder(index + 1));
  await page.route(/\/staff\/orders(\?|$)/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items } }),
  );
  await openBoard(page);

  await findOrderCard(page, 30);

  // `PagedList` mounts its first 10 rows and seven viewports, each of about four cards.
  expect(await page.getByTestId(/^board-order-/).count()).toBeLessThan(45);
});

test('an item that staff switch off cannot be ordered', async ({ page }) => {
  const member = await createCustomer();
  await openBoard(page);
  await page.getByRole('tab', { name: '품절' }).click();
  await page.getByRole('searchbox').fill('ㅇㄱ');
  const itemSwitch = page.getByRole('switch', { name: '약과 쿠키 판매' });

  await itemSwitch.click();

  await expect(page.getByText('약과 쿠키 · 품절로 바꿨어요')).toBeVisible();
  await expect(placeOrder(member, { 'Yakgwa cookie': 1 })).rejects.toMatchObject({
    code: 'ITEM_SOLD_OUT',
  });
  await itemSwitch.click();
  await expect(page.getByText('약과 쿠키 · 다시 판매해요')).toBeVisible();
});
