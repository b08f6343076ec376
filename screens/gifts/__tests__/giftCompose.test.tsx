import { screen } from '@testing-library/react-native';

import type { DeviceServices } from '@/lib/device/types';
import { dropConnection, rejectWith } from '@/testing/fakeApi';
import { buildCardList, buildCardSummary, buildPaymentMethodPage } from '@/testing/fixtures/cards';
import { buildGift } from '@/testing/fixtures/gifts';
import { enterText, pressControl } from '@/testing/interactions';
import { advanceTime, renderApp, type RenderAppOptions } from '@/testing/renderApp';

const UNUSED_CARD = buildCardSummary({ id: 'card-2', balance: 50_000, isGiftable: true });

function renderCompose({ responses, ...options }: RenderAppOptions = {}) {
  return renderApp({
    routes: [{ name: 'MemberTabs' }, { name: 'GiftCompose' }],
    responses: {
      'GET /cards': buildCardList([UNUSED_CARD]),
      'GET /card-designs': { items: [{ id: 'birthday' }, { id: 'thank-you' }], nextCursor: null },
      'GET /payment-methods': buildPaymentMethodPage(),
      'POST /gifts': buildGift(),
      'GET /gifts/sent': { items: [buildGift()], nextCursor: null },
      ...responses,
    },
    ...options,
  });
}

async function sendGift() {
  await enterText('받는 사람', '01023456789');
  await pressControl('30,000원 선물하기');
  await pressControl('30,000원 결제하고 보내기');
}

async function openContacts(listContacts: DeviceServices['contacts']['listContacts']) {
  const app = await renderCompose({ services: { contacts: { listContacts } } });
  await pressControl('연락처');
  return app;
}

describe('sending', () => {
  test('sends a new card with the chosen design, amount and message', async () => {
    const { api } = await renderCompose();

    await pressControl('감사 카드', 'radio');
    await pressControl('5만 원', 'radio');
    await enterText('받는 사람', '+82 10 2345 6789');
    await enterText('메시지', ' 고마워! ');
    await pressControl('50,000원 선물하기');
    await pressControl('50,000원 결제하고 보내기');

    expect(api.getRequests('POST /gifts')[0]?.body).toEqual({
      recipientPhone: '010-2345-6789',
      message: '고마워!',
      design: 'thank-you',
      amount: 50_000,
      paymentMethodId: 'method-1',
    });
  });

  test('sends an unused card without a payment method', async () => {
    const { api } = await renderCompose({
      routes: [{ name: 'GiftCompose', params: { cardId: UNUSED_CARD.id } }],
    });

    await enterText('받는 사람', '01023456789');
    await pressControl('50,000원 선물하기');
    await pressControl('내 카드로 보내기');

    expect(api.getRequests('POST /gifts')[0]?.body).toEqual({
      recipientPhone: '010-2345-6789',
      message: '',
      cardId: UNUSED_CARD.id,
    });
  });

  test('says so when the card that it was opened for cannot be gifted', async () => {
    await renderCompose({ routes: [{ name: 'GiftCompose', params: { cardId: 'used-card' } }] });

    expect(await screen.findByText(/고른 카드는 지금 선물할 수 없어요/)).toBeOnTheScreen();
  });

  test.each([
    ['받는 사람', '02-123-4567', /010으로 시작하는/],
    ['받는 사람', '010-1234-5678', /내 번호로는 선물할 수 없어요/],
    ['메시지', '가'.repeat(101), /100자까지/],
  ])('explains an invalid %s: %s', async (label, text, expectedMessage) => {
    await renderCompose();

    await enterText(label, text);
    await pressControl('30,000원 선물하기');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('states what is left of the daily limit', async () => {
    const refusal = rejectWith(409, 'DAILY_GIFT_LIMIT_EXCEEDED', { remainingAllowance: 20_000 });
    await renderCompose({ responses: { 'POST /gifts': refusal } });

    await sendGift();

    expect(await screen.findByText(/오늘 남은 한도는 20,000원/)).toBeOnTheScreen();
  });

  test('keeps the gift for another attempt after a declined payment', async () => {
    await renderCompose({ responses: { 'POST /gifts': rejectWith(409, 'PAYMENT_DECLINED') } });
    await sendGift();

    await pressControl('닫기');

    expect(await screen.findByRole('button', { name: /결제하고 보내기/ })).toBeEnabled();
  });

  test('opens the sent gifts when an unanswered attempt had sent the gift', async () => {
    const { api, device } = await renderCompose({ responses: { 'POST /gifts': dropConnection } });
    await sendGift();
    await pressControl('닫기');
    api.setResponses({
      'GET /idempotency-keys/{key}': {
        state: 'completed',
        operation: 'sendGift',
        statusCode: 201,
        body: buildGift(),
      },
    });
    await device.setNetworkConnected(true);

    await pressControl('30,000원 결제하고 보내기');

    expect(await screen.findByRole('button', { name: '링크 다시 보내기' })).toBeOnTheScreen();
    expect(api.getRequests('POST /gifts')).toHaveLength(1);
  });

  test('asks before leaving a typed message', async () => {
    await renderCompose();
    await enterText('메시지', '고마워');

    await pressControl('뒤로');

    expect(await screen.findByText('저장하지 않고 나갈까요?')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('opens the share sheet with the claim link', async () => {
    const { services } = await renderCompose();

    await sendGift();
    await advanceTime(1000);

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(buildGift().claimUrl),
    );
  });

  test('shares the link again after the share sheet was dismissed', async () => {
    const shareText = jest.fn(async () => 'dismissed' as const);
    await renderCompose({ services: { sharing: { shareText } } });
    await sendGift();
    await advanceTime(1000);

    await pressControl('링크 보내기');

    expect(shareText).toHaveBeenCalledTimes(2);
  });

  test('reports a share sheet that fails to open', async () => {
    const shareText = () => Promise.reject(new Error('No activity handles the intent.'));
    await renderCompose({ services: { sharing: { shareText } } });

    await sendGift();

    expect(await screen.findByText(/공유 창을 열지 못했어요/)).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  test('asks for no permission until the contacts are opened', async () => {
    const { services } = await renderCompose();

    await screen.findByLabelText('받는 사람');

    expect(services.contacts.listContacts).not.toHaveBeenCalled();
  });

  test('fills in the contact found by initial consonants', async () => {
    await openContacts(async () => ({
      status: 'granted',
      value: [
        { id: '1', name: '동생', phoneNumbers: ['010-0000-0102'] },
        { id: '2', name: '팀장님', phoneNumbers: ['01000000105'] },
      ],
    }));

    await enterText('이름, 초성, 번호로 찾기', 'ㅌㅈ');
    await pressControl(/010-0000/);

    expect(screen.getByLabelText('받는 사람')).toHaveDisplayValue('010-0000-0105');
  });

  test('offers Settings when the permission is denied', async () => {
    const { services } = await openContacts(async () => ({ status: 'denied' }));

    await pressControl('설정 열기');

    expect(services.system.openSettings).toHaveBeenCalled();
  });

  test.each(['denied', 'unavailable'] as const)(
    'sends to a typed number when the contacts are %s',
    async (status) => {
      await openContacts(async () => ({ status }));

      await pressControl('번호 직접 입력하기');
      await sendGift();

      expect(await screen.findByText('선물을 준비했어요')).toBeOnTheScreen();
    },
  );
});
