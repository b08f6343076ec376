import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { rejectWith, type FakeResponses } from '@/testing/fakeApi';
import { buildCardList, buildCardSummary } from '@/testing/fixtures/cards';
import { APP_BARCODE, buildPaymentReceipt } from '@/testing/fixtures/counter';
import { buildGift } from '@/testing/fixtures/gifts';
import { buildHome } from '@/testing/fixtures/home';
import { buildOrderSummary } from '@/testing/fixtures/orders';
import { buildUser } from '@/testing/fixtures/users';
import { pressControl } from '@/testing/interactions';
import { advanceTime, renderApp } from '@/testing/renderApp';

const BARCODE_ROUTE = 'POST /cards/{card_id}/barcode';
const BARCODE = { name: '결제 바코드' };

function renderHome(responses: FakeResponses = {}) {
  return renderApp({
    responses: {
      'GET /home': buildHome(),
      'GET /cards': buildCardList(),
      'GET /receipts/{receipt_id}': buildPaymentReceipt(),
      [BARCODE_ROUTE]: { barcode: APP_BARCODE, expiresInSeconds: 60 },
      ...responses,
    },
  });
}

async function renderHomeWithBarcode(responses?: FakeResponses) {
  const app = await renderHome(responses);
  await screen.findByRole('img', BARCODE);
  return app;
}

async function openPaySheet() {
  fireEvent.press(screen.getByRole('button', { name: '바코드 크게 보기' }));
  await screen.findByRole('button', { name: '새 코드 받기' });
  await advanceTime(100);
}

describe('Home', () => {
  test('shows the balance, the level, the stamps and the coupon count', async () => {
    await renderHomeWithBarcode();
    expect(screen.getByText('32,400원')).toBeOnTheScreen();
    expect(screen.getByText('GOLD까지 1탐')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '스탬프 12개 중 10개' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '쿠폰 3장' })).toBeOnTheScreen();
  });

  test('offers to buy or register a card when there is none', async () => {
    await renderHome({ 'GET /home': buildHome({ mainCard: null }) });
    expect(await screen.findByRole('button', { name: '모바일 카드 구매' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '실물 카드 등록' })).toBeOnTheScreen();
  });

  test('shows an open order with its pickup number', async () => {
    await renderHome({ 'GET /home': buildHome({ openOrders: [buildOrderSummary()] }) });
    expect(await screen.findByText('127번')).toBeOnTheScreen();
  });

  test('shows a waiting gift', async () => {
    await renderHome({
      'GET /home': buildHome({ waitingGifts: [buildGift({ senderNickname: '모카' })] }),
    });
    expect(await screen.findByText('모카님의 선물이 도착했어요')).toBeOnTheScreen();
  });

  test('recovers from a failed first load by its retry button', async () => {
    const { api } = await renderHome({ 'GET /home': rejectWith(500, 'INTERNAL_ERROR') });
    const retryButton = await screen.findByRole('button', { name: '다시 시도' });
    api.setResponses({ 'GET /home': buildHome() });
    fireEvent.press(retryButton);
    expect(await screen.findByText('32,400원')).toBeOnTheScreen();
  });

  test('offline, marks the balance "as of" and has no barcode', async () => {
    const { device } = await renderHomeWithBarcode();
    await device.setNetworkConnected(false);
    expect(screen.getByText(/^\d\d:\d\d 기준 잔액$/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', BARCODE)).toBeNull();
  });
});

describe('the barcode', () => {
  test('is renewed once, just before it expires', async () => {
    const { api } = await renderHomeWithBarcode();
    await advanceTime(55_000);
    expect(api.getRequests(BARCODE_ROUTE)).toHaveLength(1);
    await advanceTime(4000);
    expect(api.getRequests(BARCODE_ROUTE)).toHaveLength(2);
  });

  test('is not renewed while another tab is open', async () => {
    const { api } = await renderHomeWithBarcode();
    fireEvent.press(screen.getByRole('tab', { name: '카드' }));
    await advanceTime(70_000);
    expect(api.getRequests(BARCODE_ROUTE)).toHaveLength(1);
  });

  test('is not renewed in the background', async () => {
    const { api, device } = await renderHomeWithBarcode();
    await device.setAppState('background');
    await advanceTime(70_000);
    expect(api.getRequests(BARCODE_ROUTE)).toHaveLength(1);
    await device.setAppState('active');
  });

  test('is removed when it expires before its renewal has answered', async () => {
    const { api } = await renderHomeWithBarcode();
    api.setResponses({ [BARCODE_ROUTE]: () => new Promise(() => {}) });
    await advanceTime(61_000);
    expect(screen.queryByRole('img', BARCODE)).toBeNull();
  });

  test('is replaced after a receipt, because a code pays once', async () => {
    const { api, device } = await renderHomeWithBarcode();
    api.setResponses({
      [BARCODE_ROUTE]: { barcode: '8820104755623017000111', expiresInSeconds: 60 },
    });
    await device.emitChange({ topic: 'receipt', id: 'receipt-1' });
    fireEvent.press(await screen.findByRole('button', { name: '확인' }));
    expect(await screen.findByText('000111')).toBeOnTheScreen();
  });
});

describe('the Pay sheet', () => {
  test('raises the brightness until it closes', async () => {
    const { services } = await renderHomeWithBarcode();
    await openPaySheet();
    expect(services.brightness.maximize).toHaveBeenCalled();
    expect(services.brightness.restore).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: '닫기' }));
    await advanceTime(500);
    expect(services.brightness.restore).toHaveBeenCalled();
  });

  test('leads a member without a card to buying one', async () => {
    await renderHome({
      'GET /home': buildHome({ mainCard: null }),
      'GET /cards': buildCardList([]),
    });

    await pressControl('결제');
    await pressControl('모바일 카드 구매');

    expect(screen.getByText('처음 충전할 금액')).toBeOnTheScreen();
  });

  test('leaves out a frozen card', async () => {
    const frozenCard = buildCardSummary({
      id: 'card-2',
      status: 'frozen',
      isMain: false,
      nickname: '잃어버린 카드',
    });
    await renderHomeWithBarcode({ 'GET /cards': buildCardList([buildCardSummary(), frozenCard]) });
    await openPaySheet();
    expect(screen.queryByText('잃어버린 카드')).toBeNull();
  });

  test('shows the main card before the card list has loaded', async () => {
    await renderHomeWithBarcode({ 'GET /cards': () => new Promise(() => {}) });
    await openPaySheet();
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('32,400원')).toBeOnTheScreen();
  });

  test('gives way to the receipt when staff charge the card', async () => {
    const { device } = await renderHomeWithBarcode();
    await openPaySheet();
    await device.emitChange({ topic: 'receipt', id: 'receipt-1' });
    expect(await screen.findByText('5,000원을 결제했어요')).toBeOnTheScreen();
    expect(screen.queryByText('바코드 결제')).toBeNull();
  });
});

describe('reward moments', () => {
  async function earnRewards(changes: Parameters<typeof buildUser>[0]) {
    const { api, device } = await renderHomeWithBarcode();
    api.setResponses({ 'GET /me': buildUser(changes) });
    await device.emitChange({ topic: 'reward' });
  }

  test('a stamp is shown, then leaves by itself', async () => {
    await earnRewards({ tamTotal: 40, stampCount: 11 });
    await screen.findByText('스탬프 1개가 찍혔어요');
    await advanceTime(3000);
    expect(screen.queryByText('스탬프 1개가 찍혔어요')).toBeNull();
  });

  test('a free drink is shown, and then the new level', async () => {
    await earnRewards({ tamTotal: 41, stampCount: 0, level: 'GOLD' });
    await screen.findByText('무료 음료 쿠폰 1장이 도착했어요');
    fireEvent.press(screen.getByRole('button', { name: '닫기' }));
    expect(await screen.findByText('GOLD 등급이 되었어요')).toBeOnTheScreen();
  });
});
