import type { Page } from '@playwright/test';

import { buildStore } from '@/testing/fixtures/catalog';

import { createMember, signInAs } from './support/accounts';
import { openApp, type OpenAppOptions } from './support/app';
import { findMenuItemId, LOCATION_DENIED, openOrderTab, STAFF_STORE_NAME } from './support/catalog';
import { expect, test } from './support/fixtures';

async function openMenu(page: Page) {
  await openOrderTab(page);
  await page.getByRole('button', { name: `${STAFF_STORE_NAME}에서 주문하기` }).click();
}

test('with location denied, Stores searches by region and the other tabs work', async ({
  page,
}) => {
  const routes: OpenAppOptions['routes'] = [{ name: 'MemberTabs' }, { name: 'Stores' }];
  await openApp(page, { account: await createMember(), routes, settings: { location: 'denied' } });

  await page.getByRole('searchbox', { name: '지역으로 찾기' }).fill('제주');
  await expect(page.getByRole('button', { name: /점/ })).toHaveText([
    /서귀포 올레점/,
    /제주 애월 DT점/,
  ]);

  await page.getByRole('button', { name: '뒤로' }).click();
  await page.getByRole('tab', { name: '카드' }).click();
  await expect(page.getByText('아직 카드가 없어요')).toBeVisible();
});

test('a list of 2,000 stores draws only the rows near the screen', async ({ page }) => {
  const items = Array.from({ length: 2000 }, (_, index) =>
    buildStore({ id: `store-${index}`, name: `${index}호점` }),
  );
  await page.route('**/stores', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items } }),
  );
  await openApp(page, { account: await createMember(), routes: [{ name: 'Stores' }] });

  await expect(page.getByRole('heading', { name: '매장 2,000' })).toBeVisible();
  await expect(page.getByText('0호점', { exact: true })).toBeVisible();

  expect(await page.getByText(/호점$/).count()).toBeLessThan(30);
});

test('a pin on the map leads to the menu of its store', async ({ page }) => {
  await openOrderTab(page);

  await page.getByRole('button', { name: '지도로 보기' }).click();
  await page.getByRole('button', { name: '성수 연무장점', exact: true }).click();
  await page.getByRole('button', { name: '이 매장에서 주문' }).click();

  await expect(page.getByRole('button', { name: '성수 연무장점, 픽업, 매장 변경' })).toBeVisible();
});

test('a cart with options survives a restart', async ({ page }) => {
  await openMenu(page);
  await page.getByRole('button', { name: /^카페 라떼, / }).click();
  await page.getByRole('tab', { name: 'ICE' }).click();
  await page.getByRole('radio', { name: '라지' }).click();
  await page.getByRole('button', { name: '5,500원 담기' }).click();

  await page.reload();
  await page.getByRole('tab', { name: '주문' }).click();
  await page.getByRole('button', { name: `${STAFF_STORE_NAME}에서 주문하기` }).click();

  await expect(page.getByRole('button', { name: '장바구니 보기, 1개, 5,500원' })).toBeVisible();
});

test('an item that staff mark sold out changes on an open menu', async ({ page }) => {
  const staff = await signInAs('staff');
  const path = { menu_item_id: await findMenuItemId(staff, '유자차') };
  const setSoldOut = (isSoldOut: boolean) =>
    staff.request('PUT /staff/menu/{menu_item_id}/sold-out', { path, body: { isSoldOut } });
  await openMenu(page);
  await page.getByRole('radio', { name: '티 · 에이드' }).click();

  await setSoldOut(true);
  await expect(page.getByRole('button', { name: '유자차, 5,200원, 품절' })).toBeVisible();

  await setSoldOut(false);
  await expect(page.getByRole('button', { name: '유자차 바로 추가' })).toBeVisible();
});

test('without location, a delivery address is pinned on the map of a region', async ({ page }) => {
  await openOrderTab(page, undefined, LOCATION_DENIED);
  await page.getByRole('radio', { name: '배달', exact: true }).click();
  await page.getByRole('button', { name: '배달 주소 입력' }).click();

  await page.getByRole('textbox', { name: '주소' }).fill('대구 중구 공평로 88');
  await page.getByRole('button', { name: '지역 선택' }).click();
  await page.getByRole('radio', { name: '대구' }).click();
  await page.getByTestId('map').click({ position: { x: 210, y: 180 } });
  await page.getByRole('button', { name: '이 주소로 받기' }).click();

  await expect(page.getByRole('button', { name: '대구 동성로점에서 주문하기' })).toBeVisible();
});
