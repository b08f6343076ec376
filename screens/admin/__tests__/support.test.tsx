import { screen } from '@testing-library/react-native';

import { dropConnection, type FakeResponses, rejectWith } from '@/testing/fakeApi';
import { buildPage, buildRewardEntry } from '@/testing/fixtures/account';
import {
  buildMemberDetail,
  buildSupportCard,
  buildSupportCardDetail,
} from '@/testing/fixtures/admin';
import { buildCardTransaction } from '@/testing/fixtures/cards';
import { buildOrderSummary } from '@/testing/fixtures/orders';
import { buildOperatorUser } from '@/testing/fixtures/users';
import { enterText, pressControl } from '@/testing/interactions';
import { renderAdmin } from '@/testing/renderAdmin';

const MEMBER_ROUTE = 'GET /admin/members/{user_id}';
const ROLE_ROUTE = 'PUT /admin/members/{user_id}/role';
const PHONE_ROUTE = 'PUT /admin/members/{user_id}/phone';
const STAMP_ROUTE = 'POST /admin/members/{user_id}/stamp-adjustments';
const CARD_ROUTE = 'GET /admin/cards/{card_id}';
const SEARCH_LABEL = '전화번호, 이메일, 닉네임, 카드 번호';

const RESPONSES: FakeResponses = {
  'GET /admin/members': buildPage([buildMemberDetail()]),
  'GET /admin/employees': buildPage([]),
  'GET /admin/cards': buildPage([buildSupportCardDetail()]),
  'GET /admin/cards/{card_id}/transactions': buildPage([buildCardTransaction()]),
  'GET /admin/members/{user_id}/orders': buildPage([
    buildOrderSummary({ storeName: '왕십리점', pickupNo: 7 }),
  ]),
  'GET /admin/members/{user_id}/rewards': buildPage([buildRewardEntry({ stampChange: 3 })]),
  [MEMBER_ROUTE]: buildMemberDetail(),
  [CARD_ROUTE]: buildSupportCardDetail(),
  [ROLE_ROUTE]: buildMemberDetail(),
  [PHONE_ROUTE]: buildMemberDetail(),
  [STAMP_ROUTE]: { id: 'user-1', stampCount: 11 },
};

function renderMember(responses: FakeResponses = {}) {
  return renderAdmin(
    { name: 'AdminMemberDetail', params: { userId: 'user-1' } },
    { ...RESPONSES, ...responses },
  );
}

describe('search', () => {
  test('a phone number is sent as it was typed', async () => {
    const { api } = await renderAdmin({ name: 'AdminMemberSearch' }, RESPONSES);

    await enterText(SEARCH_LABEL, ' 010 1234 5678 ');

    expect(api.getRequests('GET /admin/members').at(-1)?.query?.query).toBe('010 1234 5678');
  });

  test('a card number with hyphens finds the card', async () => {
    const { api } = await renderAdmin({ name: 'AdminMemberSearch' }, RESPONSES);

    await enterText(SEARCH_LABEL, '8820-1047-5562-3017');

    expect(api.getRequests('GET /admin/cards')[0]?.query).toEqual({ number: '8820104755623017' });
    expect(await screen.findByText('•••• 3017')).toBeOnTheScreen();
  });
});

describe('member', () => {
  test('opens the order history', async () => {
    await renderMember();

    await pressControl('주문 내역');

    expect(await screen.findByText('왕십리점 #7')).toBeOnTheScreen();
  });

  test('opens the reward history', async () => {
    await renderMember();

    await pressControl('적립 내역');

    expect(await screen.findByText(/\+3/)).toBeOnTheScreen();
  });

  test('an operator cannot adjust their own stamps', async () => {
    await renderMember({ [MEMBER_ROUTE]: buildMemberDetail(buildOperatorUser()) });

    expect(await screen.findByRole('button', { name: '스탬프 조정' })).toBeDisabled();
  });
});

describe('stamps', () => {
  async function submitAdjustment(reason: string) {
    await pressControl('스탬프 조정');
    await enterText('사유', reason);
    await pressControl('스탬프 조정하기');
  }

  test('an adjustment needs a reason', async () => {
    await renderMember();

    await submitAdjustment(' ');

    expect(screen.getByText('내용을 입력해 주세요.')).toBeOnTheScreen();
  });

  test('the form announces the coupon that twelve stamps make', async () => {
    await renderMember();
    await pressControl('스탬프 조정');

    await pressControl('스탬프 늘리기');

    expect(screen.getByText('무료 음료 쿠폰 1장이 발급돼요.')).toBeOnTheScreen();
  });

  test('a confirmed adjustment is sent and returns to the member', async () => {
    const { api } = await renderMember();
    await submitAdjustment('적립 누락');

    await pressControl('조정하기');

    expect(api.getRequests(STAMP_ROUTE).map(({ body }) => body)).toEqual([
      { stampChange: 1, reason: '적립 누락' },
    ]);
    expect(screen.getByText('회원 정보')).toBeOnTheScreen();
  });

  test('an unanswered adjustment says that a retry is safe', async () => {
    await renderMember({ [STAMP_ROUTE]: dropConnection });
    await submitAdjustment('적립 누락');

    await pressControl('조정하기');

    expect(await screen.findByText(/다시 시도해도 두 번 처리되지 않아요/)).toBeOnTheScreen();
  });
});

describe('phone number', () => {
  async function submitPhone() {
    await pressControl('휴대폰 번호 교체');
    await enterText('새 휴대폰 번호', '01098765432');
    await enterText('사유와 본인 확인 방법', '매장에서 신분증 확인');
    await pressControl('번호 교체하기');
  }

  test('nothing is sent before the confirmation', async () => {
    const { api } = await renderMember();

    await submitPhone();

    expect(await screen.findByText(/모든 기기에서 로그아웃되고/)).toBeOnTheScreen();
    expect(api.getRequests(PHONE_ROUTE)).toHaveLength(0);
  });

  test("another account's number is refused in the dialog", async () => {
    await renderMember({ [PHONE_ROUTE]: rejectWith(409, 'IDENTIFIER_IN_USE') });
    await submitPhone();

    await pressControl('변경하기');

    expect(await screen.findByText('다른 계정에서 쓰고 있는 연락처예요.')).toBeOnTheScreen();
  });
});

describe('role', () => {
  async function chooseStaffRole(responses: FakeResponses = {}) {
    const app = await renderAdmin({ name: 'AdminEmployeeList' }, { ...RESPONSES, ...responses });
    await pressControl('직원 지정하기');
    await pressControl(/라떼러버/);
    await pressControl(/매장 직원/, 'radio');
    return app;
  }

  test('staff need a store', async () => {
    await chooseStaffRole();

    await pressControl('역할 변경하기');

    expect(screen.getByText('근무할 매장을 골라 주세요.')).toBeOnTheScreen();
  });

  test('a member becomes staff of the chosen store', async () => {
    const { api } = await chooseStaffRole();
    await pressControl('매장 선택');
    await pressControl(/왕십리점/, 'radio');

    await pressControl('역할 변경하기');
    await pressControl('변경하기');

    expect(api.getRequests(ROLE_ROUTE)[0]?.body).toEqual({ role: 'staff', storeId: 'store-1' });
  });

  test('an empty store picker opens the form for a new store', async () => {
    await chooseStaffRole({ 'GET /stores': buildPage([]) });
    await pressControl('매장 선택');

    await pressControl('매장 추가');

    expect(await screen.findByText('매장명')).toBeOnTheScreen();
  });

  test('a missing store does not block another role', async () => {
    const { api } = await chooseStaffRole();
    await pressControl('역할 변경하기');
    await pressControl(/모든 매장과 회원/, 'radio');

    await pressControl('역할 변경하기');
    await pressControl('변경하기');

    expect(api.getRequests(ROLE_ROUTE)[0]?.body).toEqual({ role: 'operator', storeId: null });
  });
});

describe('card', () => {
  const route = { name: 'AdminCardDetail', params: { cardId: 'card-1' } } as const;

  test('a confirmed freeze shows on the card', async () => {
    const frozenCard = buildSupportCardDetail({
      card: buildSupportCard({ status: 'frozen', isFrozenByOperator: true }),
    });
    const { api } = await renderAdmin(route, RESPONSES);
    await pressControl('운영자 권한으로 정지');
    api.setResponses({
      'POST /admin/cards/{card_id}/freeze': frozenCard,
      [CARD_ROUTE]: frozenCard,
    });

    await pressControl('정지하기');

    expect(await screen.findByText('운영자 정지')).toBeOnTheScreen();
  });

  test("an operator's own card offers no freeze", async () => {
    await renderAdmin(route, {
      ...RESPONSES,
      [CARD_ROUTE]: buildSupportCardDetail({ owner: buildOperatorUser() }),
    });

    await screen.findByText(/다른 운영자가 처리해야 해요/);

    expect(screen.queryByRole('button', { name: '운영자 권한으로 정지' })).toBeNull();
  });
});
