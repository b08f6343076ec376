import type { Page } from '@playwright/test';

import { createMember, signInAs } from './support/accounts';
import { createNickname, openAdmin, pressButton } from './support/admin';
import { openApp } from './support/app';
import { STAFF_STORE_NAME } from './support/catalog';
import { appendStoreRows, chooseFile, downloadWorkbook, fillFields } from './support/editors';
import { expect, test } from './support/fixtures';

const PHOTO_PATH = 'assets/brand/icon.png';

async function listStores() {
  const operator = await signInAs('operator');
  return (await operator.request('GET /stores', {})).items;
}

async function exportWorkbook(page: Page): Promise<string> {
  const workbookPath = test.info().outputPath('stores.xlsx');
  await openAdmin(page, [{ name: 'AdminStoreList' }, { name: 'AdminStoreWorkbook' }]);
  await downloadWorkbook(page, '매장 목록 내보내기', workbookPath);
  return workbookPath;
}

test('a new store reaches a member whose app is open', async ({ page, secondPage: memberPage }) => {
  const name = createNickname('울릉 도동점');
  await openApp(memberPage, {
    account: await createMember(),
    routes: [{ name: 'MemberTabs' }, { name: 'Stores' }],
    settings: { location: 'denied' },
  });
  await memberPage.getByRole('button', { name: /점/ }).first().waitFor();
  await memberPage.getByRole('searchbox').fill(name);

  await openAdmin(page);
  await pressButton(page, /^매장 /);
  await pressButton(page, '매장 추가');
  await fillFields(page, {
    매장명: name,
    지역: '경북',
    전화번호: '054 791 0000',
    주소: '경북 울릉군 도동길 1',
    위도: '37.4845, 130.9057',
  });
  await pressButton(page, /^월요일/);
  await page.getByRole('radio', { name: '24시간' }).click();
  await page.getByRole('checkbox', { name: '모든 요일에 똑같이 적용' }).click();
  await pressButton(page, '적용하기');
  await pressButton(page, '저장하기');

  await expect(memberPage.getByRole('button', { name })).toContainText('24시간');
});

test('a new item and its options reach a member whose menu is open', async ({
  page,
  secondPage: memberPage,
}) => {
  const name = createNickname('흑임자 라떼');
  await openApp(memberPage, {
    account: await createMember(),
    routes: [{ name: 'MemberTabs', params: { screen: 'Order' } }],
  });
  await pressButton(memberPage, `${STAFF_STORE_NAME}에서 주문하기`);
  await memberPage.getByRole('radio', { name: '베이커리' }).click();

  await openAdmin(page, [{ name: 'AdminMenuItemList' }]);
  await pressButton(page, '메뉴 추가');
  await pressButton(page, '메뉴 사진');
  await chooseFile(page, '앨범에서 고르기', PHOTO_PATH);
  await page.getByRole('radio', { name: '베이커리' }).click();
  await fillFields(page, { 이름: name, '영문 이름': 'Black sesame latte', 가격: '6,000' });
  await pressButton(page, '옵션 추가');
  await fillFields(page, {
    '옵션 이름': '우유',
    '옵션 영문 이름': 'Milk',
    '선택지 1 이름': '일반 우유',
    '선택지 1 영문 이름': 'Whole milk',
    '선택지 2 이름': '오트 우유',
    '선택지 2 영문 이름': 'Oat milk',
    '선택지 2 추가 금액': '600',
  });
  await pressButton(page, '적용하기');
  await pressButton(page, '저장하기');

  await pressButton(memberPage, name);
  await memberPage.getByRole('radio', { name: '오트 우유' }).click();
  await expect(memberPage.getByRole('button', { name: '6,600원 담기' })).toBeVisible();
});

test('an exported workbook with a new row adds one store, and only once', async ({ page }) => {
  const name = createNickname('엑셀점');
  const workbookPath = await exportWorkbook(page);
  appendStoreRows(workbookPath, [{ 매장명: name }]);

  await chooseFile(page, '파일 가져오기', workbookPath);
  await pressButton(page, '1곳 반영하기');
  await pressButton(page, '엑셀로 매장 관리');
  await chooseFile(page, '파일 가져오기', workbookPath);

  await expect(page.getByText('바뀌는 매장이 없어요')).toBeVisible();
  expect((await listStores()).filter((store) => store.name === name)).toHaveLength(1);
});

test('a workbook with one invalid row cannot be imported', async ({ page }) => {
  const workbookPath = await exportWorkbook(page);
  appendStoreRows(workbookPath, [
    { 매장명: createNickname('정상점') },
    { 매장명: createNickname('오류점'), 위도: '북쪽' },
  ]);

  await chooseFile(page, '파일 가져오기', workbookPath);

  await expect(page.getByText('‘북쪽’: 숫자로 적어 주세요.')).toBeVisible();
  await expect(page.getByRole('button', { name: /반영하기/ })).toHaveCount(0);
});

const EDITED_RECORDS = [
  { list: 'AdminStoreList', row: /부산역사점/, label: '한 잔당 제조 시간', text: '75' },
  { list: 'AdminMenuItemList', row: /약과 쿠키/, label: '열량', text: '215' },
  { list: 'AdminCouponTemplateList', row: /단골 감사 쿠폰/, label: '유효 기간', text: '28' },
  {
    list: 'AdminNoticeList',
    row: /충전 한도 안내/,
    label: '영문 제목',
    text: 'About top-up limits',
  },
  { list: 'AdminLevelBenefits', row: /VIP 달성 축하/, label: '영문 내용', text: 'A VIP coupon' },
] as const;

for (const { list, row, label, text } of EDITED_RECORDS) {
  test(`an edit made from ${list} is stored`, async ({ page }) => {
    await openAdmin(page, [{ name: list }]);
    await pressButton(page, row);
    await fillFields(page, { [label]: text });
    await pressButton(page, '저장하기');
    await page.getByText('저장했어요').waitFor();

    await pressButton(page, row);

    await expect(page.getByRole('textbox', { name: label, exact: true })).toHaveValue(text);
  });
}
