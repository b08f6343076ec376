import { screen } from '@testing-library/react-native';

import { dropConnection, type FakeResponses, rejectWith } from '@/testing/fakeApi';
import { CODE_LIMITS } from '@/testing/fixtures/account';
import { buildUser } from '@/testing/fixtures/users';
import { enterText, pressControl } from '@/testing/interactions';
import { advanceTime, renderApp } from '@/testing/renderApp';

const SESSION = { accessToken: 'new-token', user: buildUser() };
const NEW_MEMBER_RESPONSES: FakeResponses = {
  'POST /auth/verify': ({ body }) =>
    body.nickname ? SESSION : rejectWith(409, 'NICKNAME_REQUIRED')(),
};

function renderSignIn(responses: FakeResponses = {}) {
  return renderApp({
    user: null,
    responses: { 'POST /auth/code': CODE_LIMITS, 'POST /auth/verify': SESSION, ...responses },
  });
}

async function requestCode(phoneNumber = '01012345678') {
  await enterText('휴대폰 번호', phoneNumber);
  await pressControl('인증번호 받기');
}

async function signIn() {
  await requestCode();
  await enterText('인증번호', '123456');
}

async function signUp() {
  await enterText('닉네임', ' 새회원 ');
  await pressControl('모두 동의해요', 'checkbox');
  await pressControl('한잔 시작하기');
}

describe('the first start', () => {
  const renderFirstStart = () =>
    renderApp({ user: null, preferences: { hasSeenPermissionNotice: false } });

  test('lists the optional permissions', async () => {
    await renderFirstStart();

    expect(screen.getByText('선택')).toBeOnTheScreen();
  });

  test('leads to sign-in without a permission request', async () => {
    const { services } = await renderFirstStart();

    await pressControl('확인했어요');

    expect(screen.getByText('반가워요')).toBeOnTheScreen();
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });
});

test('the sixth digit signs the member in, with the device identifier', async () => {
  const { api } = await renderSignIn();

  await signIn();

  expect(await screen.findByRole('tab', { name: '홈' })).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/verify')[0]?.body).toEqual({
    identifier: '010-1234-5678',
    code: '123456',
    deviceId: 'device-1',
    deviceName: 'Test phone',
  });
});

test('the token is kept in secure storage only', async () => {
  const { device } = await renderSignIn();

  await signIn();
  await advanceTime(2_000);

  expect([...device.secureStorage.items.values()].join()).toContain('new-token');
  expect([...device.storage.items.values()].join()).not.toContain('new-token');
});

test('an incomplete number is not sent', async () => {
  const { api } = await renderSignIn();

  await requestCode('010123');

  expect(screen.getByText(/11자리 번호를 입력해 주세요/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code')).toHaveLength(0);
});

test('an invalid number does not block signing in by e-mail', async () => {
  await renderSignIn();
  await requestCode('010123');

  await pressControl('이메일', 'tab');
  await enterText('이메일', ' Member@Example.com');
  await pressControl('인증번호 받기');

  expect(screen.getByText(/member@example.com/)).toBeOnTheScreen();
});

test('a rate limit shows its wait', async () => {
  await renderSignIn({
    'POST /auth/code': rejectWith(429, 'RATE_LIMITED', { retryAfterSeconds: 24 }),
  });

  await requestCode();

  expect(screen.getByText(/24초 뒤에/)).toBeOnTheScreen();
});

test('a request that got no answer can be sent again unchanged', async () => {
  const { api } = await renderSignIn({ 'POST /auth/code': dropConnection });
  await requestCode();

  api.setResponses({ 'POST /auth/code': CODE_LIMITS });
  await pressControl('인증번호 받기');

  expect(screen.getByText(/6자리를 입력해 주세요/)).toBeOnTheScreen();
});

test('a wrong code shows an error', async () => {
  await renderSignIn({ 'POST /auth/verify': rejectWith(401, 'INVALID_CODE') });

  await signIn();

  expect(screen.getByText(/번호가 맞지 않아요/)).toBeOnTheScreen();
});

test('a wrong code cannot be sent again unchanged', async () => {
  await renderSignIn({ 'POST /auth/verify': rejectWith(401, 'INVALID_CODE') });

  await signIn();

  expect(screen.getByRole('button', { name: '확인' })).toBeDisabled();
});

test('a member who went back returns to the code that was already sent', async () => {
  const { api } = await renderSignIn();
  await requestCode();
  await pressControl('뒤로');

  await pressControl('인증번호 받기');

  expect(screen.getByText(/6자리를 입력해 주세요/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code')).toHaveLength(1);
});

test("a code can be sent again only after the server's wait", async () => {
  const { api } = await renderSignIn();
  await requestCode();
  expect(screen.getByRole('button', { name: /초 뒤 다시 받기/ })).toBeDisabled();

  await advanceTime(30_000);
  await pressControl('다시 받기');

  expect(api.getRequests('POST /auth/code')).toHaveLength(2);
});

test('a new member gives a nickname and consent, with the same code', async () => {
  const { api } = await renderSignIn(NEW_MEMBER_RESPONSES);
  await signIn();

  await signUp();

  expect(api.getRequests('POST /auth/verify')[1]?.body).toMatchObject({
    code: '123456',
    nickname: '새회원',
    hasAcceptedTerms: true,
  });
});

test('sign-up needs every consent', async () => {
  const { api } = await renderSignIn(NEW_MEMBER_RESPONSES);
  await signIn();

  await enterText('닉네임', '새회원');
  await pressControl('이용약관 (필수)', 'checkbox');
  await pressControl('한잔 시작하기');

  expect(screen.getByText('필수 항목에 모두 동의해 주세요.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/verify')).toHaveLength(1);
});

test('a gift link survives a restart and sign-up', async () => {
  const { api, device, restartApp } = await renderSignIn(NEW_MEMBER_RESPONSES);
  await device.openLink('https://hanjan.example/g/claim-1');
  await restartApp();

  await signIn();
  await signUp();

  expect(api.getRequests('GET /gifts/{claim_code}')[0]?.path).toEqual({ claim_code: 'claim-1' });
});

test('the terms can be read before signing in', async () => {
  await renderSignIn();

  await pressControl('이용약관');

  expect(screen.getByText(/약관의 범위/)).toBeOnTheScreen();
});
