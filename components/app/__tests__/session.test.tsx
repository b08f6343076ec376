import { screen } from '@testing-library/react-native';

import type { ResponseBody } from '@/lib/api/types';
import { dropConnection, rejectWith } from '@/testing/fakeApi';
import { buildPage, CODE_LIMITS } from '@/testing/fixtures/account';
import {
  buildCard,
  buildCardDetail,
  buildCardList,
  buildCardSummary,
  buildPaymentMethodPage,
} from '@/testing/fixtures/cards';
import { buildUser } from '@/testing/fixtures/users';
import { enterText, pressControl } from '@/testing/interactions';
import { advanceTime, renderApp } from '@/testing/renderApp';
import type { StackRoute } from '@/testing/routes';

const MY_PAGE: StackRoute[] = [{ name: 'MemberTabs', params: { screen: 'MyPage' } }];
const CARDS: StackRoute[] = [{ name: 'MemberTabs', params: { screen: 'Cards' } }];
const CARD_NAME = '첫 회원의 카드';
const CARD_LIST = buildCardList([buildCardSummary({ nickname: CARD_NAME })]);
const CACHE_WRITE_DELAY_MS = 2_000;

async function signOut() {
  await pressControl('마이', 'tab');
  await pressControl('로그아웃');
  await pressControl('로그아웃');
}

test('the token is renewed at start', async () => {
  const { device } = await renderApp({
    responses: { 'POST /auth/refresh': { accessToken: 'renewed-token', user: buildUser() } },
  });
  await advanceTime(100);

  expect(await device.secureStorage.getItem('session')).toContain('renewed-token');
});

test('a revoked session returns to sign-in when its socket closes', async () => {
  const { api, device } = await renderApp({ routes: MY_PAGE });

  api.setResponses({ 'GET /me': rejectWith(401, 'UNAUTHENTICATED') });
  await device.setPushConnected(false);

  expect(await screen.findByText('반가워요')).toBeOnTheScreen();
});

test('an unreachable server keeps the session and recovers by itself', async () => {
  const { api } = await renderApp({ routes: MY_PAGE, responses: { 'PATCH /me': dropConnection } });
  await pressControl('주문 알림', 'switch');
  expect(screen.getByText(/오프라인이에요/)).toBeOnTheScreen();

  api.setResponses({
    'GET /health': { status: 'ok' },
    'GET /me': buildUser({ nickname: '돌아온 회원' }),
  });
  await advanceTime(5_000);

  expect(await screen.findByText('돌아온 회원')).toBeOnTheScreen();
  expect(screen.queryByText(/오프라인이에요/)).toBeNull();
});

test('cached data survives two offline cold starts', async () => {
  const { device, restartApp } = await renderApp({
    routes: CARDS,
    responses: { 'GET /cards': CARD_LIST },
  });
  await advanceTime(CACHE_WRITE_DELAY_MS);
  await device.setNetworkConnected(false);

  await restartApp();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  await restartApp();

  expect(await screen.findAllByText(CARD_NAME)).not.toHaveLength(0);
});

test('sign-out revokes the session and erases the cache', async () => {
  const { api, device } = await renderApp({
    routes: CARDS,
    responses: { 'GET /cards': CARD_LIST },
  });
  await advanceTime(CACHE_WRITE_DELAY_MS);

  await signOut();
  await advanceTime(CACHE_WRITE_DELAY_MS);

  expect(api.getRequests('POST /auth/sign-out')).toHaveLength(1);
  expect([...device.storage.items.keys()]).toEqual(['preferences']);
});

describe('an offline sign-out', () => {
  async function signOutOffline() {
    const app = await renderApp({
      routes: MY_PAGE,
      isOffline: true,
      responses: { 'POST /auth/sign-out': () => undefined },
    });
    await signOut();
    await app.restartApp();
    await app.device.setNetworkConnected(true);
    await advanceTime(100);
    return app;
  }

  test('revokes the session when the connection returns', async () => {
    const { api } = await signOutOffline();

    expect(api.getRequests('POST /auth/sign-out')).toMatchObject([
      { authorization: 'Bearer test-token' },
    ]);
  });

  test('erases the token once it is revoked', async () => {
    const { device } = await signOutOffline();

    expect(await device.secureStorage.getItem('session')).not.toContain('test-token');
  });
});

test('nothing of a member who signed out with a request in flight is shown to the next', async () => {
  let answerFirstMember: (cards: ResponseBody<'GET /cards'>) => void = () => {};
  const { api, device, restartApp } = await renderApp({
    routes: CARDS,
    responses: { 'GET /cards': () => new Promise((resolve) => (answerFirstMember = resolve)) },
  });
  await signOut();
  const secondMember = buildUser({ id: 'user-2', nickname: '다음 회원' });
  api.setResponses({
    'POST /auth/code': CODE_LIMITS,
    'POST /auth/verify': { accessToken: 'second-token', user: secondMember },
    'GET /me': secondMember,
    'GET /cards': buildCardList([]),
  });
  await enterText('휴대폰 번호', '01023456789');
  await pressControl('인증번호 받기');
  await enterText('인증번호', '123456');

  answerFirstMember(CARD_LIST);
  await advanceTime(CACHE_WRITE_DELAY_MS);
  await device.setNetworkConnected(false);
  await restartApp();

  expect(await screen.findByRole('tab', { name: '카드' })).toBeOnTheScreen();
  expect(screen.queryByText(CARD_NAME)).toBeNull();
  expect([...device.storage.items.values()].join()).not.toContain(CARD_NAME);
});

test('a payment that the app was killed during is not made twice', async () => {
  const { api, restartApp } = await renderApp({
    routes: [{ name: 'Topup', params: { cardId: 'card-1', amount: 30_000 } }],
    responses: {
      'GET /cards': buildCardList(),
      'GET /cards/{card_id}': buildCardDetail(),
      'GET /payment-methods': buildPaymentMethodPage(),
      'POST /cards/{card_id}/topup': () => new Promise(() => {}),
      'GET /idempotency-keys/{key}': {
        state: 'completed',
        operation: 'topUpCard',
        statusCode: 200,
        body: buildCard(),
      },
    },
  });
  await pressControl(/충전하기/);

  await restartApp();
  await pressControl(/충전하기/);

  const requests = api.getRequests('POST /cards/{card_id}/topup');
  expect(requests).toHaveLength(1);
  expect(api.getRequests('GET /idempotency-keys/{key}')[0]?.path.key).toBe(
    requests[0]?.idempotencyKey,
  );
  expect(await screen.findByText(/앞선 결제가 이미 완료됐어요/)).toBeOnTheScreen();
});

describe('error reports', () => {
  test('a screen that crashes can be started again', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const malformedPage = JSON.parse('{"items": [null]}');
    const { api } = await renderApp({
      routes: MY_PAGE,
      responses: { 'GET /level-benefits': malformedPage },
    });
    await screen.findByText('화면을 표시하지 못했어요');

    api.setResponses({ 'GET /level-benefits': buildPage([]) });
    await pressControl('다시 시작하기');

    expect(screen.getByText('라떼러버')).toBeOnTheScreen();
    expect(api.getRequests('POST /client-errors')).toHaveLength(1);
    consoleError.mockRestore();
  });

  test('an uncaught error is reported without personal data', async () => {
    const { api, device } = await renderApp({ routes: MY_PAGE });

    await device.raiseUncaughtError(new Error('Bad user 라떼러버 a@example.com 010-1234-5678'));

    const report = api.getRequests('POST /client-errors')[0]?.body;
    expect(report?.message).toBe('Bad user [redacted] [redacted] [redacted]');
    expect(JSON.stringify(report)).not.toContain('example.com');
  });

  test('at most five errors are reported in one run', async () => {
    const { api, device } = await renderApp({ routes: MY_PAGE });

    for (const letter of 'abcdefg') await device.raiseUncaughtError(new Error(letter));

    expect(api.getRequests('POST /client-errors')).toHaveLength(5);
  });
});
