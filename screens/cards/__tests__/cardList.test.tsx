import { createHash } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { type FakeResponses, rejectWith } from '@/testing/fakeApi';
import { buildCard, buildCardList, buildCardSummary } from '@/testing/fixtures/cards';
import { enterText, pressControl } from '@/testing/interactions';
import { advanceTime, renderApp } from '@/testing/renderApp';
import type { StackRoute } from '@/testing/routes';

const CARDS_TAB: StackRoute = { name: 'MemberTabs', params: { screen: 'Cards' } };
const VALID_NUMBER = '8895337796244694';

function renderCards(responses: FakeResponses, ...routes: StackRoute[]) {
  return renderApp({
    routes: [CARDS_TAB, ...routes],
    responses: { 'GET /cards': buildCardList(), ...responses },
  });
}

describe('card list', () => {
  test('a new account sees the empty state with Register and Buy', async () => {
    await renderCards({ 'GET /cards': buildCardList([]) });

    expect(await screen.findByText('아직 카드가 없어요')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '실물 카드 등록' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '모바일 카드 구매' })).toBeOnTheScreen();
  });

  test('a row shows the nickname, balance and status', async () => {
    const frozenCard = buildCardSummary({
      nickname: '출근길',
      balance: 8_500,
      status: 'frozen',
      isMain: false,
    });
    await renderCards({ 'GET /cards': buildCardList([frozenCard]) });

    const row = await screen.findByRole('button', { name: /출근길/ });

    expect(row).toHaveTextContent(/8,500원.*분실 정지/);
  });

  test('a live change refreshes the list', async () => {
    const { api, device } = await renderCards({ 'GET /cards': buildCardList([]) });
    await screen.findByText('아직 카드가 없어요');
    api.setResponses({ 'GET /cards': buildCardList() });

    await device.emitChange({ topic: 'card' });

    expect(await screen.findByText('달항아리 카드')).toBeOnTheScreen();
  });

  test('the cards stay readable after an offline restart', async () => {
    const { device, restartApp } = await renderCards({});
    await screen.findByText('달항아리 카드');
    await advanceTime(2_000);

    await device.setNetworkConnected(false);
    await restartApp();

    expect(await screen.findByText('달항아리 카드')).toBeOnTheScreen();
  });

  test('a failed load is not shown as an empty list', async () => {
    await renderCards({ 'GET /cards': rejectWith(500, 'INTERNAL_ERROR') });

    expect(await screen.findByRole('button', { name: '다시 시도' })).toBeOnTheScreen();
    expect(screen.queryByText('아직 카드가 없어요')).toBeNull();
  });

  test('closed cards are reachable when no card is left', async () => {
    const closedCard = buildCard({ status: 'closed', nickname: '옛 카드', balance: 0 });
    await renderCards({
      'GET /cards': buildCardList([]),
      'GET /closed-cards': { items: [closedCard], nextCursor: null },
    });

    await pressControl('지난 카드');

    expect(await screen.findByText('옛 카드')).toBeOnTheScreen();
  });
});

describe('register a physical card', () => {
  const renderRegistration = (response: FakeResponses['POST /cards/register'] = buildCard()) =>
    renderCards({ 'POST /cards/register': response }, { name: 'RegisterCard' });

  async function submitCard(number: string, pin: string) {
    await enterText('카드 번호 16자리', number);
    await enterText('PIN 8자리', pin);
    await pressControl('등록하기');
  }

  test('pasted input is sent as digits and a digest, without the PIN', async () => {
    const { api } = await renderRegistration();

    await submitCard('8895-3377 9624-４６９４', '0012 3456');

    expect(await screen.findByText('카드를 등록했어요')).toBeOnTheScreen();
    expect(api.getRequests('POST /cards/register')[0]?.body).toEqual({
      number: VALID_NUMBER,
      pinHash: createHash('sha256').update(`${VALID_NUMBER}:00123456`).digest('hex'),
      nickname: '',
    });
  });

  test.each([
    ['8895 3377', '00123456', '카드 번호 16자리를 입력해 주세요.'],
    ['8895337796244695', '00123456', /잘못 입력한 숫자가 있어요/],
    [VALID_NUMBER, '1234', 'PIN 8자리를 입력해 주세요.'],
  ])('number %s with PIN %s costs no attempt', async (number, pin, message) => {
    const { api } = await renderRegistration();

    await submitCard(number, pin);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(api.getRequests('POST /cards/register')).toHaveLength(0);
  });

  test.each([
    [rejectWith(409, 'CARD_ALREADY_REGISTERED'), '이미 등록된 카드예요.'],
    [rejectWith(409, 'BALANCE_LIMIT_EXCEEDED', { remainingAllowance: 20_000 }), /20,000원/],
    [rejectWith(429, 'RATE_LIMITED', { retryAfterSeconds: 30 }), /요청이 너무 많아요/],
  ])('refusal %# is explained', async (response, message) => {
    await renderRegistration(response);

    await submitCard(VALID_NUMBER, '00123456');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a refused form can be sent again without editing the marked field', async () => {
    const { api } = await renderRegistration(rejectWith(409, 'INVALID_CARD_PIN'));
    await submitCard(VALID_NUMBER, '00123456');
    await screen.findByText(/카드 번호나 PIN이 맞지 않아요/);
    api.setResponses({ 'POST /cards/register': buildCard() });

    await pressControl('등록하기');

    expect(await screen.findByText('카드를 등록했어요')).toBeOnTheScreen();
  });
});
