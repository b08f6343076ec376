import { fireEvent, screen } from '@testing-library/react-native';

import { dropConnection, type FakeResponses, rejectWith } from '@/testing/fakeApi';
import {
  buildAutoTopup,
  buildCard,
  buildCardList,
  buildCardSummary,
  buildPaymentMethod,
  buildPaymentMethodPage,
} from '@/testing/fixtures/cards';
import { enterText, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import type { StackRoute } from '@/testing/routes';

const TOPUP_ROUTE = 'POST /cards/{card_id}/topup';
const REGISTRATION = {
  id: 'registration-1',
  url: 'https://pay.test/1',
  returnUrl: 'hanjan://done',
};

function renderPaymentScreen(route: StackRoute, responses: FakeResponses = {}) {
  return renderApp({
    routes: [{ name: 'MemberTabs', params: { screen: 'Cards' } }, route],
    responses: {
      'GET /cards': buildCardList(),
      'GET /card-designs': { items: [{ id: 'moon-jar' }, { id: 'bojagi' }], nextCursor: null },
      'GET /payment-methods': buildPaymentMethodPage(),
      'POST /payment-method-registrations': REGISTRATION,
      'POST /cards/mobile': buildCard({ balance: 30_000 }),
      [TOPUP_ROUTE]: buildCard({ balance: 62_400 }),
      ...responses,
    },
  });
}

const renderTopup = (responses?: FakeResponses) =>
  renderPaymentScreen({ name: 'Topup', params: { cardId: 'card-1' } }, responses);

describe('top up', () => {
  test('the chosen amount is charged to the chosen payment method', async () => {
    const paymentMethods = [buildPaymentMethod(), buildPaymentMethod({ id: 'm2', label: '체크' })];
    const { api } = await renderTopup({
      'GET /payment-methods': buildPaymentMethodPage(paymentMethods),
    });

    await pressControl('5만 원', 'radio');
    await pressControl(/체크/, 'radio');
    await pressControl('50,000원 충전하기');

    expect(await screen.findByText('50,000원을 충전했어요')).toBeOnTheScreen();
    expect(api.getRequests(TOPUP_ROUTE)[0]?.body).toEqual({
      amount: 50_000,
      paymentMethodId: 'm2',
    });
  });

  test('near the limit it starts from the largest allowed amount', async () => {
    await renderTopup({ 'GET /cards': { ...buildCardList(), remainingAllowance: 12_500 } });

    expect(await screen.findByRole('button', { name: '12,000원 충전하기' })).toBeOnTheScreen();
  });

  test('a double tap sends one request', async () => {
    const { api } = await renderTopup();
    const button = await screen.findByRole('button', { name: '30,000원 충전하기' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('30,000원을 충전했어요');

    expect(api.getRequests(TOPUP_ROUTE)).toHaveLength(1);
  });

  test('another card can be chosen', async () => {
    const otherCard = buildCardSummary({ id: 'card-2', nickname: '출근길', isMain: false });
    const { api } = await renderTopup({
      'GET /cards': buildCardList([buildCardSummary(), otherCard]),
    });

    await pressControl(/잔액 32,400원/);
    await pressControl(/출근길/, 'radio');
    await pressControl('30,000원 충전하기');

    expect(api.getRequests(TOPUP_ROUTE)[0]?.path).toEqual({ card_id: 'card-2' });
  });

  test.each([
    ['1,500', '1,000원 단위로 입력해 주세요.'],
    ['', '1,000원부터 충전할 수 있어요.'],
  ])('the amount "%s" is refused before any request', async (text, message) => {
    const { api } = await renderTopup();

    await enterText('충전 금액', text);
    await pressControl(/충전하기/);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(api.getRequests(TOPUP_ROUTE)).toHaveLength(0);
  });

  test('a limit refusal offers the remaining allowance, rounded down to the step', async () => {
    await renderTopup({
      [TOPUP_ROUTE]: rejectWith(409, 'BALANCE_LIMIT_EXCEEDED', { remainingAllowance: 20_500 }),
    });

    await pressControl('30,000원 충전하기');
    await pressControl('20,000원으로 바꾸기');

    expect(await screen.findByRole('button', { name: '20,000원 충전하기' })).toBeOnTheScreen();
  });

  test('with no allowance left the refusal offers no amount', async () => {
    await renderTopup({
      [TOPUP_ROUTE]: rejectWith(409, 'BALANCE_LIMIT_EXCEEDED', { remainingAllowance: 0 }),
    });

    await pressControl('30,000원 충전하기');

    expect(await screen.findByText(/잔액을 쓰면 다시 충전할 수 있어요/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /바꾸기/ })).toBeNull();
  });

  test.each([
    ['a decline', rejectWith(409, 'PAYMENT_DECLINED'), /승인되지 않았어요/],
    ['a lost answer', dropConnection, /두 번 결제되지 않아요/],
    [
      'a refusal after the charge',
      rejectWith(409, 'CARD_FROZEN', { isChargeBeingCancelled: true }),
      /청구된 금액은 자동으로 취소돼요/,
    ],
  ])('%s is explained', async (_name, response, message) => {
    await renderTopup({ [TOPUP_ROUTE]: response });

    await pressControl('30,000원 충전하기');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('offline it asks for a connection', async () => {
    const { device } = await renderTopup();

    await device.setNetworkConnected(false);

    expect(await screen.findByText('인터넷 연결이 필요해요')).toBeOnTheScreen();
  });

  test('the amount is kept across a lost connection', async () => {
    const { device } = await renderTopup();
    await pressControl('5만 원', 'radio');

    await device.setNetworkConnected(false);
    await device.setNetworkConnected(true);

    expect(await screen.findByRole('button', { name: '50,000원 충전하기' })).toBeOnTheScreen();
  });
});

describe('buy a mobile card', () => {
  test('the chosen design and a custom amount are bought', async () => {
    const { api } = await renderPaymentScreen({ name: 'BuyCard' });

    await pressControl('조각보 카드', 'radio');
    await pressControl('직접 입력');
    await pressControl('처음 충전할 금액 늘리기');
    await pressControl('31,000원 결제하기');

    expect(await screen.findByText('새 카드가 생겼어요')).toBeOnTheScreen();
    expect(api.getRequests('POST /cards/mobile')[0]?.body).toMatchObject({
      design: 'bojagi',
      amount: 31_000,
    });
  });

  test('the amount that a limit refusal offers is shown although it is no preset', async () => {
    const refusal = rejectWith(409, 'BALANCE_LIMIT_EXCEEDED', { remainingAllowance: 20_000 });
    await renderPaymentScreen({ name: 'BuyCard' }, { 'POST /cards/mobile': refusal });

    await pressControl('30,000원 결제하기');
    await pressControl('20,000원으로 바꾸기');

    expect(screen.getByDisplayValue('20,000')).toBeOnTheScreen();
  });

  test("a member with no payment method adds one on the gateway's page first", async () => {
    const { api, services } = await renderPaymentScreen(
      { name: 'BuyCard' },
      { 'GET /payment-methods': buildPaymentMethodPage([]) },
    );
    await screen.findByText('결제 수단 추가');
    api.setResponses({
      'POST /payment-method-registrations/{registration_id}/complete': buildPaymentMethod(),
      'GET /payment-methods': buildPaymentMethodPage(),
    });

    await pressControl('결제 수단 등록하고 계속하기');

    expect(await screen.findByRole('button', { name: '30,000원 결제하기' })).toBeOnTheScreen();
    expect(services.browser.openAuthSession).toHaveBeenCalledWith(
      REGISTRATION.url,
      REGISTRATION.returnUrl,
    );
  });
});

describe('payment methods', () => {
  test("closing the gateway's page adds nothing and shows a message", async () => {
    await renderPaymentScreen(
      { name: 'PaymentMethods' },
      {
        'POST /payment-method-registrations/{registration_id}/complete': rejectWith(
          409,
          'PAYMENT_METHOD_REGISTRATION_INCOMPLETE',
        ),
      },
    );

    await pressControl('결제 수단 추가');

    expect(await screen.findByText('결제 수단을 추가하지 않았어요.')).toBeOnTheScreen();
  });

  test('removal first names the cards whose auto top-up it turns off', async () => {
    const card = buildCardSummary({ nickname: '출근길', autoTopup: buildAutoTopup() });
    await renderPaymentScreen({ name: 'PaymentMethods' }, { 'GET /cards': buildCardList([card]) });

    await pressControl('내 신용카드 4821 삭제');

    expect(await screen.findByText('자동 충전이 함께 꺼져요: 출근길')).toBeOnTheScreen();
  });

  test('a removed method leaves the list', async () => {
    const { api } = await renderPaymentScreen({ name: 'PaymentMethods' });
    await pressControl('내 신용카드 4821 삭제');
    api.setResponses({
      'DELETE /payment-methods/{payment_method_id}': () => undefined,
      'GET /payment-methods': buildPaymentMethodPage([]),
    });

    await pressControl('삭제하기');

    expect(await screen.findByText('결제 수단이 없어요')).toBeOnTheScreen();
  });
});
