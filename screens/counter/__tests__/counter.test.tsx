import { fireEvent, screen } from '@testing-library/react-native';

import { dropConnection, rejectWith } from '@/testing/fakeApi';
import { APP_BARCODE, buildCardScan, buildSaleQuote } from '@/testing/fixtures/counter';
import { buildCoupon } from '@/testing/fixtures/orders';
import { pressControl } from '@/testing/interactions';
import { advanceTime } from '@/testing/renderApp';
import { enterAmount, renderCounter, scanBarcode, typeBarcode } from '@/testing/renderCounter';

const SHORT_QUOTE = buildSaleQuote({ total: 35_000, cardAmount: 35_000, shortfall: 2600 });

describe('scanning', () => {
  test('shows the member and the balance of a scanned card', async () => {
    await renderCounter();

    await scanBarcode();

    expect(screen.getByText('라떼러버 · GOLD')).toBeOnTheScreen();
    expect(screen.getByText('잔액 32,400원')).toBeOnTheScreen();
  });

  test('reads a barcode once while it stays in view', async () => {
    const { api } = await renderCounter();

    for (let frameIndex = 0; frameIndex < 8; frameIndex++) await scanBarcode();

    expect(api.getRequests('POST /staff/scans')).toHaveLength(1);
  });

  test('reads a barcode again after it has left the view', async () => {
    const { api } = await renderCounter();
    await scanBarcode();

    await advanceTime(3000);
    await scanBarcode();

    expect(api.getRequests('POST /staff/scans')).toHaveLength(2);
  });

  test.each([
    ['denied', /카메라 권한이 꺼져 있어요/],
    ['unavailable', /카메라를 쓸 수 없어요/],
  ] as const)('says that the camera is %s', async (status, expectedNotice) => {
    await renderCounter({ services: { scanner: { requestPermission: async () => status } } });

    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
  });

  test('takes a typed barcode without the camera permission', async () => {
    const { api } = await renderCounter({
      services: { scanner: { requestPermission: async () => 'denied' } },
    });

    await typeBarcode('8820 1047 5562 3017-４８２９１５');

    expect(api.getRequests('POST /staff/scans')[0]?.body).toEqual({ barcode: APP_BARCODE });
  });

  test('falls back to typing when the camera fails to start', async () => {
    await renderCounter();

    fireEvent(await screen.findByTestId('scanner'), 'unavailable');

    expect(await screen.findByLabelText('바코드 번호')).toBeOnTheScreen();
  });

  test('asks for the code when only the card number is typed', async () => {
    await renderCounter();
    await pressControl('번호 입력');

    await typeBarcode(APP_BARCODE.slice(0, 16));

    expect(screen.getByText(/카드 번호 뒤에 이어지는 숫자/)).toBeOnTheScreen();
  });

  test.each([
    ['BARCODE_EXPIRED', /지금 보이는 바코드를 스캔해 주세요/],
    ['CARD_FROZEN', /정지를 해제하거나 다른 카드를/],
    ['STORE_CARD_EXCLUDED', /포스에서 다른 수단으로/],
  ] as const)('says what to do after %s', async (code, expectedAdvice) => {
    await renderCounter({ responses: { 'POST /staff/scans': rejectWith(409, code) } });

    await scanBarcode();

    expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
  });
});

describe('payment', () => {
  test('charges the chosen items with their options', async () => {
    const { api } = await renderCounter();
    await scanBarcode();

    await pressControl('메뉴 추가');
    await pressControl(/카페 라떼/);
    await pressControl(/라지/, 'radio');
    await pressControl('5,500원 담기');
    await pressControl('카페 라떼 늘리기');
    await pressControl(/결제하기/);

    expect(api.getRequests('POST /staff/payments')[0]?.body).toMatchObject({
      barcode: APP_BARCODE,
      items: [{ menuItemId: 'item-1', quantity: 2, options: { size: 'large' } }],
    });
  });

  test('cannot charge before a scan', async () => {
    await renderCounter();

    await enterAmount('5,000');

    expect(screen.getByRole('button', { name: '바코드를 스캔해 주세요' })).toBeDisabled();
  });

  test('shows the receipt with the new balance', async () => {
    await renderCounter();
    await scanBarcode();
    await enterAmount('5000');

    await pressControl('카드로 5,000원 결제하기');

    expect(await screen.findByText('27,400원')).toBeOnTheScreen();
  });

  test('keeps nothing of a paid sale for the next customer', async () => {
    await renderCounter();
    await scanBarcode();
    await enterAmount('5000');
    await pressControl(/결제하기/);

    await pressControl('다음 고객');

    expect(screen.queryByText('라떼러버 · GOLD')).toBeNull();
  });

  test('redeems a coupon alone, and leaves the rest to the till', async () => {
    const coupon = buildCoupon();
    const { api } = await renderCounter({
      responses: {
        'POST /staff/scans': buildCardScan({ card: null, coupon }),
        'POST /staff/payments/quote': buildSaleQuote({ cardAmount: 0, externalAmount: 3000 }),
      },
    });
    await scanBarcode(coupon.barcode);
    await enterAmount('5000');

    await pressControl('쿠폰 사용하기');

    expect(api.getRequests('POST /staff/payments')[0]?.body).toEqual({
      couponBarcode: coupon.barcode,
      amount: 5000,
      rewardUnitCount: 0,
      externalAmount: 3000,
    });
  });

  test('takes the shortfall at the till', async () => {
    const { api } = await renderCounter({
      responses: { 'POST /staff/payments/quote': SHORT_QUOTE },
    });
    await scanBarcode();
    await enterAmount('35000');

    await pressControl('나머지 포스 결제');
    await pressControl('카드로 32,400원 결제하기');

    expect(api.getRequests('POST /staff/payments')[0]?.body.externalAmount).toBe(2600);
  });

  test('tops up the shortfall, then pays with the same barcode', async () => {
    const { api } = await renderCounter({
      responses: { 'POST /staff/payments/quote': SHORT_QUOTE },
    });
    await scanBarcode();
    await enterAmount('35000');
    await pressControl('충전하기');
    api.setResponses({ 'POST /staff/payments/quote': { ...SHORT_QUOTE, shortfall: 0 } });

    await pressControl('3,000원 충전하기');
    await pressControl('이어서 결제하기');
    await pressControl('카드로 35,000원 결제하기');

    expect(api.getRequests('POST /staff/payments')[0]?.body.barcode).toBe(APP_BARCODE);
  });

  test('keeps the sale for a new scan when the reservation has expired', async () => {
    await renderCounter({
      responses: { 'POST /staff/payments': rejectWith(409, 'BARCODE_EXPIRED') },
    });
    await scanBarcode();
    await enterAmount('5000');
    await pressControl(/결제하기/);

    await pressControl('닫기');

    expect(screen.getByLabelText('받을 금액')).toHaveDisplayValue('5,000');
    expect(screen.getByRole('button', { name: '바코드를 스캔해 주세요' })).toBeOnTheScreen();
  });
});

describe('a payment with no answer', () => {
  async function takeUnansweredPayment() {
    const app = await renderCounter({ responses: { 'POST /staff/payments': dropConnection } });
    await scanBarcode();
    await enterAmount('5000');
    await pressControl(/결제하기/);
    return app;
  }

  test('warns staff against taking the money at the till', async () => {
    await takeUnansweredPayment();

    expect(screen.getByText(/포스에서 돈을 받거나 돌려주기 전에/)).toBeOnTheScreen();
  });

  test('is not taken twice when staff try again', async () => {
    const { api, device } = await takeUnansweredPayment();
    api.setResponses({
      'GET /idempotency-keys/{key}': {
        state: 'completed',
        operation: 'takeStorePayment',
        statusCode: 201,
        body: {},
      },
    });
    await device.setNetworkConnected(true);
    await pressControl('닫기');

    await pressControl(/결제하기/);

    expect(screen.getByText(/이번 거래는 처리하지 않았어요/)).toBeOnTheScreen();
    expect(api.getRequests('POST /staff/payments')).toHaveLength(1);
  });
});

describe('top-up', () => {
  test('sells an unsold physical card', async () => {
    const scan = buildCardScan({ member: null, isUnsoldCard: true });
    const { api } = await renderCounter({ responses: { 'POST /staff/scans': scan } });
    await scanBarcode();

    await pressControl('3만 원', 'radio');
    await pressControl('30,000원 카드 판매하기');

    expect(api.getRequests('POST /staff/topups')[0]?.body.amount).toBe(30_000);
  });

  test('refuses an amount that is not a multiple of 1,000 won', async () => {
    await renderCounter();
    await scanBarcode();
    await pressControl('충전', 'tab');
    fireEvent.changeText(screen.getByDisplayValue('10,000'), '10500');

    await pressControl('10,500원 충전하기');

    expect(screen.getByText(/1,000원 단위/)).toBeOnTheScreen();
  });

  test('offers the largest amount that the limit allows', async () => {
    const refusal = rejectWith(409, 'BALANCE_LIMIT_EXCEEDED', { remainingAllowance: 7600 });
    await renderCounter({ responses: { 'POST /staff/topups': refusal } });
    await scanBarcode();
    await pressControl('충전', 'tab');
    await pressControl('10,000원 충전하기');

    await pressControl('7,000원으로 바꾸기');

    expect(screen.getByRole('button', { name: '7,000원 충전하기' })).toBeOnTheScreen();
  });
});
