import { screen } from '@testing-library/react-native';

import licenses from '@/assets/licenses.json';
import { dependencies } from '@/package.json';
import { rejectWith } from '@/testing/fakeApi';
import {
  buildDeviceSession,
  buildNotice,
  buildNotification,
  buildPage,
  buildRewardEntry,
  CODE_LIMITS,
} from '@/testing/fixtures/account';
import { buildUser } from '@/testing/fixtures/users';
import { enterText, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

describe('profile', () => {
  test('a saved nickname shows on My page', async () => {
    const { api } = await renderApp({
      routes: [{ name: 'MemberTabs', params: { screen: 'MyPage' } }, { name: 'EditProfile' }],
    });
    const renamedUser = buildUser({ nickname: '새 이름' });
    api.setResponses({ 'PATCH /me': renamedUser, 'GET /me': renamedUser });

    await enterText('닉네임', '새 이름');
    await pressControl('저장하기');

    expect(await screen.findByText('새 이름')).toBeOnTheScreen();
  });

  test('a nickname of 21 characters is refused', async () => {
    await renderApp({ routes: [{ name: 'EditProfile' }] });

    await enterText('닉네임', '가'.repeat(21));
    await pressControl('저장하기');

    expect(screen.getByText('닉네임은 20자까지 쓸 수 있어요.')).toBeOnTheScreen();
  });
});

describe('identifiers', () => {
  async function requestPhoneChange(user = buildUser()) {
    const app = await renderApp({
      user,
      routes: [{ name: 'Settings' }, { name: 'ChangeIdentifier', params: { kind: 'phone' } }],
      responses: { 'POST /auth/code': CODE_LIMITS, 'POST /me/identifiers': buildUser() },
    });
    await enterText('새 휴대폰 번호', '01099998888');
    await pressControl('인증번호 받기');
    return app;
  }

  test('adding a phone number takes one code', async () => {
    const { api } = await requestPhoneChange(buildUser({ phone: null }));

    await enterText('인증번호', '222222');

    expect(api.getRequests('POST /me/identifiers')[0]?.body).toEqual({
      identifier: '010-9999-8888',
      code: '222222',
    });
  });

  test('replacing one also takes a code sent to the current one', async () => {
    const { api } = await requestPhoneChange();

    await enterText('인증번호', '111111');
    await enterText('인증번호', '222222');

    expect(api.getRequests('POST /me/identifiers')[0]?.body).toEqual({
      identifier: '010-9999-8888',
      code: '222222',
      currentIdentifier: '010-1234-5678',
      currentCode: '111111',
    });
  });

  test('the saved number closes the screen', async () => {
    await requestPhoneChange(buildUser({ phone: null }));

    await enterText('인증번호', '222222');

    expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
  });

  test('going back to correct the new number sends no second code to the current one', async () => {
    const { api } = await requestPhoneChange();

    await pressControl('뒤로');
    await enterText('새 휴대폰 번호', '01099997777');
    await pressControl('인증번호 받기');

    const identifiers = api.getRequests('POST /auth/code').map(({ body }) => body.identifier);
    expect(identifiers).toEqual(['010-1234-5678', '010-9999-8888', '010-9999-7777']);
  });

  test('a wrong first code returns to its step and keeps the session', async () => {
    const { api } = await requestPhoneChange();
    api.setResponses({
      'POST /me/identifiers': rejectWith(401, 'INVALID_CODE', { field: 'currentCode' }),
    });

    await enterText('인증번호', '111111');
    await enterText('인증번호', '222222');

    expect(screen.getByText('본인 확인')).toBeOnTheScreen();
    expect(screen.getByText(/번호가 맞지 않아요/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('the chosen language applies at once and after a restart', async () => {
    const { restartApp } = await renderApp({ routes: [{ name: 'Settings' }] });

    await pressControl('English', 'tab');
    await restartApp();

    expect(screen.getByText('Signed-in devices')).toBeOnTheScreen();
  });

  test('another device is signed out after a confirmation', async () => {
    const otherSession = buildDeviceSession({
      id: 'session-2',
      deviceName: 'Old phone',
      isCurrent: false,
    });
    const { api } = await renderApp({
      routes: [{ name: 'Devices' }],
      responses: {
        'GET /me/sessions': buildPage([otherSession, buildDeviceSession()]),
        'DELETE /me/sessions/{session_id}': undefined,
      },
    });
    await pressControl('Old phone 로그아웃');

    api.setResponses({ 'GET /me/sessions': buildPage([buildDeviceSession()]) });
    await pressControl('로그아웃');

    expect(api.getRequests('DELETE /me/sessions/{session_id}')[0]?.path).toEqual({
      session_id: 'session-2',
    });
    expect(screen.queryByText('Old phone')).toBeNull();
  });

  test("the permissions screen links to the phone's settings", async () => {
    const { services } = await renderApp({ routes: [{ name: 'Permissions' }] });

    await pressControl('설정 열기');

    expect(services.system.openSettings).toHaveBeenCalled();
  });

  test("a licence's text can be read", async () => {
    await renderApp({ routes: [{ name: 'Licenses' }] });

    await pressControl(/Pretendard/);

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });

  test('the licence list names every dependency (npm run generate:licenses)', () => {
    expect(licenses.map(({ id }) => id)).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });
});

test('the membership screen lists what was earned and reversed', async () => {
  const reversal = buildRewardEntry({
    id: 'entry-2',
    type: 'reversal',
    tamChange: -1,
    stampChange: -1,
  });

  await renderApp({
    routes: [{ name: 'Membership' }],
    responses: { 'GET /rewards/history': buildPage([reversal, buildRewardEntry()]) },
  });

  expect(await screen.findByText('탐 +2')).toBeOnTheScreen();
  expect(screen.getByText('스탬프 −1')).toBeOnTheScreen();
});

test("a notice's link opens in the browser", async () => {
  const notice = buildNotice({ linkUrl: 'https://hanjan.example/event' });
  const { services } = await renderApp({
    routes: [{ name: 'Notices' }],
    responses: { 'GET /notices': buildPage([notice]), 'GET /notices/{notice_id}': notice },
  });

  await pressControl(/충전 한도 안내/);
  await pressControl('자세히 보기');

  expect(services.browser.openPage).toHaveBeenCalledWith(notice.linkUrl);
});

describe('inbox', () => {
  function renderInbox(language: 'ko' | 'en' = 'ko') {
    return renderApp({
      routes: [{ name: 'NotificationInbox' }],
      preferences: { language },
      responses: {
        'GET /notifications': buildPage([buildNotification()]),
        'GET /notifications/unread-count': { unreadCount: 1 },
      },
    });
  }

  test("a notification is worded in the reader's language", async () => {
    await renderInbox('en');

    expect(await screen.findByText('We added ₩30,000 to your card.')).toBeOnTheScreen();
  });

  test('a press marks it read', async () => {
    const { api } = await renderInbox();

    await pressControl(/자동 충전했어요/);

    expect(api.getRequests('POST /notifications/{notification_id}/read')).toHaveLength(1);
  });

  test('a press opens its card', async () => {
    const { api } = await renderInbox();

    await pressControl(/자동 충전했어요/);

    expect(api.getRequests('GET /cards/{card_id}')[0]?.path).toEqual({ card_id: 'card-1' });
  });

  test('a press on a claimed gift opens the sent gifts', async () => {
    const notification = buildNotification({ kind: 'gift_claimed' });
    const { api } = await renderApp({
      routes: [{ name: 'NotificationInbox' }],
      responses: { 'GET /notifications': buildPage([notification]) },
    });

    await pressControl(/선물이 잘 전달됐어요/);

    expect(api.getRequests('GET /gifts/sent')).toHaveLength(1);
  });

  test('reading all leaves out those that arrive later', async () => {
    const { api } = await renderInbox();

    await pressControl('모두 읽음');

    expect(api.getRequests('POST /notifications/read')[0]?.body).toEqual({
      newestId: 'notification-1',
    });
  });
});

describe('deletion', () => {
  function renderDeletion(preview: {
    balance?: number;
    blockers?: ('open_order' | 'unclaimed_gift')[];
  }) {
    return renderApp({
      routes: [{ name: 'DeleteAccount' }],
      responses: {
        'GET /me/deletion': { balance: 0, blockers: [], couponCount: 0, ...preview },
        'DELETE /me': buildUser({ status: 'deleted' }),
      },
    });
  }

  test('an open order blocks it, with the reason', async () => {
    await renderDeletion({ blockers: ['open_order'] });

    expect(await screen.findByText(/진행 중인 주문이 끝나야/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '탈퇴하기' })).toBeDisabled();
  });

  test('an unclaimed gift leads to the sent gifts', async () => {
    const { api } = await renderDeletion({ blockers: ['unclaimed_gift'] });

    await pressControl('보기');

    expect(api.getRequests('GET /gifts/sent')).toHaveLength(1);
  });

  test('a balance needs a bank account first', async () => {
    await renderDeletion({ balance: 12_000 });

    await pressControl('잔액 환불받고 탈퇴하기');

    expect(screen.getByText('고쳐야 할 항목이 있어요.')).toBeOnTheScreen();
    expect(screen.queryByText('정말 탈퇴할까요?')).toBeNull();
  });

  test('without a balance it completes after a confirmation', async () => {
    await renderDeletion({});

    await pressControl('탈퇴하기');
    await pressControl('탈퇴하기');

    expect(await screen.findByText('탈퇴가 완료됐어요')).toBeOnTheScreen();
  });
});
