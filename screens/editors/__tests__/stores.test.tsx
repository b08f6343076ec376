import { fireEvent, screen } from '@testing-library/react-native';

import type { AdminStore } from '@/lib/api/editors';
import type { PickedFile } from '@/lib/device/types';
import { dropConnection, type FakeResponses, rejectWith } from '@/testing/fakeApi';
import { buildPage } from '@/testing/fixtures/account';
import { buildWeeklyHours } from '@/testing/fixtures/catalog';
import { buildAdminStore, buildImportReport } from '@/testing/fixtures/editors';
import { enterText, pressControl } from '@/testing/interactions';
import { renderEditor } from '@/testing/renderEditor';

const STORE = buildAdminStore({ hours: buildWeeklyHours('07:00', '22:00') });
const UPDATE_ROUTE = 'PUT /admin/stores/{store_id}';

function renderList(responses: FakeResponses = {}) {
  return renderEditor([{ name: 'AdminStoreList' }], {
    'GET /admin/stores': buildPage([STORE]),
    ...responses,
  });
}

async function renderForm(responses: FakeResponses = {}, store: AdminStore = STORE) {
  const app = await renderList({
    'GET /admin/stores/{store_id}': store,
    [UPDATE_ROUTE]: store,
    ...responses,
  });
  await pressControl(/성수 DT점/);

  async function saveStore() {
    await pressControl('저장하기');
    return app.api.getRequests(UPDATE_ROUTE).at(-1)?.body;
  }

  return { ...app, saveStore };
}

describe('the list', () => {
  test('says how to start when there are no stores', async () => {
    await renderList({ 'GET /admin/stores': buildPage([]) });
    expect(await screen.findByText('아직 매장이 없어요')).toBeOnTheScreen();
  });

  test('searches the archive', async () => {
    const { api } = await renderList();
    await pressControl('보관함', 'radio');
    await enterText('매장명, 지역, 주소', ' 성수 ');
    expect(api.getRequests('GET /admin/stores').at(-1)?.query).toMatchObject({
      query: '성수',
      isArchived: true,
    });
  });

  test('shows a change after it is saved', async () => {
    const { api, saveStore } = await renderForm();
    api.setResponses({ 'GET /admin/stores': buildPage([{ ...STORE, name: '성수역점' }]) });
    await saveStore();
    expect(await screen.findByRole('button', { name: /성수역점/ })).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('creates a store at the pin', async () => {
    const { api } = await renderList({ 'POST /admin/stores': STORE });
    await pressControl('매장 추가');
    await enterText('매장명', '망원점');
    await enterText('지역', '서울');
    await enterText('전화번호', '02-000-0000');
    await enterText('주소', '서울 마포구 망원로 1');
    fireEvent(screen.getByTestId('map'), 'mapPress', { lat: 37.55612349, lng: 126.9102 });
    await pressControl('저장하기');
    expect(api.getRequests('POST /admin/stores')[0]?.body).toMatchObject({
      name: '망원점',
      lat: 37.556123,
      lng: 126.9102,
      deliveryRadiusM: 0,
      cardExcluded: false,
    });
  });

  test('marks each missing field of an empty form', async () => {
    await renderList();
    await pressControl('매장 추가');
    await pressControl('저장하기');
    expect(screen.getAllByText('내용을 입력해 주세요.')).toHaveLength(4);
    expect(screen.getByText('33~39 사이로 입력해 주세요.')).toBeOnTheScreen();
  });

  test('fills both coordinates from a pasted pair', async () => {
    const { saveStore } = await renderForm();
    await enterText('위도', '35.1587, 129.1604');
    expect(await saveStore()).toMatchObject({ lat: 35.1587, lng: 129.1604 });
  });

  test('refuses a radius that was meant as kilometres', async () => {
    const { saveStore } = await renderForm();
    await enterText('배달 반경', '3');
    expect(await saveStore()).toBeUndefined();
    expect(screen.getByText('100~20,000 사이로 입력해 주세요.')).toBeOnTheScreen();
  });

  test('drops an invalid radius once delivery is switched off', async () => {
    const { saveStore } = await renderForm();
    await enterText('배달 반경', '3');
    await saveStore();
    await pressControl(/^배달/, 'switch');
    expect(await saveStore()).toMatchObject({ deliveryRadiusM: 0 });
  });

  test('shows a name in use beside the name', async () => {
    const { saveStore } = await renderForm({
      [UPDATE_ROUTE]: rejectWith(409, 'STORE_NAME_IN_USE'),
    });
    await saveStore();
    expect(screen.getByText(/같은 이름의 매장이 있어요/)).toBeOnTheScreen();
    expect(screen.getByText('고쳐야 할 항목이 있어요.')).toBeOnTheScreen();
  });

  test('keeps its values when the save fails', async () => {
    const { saveStore } = await renderForm({ [UPDATE_ROUTE]: dropConnection });
    await enterText('매장명', '성수역점');
    await saveStore();
    expect(screen.getByDisplayValue('성수역점')).toBeOnTheScreen();
  });

  test('asks before an edit is discarded', async () => {
    await renderForm();
    await enterText('매장명', '성수역점');
    await pressControl('뒤로');
    expect(await screen.findByText('저장하지 않고 나갈까요?')).toBeOnTheScreen();
  });

  test('archives after a confirmation, and returns to the list', async () => {
    const { api } = await renderForm({ 'POST /admin/stores/{store_id}/archive': STORE });
    await pressControl('보관하기');
    await pressControl('보관하기');
    expect(api.getRequests('POST /admin/stores/{store_id}/archive')).toHaveLength(1);
    expect(screen.queryByText('매장 수정')).toBeNull();
  });

  test('restores an archived store', async () => {
    const archivedStore = { ...STORE, archivedAt: '2027-01-01T00:00:00Z' };
    const { api } = await renderForm(
      { 'POST /admin/stores/{store_id}/restore': STORE },
      archivedStore,
    );
    api.setResponses({ 'GET /admin/stores/{store_id}': STORE });
    await pressControl('복원하기');
    expect(await screen.findByRole('button', { name: '보관하기' })).toBeOnTheScreen();
  });
});

describe('the hours editor', () => {
  test('closes one weekday', async () => {
    const { saveStore } = await renderForm();
    await pressControl(/일요일/);
    await pressControl('휴무', 'radio');
    await pressControl('적용하기');
    expect((await saveStore())?.hours).toEqual({ ...STORE.hours, sun: null });
  });

  test('copies 24 hours to every day', async () => {
    const { saveStore } = await renderForm();
    await pressControl(/월요일/);
    await pressControl('24시간', 'radio');
    await pressControl('모든 요일에 똑같이 적용', 'checkbox');
    await pressControl('적용하기');
    expect((await saveStore())?.hours).toEqual(buildWeeklyHours('00:00', '00:00'));
  });

  test('shows an early closing time as the next day', async () => {
    await renderForm();
    await pressControl(/금요일/);
    await enterText('마감', '230');
    await pressControl('적용하기');
    expect(screen.getByRole('button', { name: '금요일' })).toHaveTextContent(
      /07:00 – 다음 날 02:30/,
    );
  });

  test('discards a time that was not applied', async () => {
    await renderForm();
    await pressControl(/금요일/);
    await enterText('마감', '230');
    await pressControl('닫기');
    await pressControl(/금요일/);
    expect(screen.getByDisplayValue('22:00')).toBeOnTheScreen();
  });

  test('refuses a time that does not exist', async () => {
    await renderForm();
    await pressControl(/금요일/);
    await enterText('마감', '2575');
    await pressControl('적용하기');
    expect(screen.getByText('0730처럼 24시간제로 입력해 주세요.')).toBeOnTheScreen();
  });
});

describe('the workbook', () => {
  const FILE: PickedFile = {
    uri: 'file:///stores.xlsx',
    name: 'stores.xlsx',
    formPart: { uri: 'file:///stores.xlsx', name: 'stores.xlsx', type: 'application/zip' },
  };
  const INVALID_REPORT = buildImportReport({
    errors: [{ rowNumber: 4, column: '월 오픈', code: 'INVALID_TIME', value: '아침' }],
  });

  async function previewWorkbook(responses: FakeResponses = {}) {
    const app = await renderEditor(
      [{ name: 'AdminStoreList' }, { name: 'AdminStoreWorkbook' }],
      { 'POST /admin/stores/import/preview': buildImportReport(), ...responses },
      { services: { files: { pickFile: async () => FILE } } },
    );
    await pressControl('파일 가져오기');
    return app;
  }

  test('previews the changed fields without importing', async () => {
    const { api } = await previewWorkbook();
    expect(screen.getByText('2행 · 전화번호 · 영업시간')).toBeOnTheScreen();
    expect(api.getRequests('POST /admin/stores/import')).toHaveLength(0);
  });

  test('imports once the preview is confirmed', async () => {
    await previewWorkbook({ 'POST /admin/stores/import': buildImportReport() });
    await pressControl('2곳 반영하기');
    expect(screen.getByText('1곳을 추가하고 1곳을 수정했어요')).toBeOnTheScreen();
  });

  test('lists errors by row and offers no import', async () => {
    await previewWorkbook({ 'POST /admin/stores/import/preview': INVALID_REPORT });
    expect(screen.getByText('4행 · 월 오픈')).toBeOnTheScreen();
    expect(screen.getByText('‘아침’: 07:30처럼 적어 주세요.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /반영하기/ })).toBeNull();
  });

  test('lists the errors that arose after the preview', async () => {
    const { api } = await previewWorkbook({
      'POST /admin/stores/import': rejectWith(422, 'STORE_IMPORT_INVALID'),
    });
    api.setResponses({ 'POST /admin/stores/import/preview': INVALID_REPORT });
    await pressControl('2곳 반영하기');
    expect(screen.getByText('4행 · 월 오픈')).toBeOnTheScreen();
  });

  test('withdraws a preview when the next file is unreadable', async () => {
    const { api } = await previewWorkbook();
    api.setResponses({
      'POST /admin/stores/import/preview': rejectWith(422, 'WORKBOOK_UNREADABLE'),
    });
    await pressControl('다른 파일 고르기');
    expect(screen.getByText(/파일을 읽을 수 없어요/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /반영하기/ })).toBeNull();
  });
});
