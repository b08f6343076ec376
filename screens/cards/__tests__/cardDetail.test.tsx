import { screen } from '@testing-library/react-native';

import type { CardDetail } from '@/lib/api/cards';
import { type FakeResponses, rejectWith } from '@/testing/fakeApi';
import {
  buildAutoTopup,
  buildCard,
  buildCardDetail,
  buildCardList,
  buildCardSummary,
  buildCardTransaction,
  buildPaymentMethodPage,
} from '@/testing/fixtures/cards';
import { enterText, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const RECEIPT_ROUTE = 'GET /cards/{card_id}/transactions/{transaction_id}';
const AUTO_TOPUP_ROUTE = 'PUT /cards/{card_id}/autotopup';
const FROZEN_CARD = buildCardDetail({ status: 'frozen', isMain: false }, { transfer: null });
const TOPUP_RECEIPT = {
  transaction: buildCardTransaction(),
  payment: { methodLabel: '내 신용카드', methodLast4: '4821', status: 'applied' as const },
  cashOut: null,
  isCancellable: true,
  cancellationRefusal: null,
};

function renderCard(card: CardDetail = buildCardDetail(), responses: FakeResponses = {}) {
  return renderApp({
    routes: [
      { name: 'MemberTabs', params: { screen: 'Cards' } },
      { name: 'CardDetail', params: { cardId: card.id } },
    ],
    responses: {
      'GET /cards': buildCardList([buildCardSummary({ id: 'card-2', nickname: '예비 카드' })]),
      'GET /cards/{card_id}': card,
      'GET /cards/{card_id}/transactions': { items: [buildCardTransaction()], nextCursor: null },
      'GET /payment-methods': buildPaymentMethodPage(),
      [RECEIPT_ROUTE]: TOPUP_RECEIPT,
      [AUTO_TOPUP_ROUTE]: buildAutoTopup(),
      ...responses,
    },
  });
}

describe('actions', () => {
  test('an unavailable action shows its reason', async () => {
    await renderCard();

    await pressControl('선물');

    expect(screen.getByText('한 번도 쓰지 않은 모바일 카드만 선물할 수 있어요.')).toBeOnTheScreen();
  });

  test('a card is set as main', async () => {
    await renderCard(buildCardDetail({ isMain: false }), {
      'POST /cards/{card_id}/main': buildCard(),
    });

    await pressControl('대표 카드');

    expect(await screen.findByText('대표 카드로 정했어요.')).toBeOnTheScreen();
  });

  test('a confirmed loss report shows the card as frozen', async () => {
    const { api } = await renderCard(undefined, { 'POST /cards/{card_id}/freeze': buildCard() });
    await pressControl('분실 신고');
    api.setResponses({ 'GET /cards/{card_id}': FROZEN_CARD });

    await pressControl('카드 정지하기');

    expect(await screen.findByRole('button', { name: '정지 해제' })).toBeOnTheScreen();
  });

  test('a refused unfreeze is explained in its dialog', async () => {
    await renderCard(FROZEN_CARD, {
      'POST /cards/{card_id}/unfreeze': rejectWith(409, 'CARD_FROZEN_BY_OPERATOR'),
    });

    await pressControl('정지 해제');
    await pressControl('정지 풀기');

    expect(await screen.findByText(/고객센터에서 정지한 카드예요/)).toBeOnTheScreen();
  });

  test('a new name shows in the header', async () => {
    const { api } = await renderCard(undefined, { 'PATCH /cards/{card_id}': buildCard() });
    await pressControl('카드 관리');
    await pressControl(/카드 이름 바꾸기/);
    api.setResponses({ 'GET /cards/{card_id}': buildCardDetail({ nickname: '출근길' }) });

    await enterText('카드 이름 (선택)', '출근길');
    await pressControl('저장하기');

    expect(await screen.findByRole('heading', { name: '출근길' })).toBeOnTheScreen();
    expect(api.getRequests('PATCH /cards/{card_id}')[0]?.body).toEqual({ nickname: '출근길' });
  });

  test('a card with a balance cannot be deleted', async () => {
    await renderCard();

    await pressControl('카드 관리');

    expect(screen.getByRole('button', { name: /잔액이 0원인 카드만 삭제/ })).toBeDisabled();
  });

  test('a closed card shows its history and no actions', async () => {
    await renderCard(buildCardDetail({ status: 'closed', isMain: false }));

    expect(await screen.findByText('+30,000원')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /분실 신고|카드 관리/ })).toBeNull();
  });

  test("a frozen card's balance moves to the chosen card", async () => {
    const { api } = await renderCard(FROZEN_CARD, {
      'POST /cards/{card_id}/transfer': buildCard(),
    });

    await pressControl('잔액 옮기기');
    await pressControl(/예비 카드/, 'radio');
    await pressControl('32,400원 옮기기');

    const [request] = api.getRequests('POST /cards/{card_id}/transfer');
    expect(request?.body).toEqual({ targetCardId: 'card-2' });
  });
});

describe('history', () => {
  test('a period asks for transactions since its first date', async () => {
    jest.setSystemTime(new Date('2027-03-31T00:30:00+09:00'));
    const { api } = await renderCard();

    await pressControl('전체 기간');
    await pressControl('최근 1개월', 'radio');

    const request = api.getRequests('GET /cards/{card_id}/transactions').at(-1);
    expect(request?.query?.since).toBe('2027-02-28');
  });

  test('a top-up is cancelled from its receipt after a confirmation', async () => {
    await renderCard(undefined, {
      'POST /cards/{card_id}/transactions/{transaction_id}/cancel': buildCard(),
    });

    await pressControl(/\+30,000원/);
    await pressControl('충전 취소하기');
    await pressControl('30,000원 돌려받기');

    expect(await screen.findByText('충전을 취소했어요.')).toBeOnTheScreen();
  });

  test('the receipt of a used top-up shows why it cannot be cancelled', async () => {
    await renderCard(undefined, {
      [RECEIPT_ROUTE]: {
        ...TOPUP_RECEIPT,
        isCancellable: false,
        cancellationRefusal: 'TOPUP_ALREADY_USED',
      },
    });

    await pressControl(/\+30,000원/);

    expect(await screen.findByText('충전한 뒤에 카드를 써서 취소할 수 없어요.')).toBeOnTheScreen();
  });
});

describe('auto top-up', () => {
  test('the chosen threshold and amount are saved', async () => {
    const { api } = await renderCard();

    await pressControl('자동 충전');
    await pressControl('2만 원', 'radio');
    await pressControl('5만 원', 'radio');
    await pressControl('자동 충전 켜기');

    expect(api.getRequests(AUTO_TOPUP_ROUTE)[0]?.body).toEqual({
      mode: 'threshold',
      threshold: 20_000,
      amount: 50_000,
      paymentMethodId: 'method-1',
      enabled: true,
    });
  });

  test("monthly mode takes today's day in Seoul", async () => {
    jest.setSystemTime(new Date('2027-01-30T15:30:00Z'));
    await renderCard();

    await pressControl('자동 충전');
    await pressControl('매월 31일', 'tab');

    expect(screen.getByText(/말일에 충전해요/)).toBeOnTheScreen();
  });

  test('a saved monthly setting shows its next run date', async () => {
    const autoTopup = buildAutoTopup({ mode: 'monthly', dayOfMonth: 5, nextRunDate: '2027-02-05' });

    await renderCard(buildCardDetail({ autoTopup }));

    expect(await screen.findByText('2월 5일에 30,000원 자동 충전')).toBeOnTheScreen();
  });

  test('the switch turns it off', async () => {
    const { api } = await renderCard(buildCardDetail({ autoTopup: buildAutoTopup() }));

    await pressControl('자동 충전');
    await pressControl(/자동 충전 사용/, 'switch');
    await pressControl('저장하기');

    expect(api.getRequests(AUTO_TOPUP_ROUTE)[0]?.body.enabled).toBe(false);
  });
});

describe('cash-out', () => {
  const ELIGIBLE_CARD = buildCardDetail(
    {
      balance: 8_000,
      cashOutProgress: { baseBalance: 50_000, maxBalance: 20_000, remainingSpend: 0 },
    },
    { cashOut: null },
  );

  async function openCashOut(card?: CardDetail) {
    const app = await renderCard(card);
    await pressControl('카드 관리');
    await pressControl(/잔액 환불/);
    return app;
  }

  test('the meter shows how much more must be spent', async () => {
    await openCashOut();

    expect(await screen.findByText('12,400원 더 쓰면 신청할 수 있어요')).toBeOnTheScreen();
    expect(screen.queryByLabelText('계좌 번호')).toBeNull();
  });

  test('each missing bank detail is named', async () => {
    await openCashOut(ELIGIBLE_CARD);

    await pressControl('8,000원 환불 신청하기');

    expect(screen.getByText('은행을 골라 주세요.')).toBeOnTheScreen();
    expect(screen.getByText('계좌 번호를 숫자 8~20자리로 입력해 주세요.')).toBeOnTheScreen();
    expect(screen.getByText('예금주 이름을 입력해 주세요.')).toBeOnTheScreen();
  });

  test('the confirmed bank account is sent', async () => {
    const { api } = await openCashOut(ELIGIBLE_CARD);
    await pressControl(/^은행/);
    await pressControl('신한은행', 'radio');
    await enterText('계좌 번호', '110-123-456789');
    await enterText('예금주', '새회원');

    await pressControl('8,000원 환불 신청하기');
    await pressControl('신청하기');

    expect(api.getRequests('POST /cards/{card_id}/cash-out')[0]?.body).toEqual({
      bankAccount: { bankName: '신한은행', accountNumber: '110123456789', accountHolder: '새회원' },
    });
  });
});
