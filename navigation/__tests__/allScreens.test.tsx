/** The tables are typed over the route names, so a route without a row is a type error. */
import { screen } from '@testing-library/react-native';

import { i18n } from '@/lib/i18n';
import { rejectWith } from '@/testing/fakeApi';
import { CODE_LIMITS } from '@/testing/fixtures/account';
import { CLAIM_CODE } from '@/testing/fixtures/gifts';
import { READ_RESPONSES } from '@/testing/fixtures/readResponses';
import { buildOperatorUser } from '@/testing/fixtures/users';
import { enterText, pressControl } from '@/testing/interactions';
import { advanceTime, renderApp } from '@/testing/renderApp';
import type { StackRoute } from '@/testing/routes';
import type { MemberTabParamList, RootStackParamList, StaffTabParamList } from '@/types/navigation';
import type { SignInRoutes } from '@/types/navigation/signIn';

type StackName = Exclude<keyof RootStackParamList, keyof SignInRoutes | 'MemberTabs' | 'StaffTabs'>;
type StackRow<Name> = { text: string } & Omit<Extract<StackRoute, { name: Name }>, 'name'>;

const CARD = { cardId: 'card-1' };
const MEMBER = { userId: 'user-1' };

const MEMBER_TAB_TEXTS: Record<keyof MemberTabParamList, string> = {
  Home: '달항아리 카드',
  Order: '어떻게 받을까요?',
  Cards: '전체 잔액',
  MyPage: '프로필 수정',
};

const STAFF_TAB_TEXTS: Record<keyof StaffTabParamList, string> = {
  OrderBoard: '라떼러버',
  Counter: '메뉴 추가',
  SoldOut: '카페 라떼',
  Admin: '오늘 매출',
  MyPage: '프로필 수정',
};

const STACK_SCREENS: { [Name in StackName]: StackRow<Name> } = {
  Notices: { text: '충전 한도 안내' },
  NoticeDetail: { text: '100,000원까지', params: { noticeId: 'notice-1' } },
  NotificationInbox: { text: '자동 충전했어요' },
  Membership: { text: '등급별 혜택' },
  ChangeIdentifier: { text: '휴대폰 번호 변경', params: { kind: 'phone' } },
  ConsoleStorePicker: { text: '성수 DT점' },
  EditProfile: { text: '프로필 수정' },
  Settings: { text: '설정' },
  Devices: { text: 'Test phone' },
  Permissions: { text: '앱 접근 권한' },
  Licenses: { text: 'Pretendard' },
  DeleteAccount: { text: '회원 탈퇴' },
  CardDetail: { text: '이용 내역', params: CARD },
  Topup: { text: '얼마를 충전할까요?', params: CARD },
  BuyCard: { text: '모바일 카드 구매' },
  RegisterCard: { text: '실물 카드 등록' },
  CardResult: {
    text: '카드를 등록했어요',
    params: {
      kind: 'registration',
      card: { name: '내 카드', design: 'moon-jar', balance: 30_000 },
    },
  },
  AutoTopup: { text: '자동 충전', params: CARD },
  BalanceTransfer: { text: '잔액 옮기기', params: CARD },
  CashOut: { text: '잔액 환불', params: CARD },
  ClosedCards: { text: '달항아리 카드' },
  PaymentMethods: { text: '내 신용카드' },
  Stores: { text: '성수 DT점' },
  StoreDetail: { text: '성수 DT점', params: { storeId: 'store-1' } },
  OrderSetup: { text: '어떻게 받을까요?' },
  DeliveryAddress: { text: '배달 주소' },
  Menu: { text: '카페 라떼' },
  ItemOptions: { text: '사이즈', params: { menuItemId: 'item-1' } },
  Checkout: { text: '장바구니' },
  OrderStatus: { text: '픽업 번호', params: { orderId: 'order-1' } },
  OrderHistory: { text: '카페 라떼' },
  Coupons: { text: '단골 감사 쿠폰' },
  GiftCompose: { text: '받는 사람' },
  GiftClaim: { text: '선물 받기', params: { claimCode: CLAIM_CODE } },
  GiftList: { text: '선물함' },
  OrderBoardHistory: { text: '지난 주문' },
  StoreReceipts: { text: '최근 거래' },
  AdminReports: { text: '매출 리포트' },
  AdminSettlement: { text: '정산 파일 받기' },
  AdminMemberSearch: { text: '회원·카드 찾기' },
  AdminMemberDetail: { text: '회원 정보', params: MEMBER },
  AdminMemberOrders: { text: '주문 내역', params: MEMBER },
  AdminMemberRewards: { text: '적립 내역', params: MEMBER },
  AdminCardDetail: { text: '카드 정보', params: CARD },
  AdminRoleForm: { text: '역할 변경', params: MEMBER },
  AdminPhoneForm: { text: '휴대폰 번호 교체', params: MEMBER },
  AdminStampForm: { text: '스탬프 조정', params: MEMBER },
  AdminEmployeeList: { text: '직원·운영자' },
  AdminCouponEventList: { text: '이벤트 쿠폰' },
  AdminCouponEventForm: { text: '쿠폰 보내기' },
  AdminCardBatchList: { text: '실물 카드' },
  AdminCardBatchForm: { text: '실물 카드 발행' },
  AdminCashOutList: { text: '잔액 환불 요청' },
  AdminRefusedRefundList: { text: '실패한 결제 취소' },
  AdminAuditLog: { text: '작업 기록' },
  AdminStoreList: { text: '성수 DT점' },
  AdminStoreForm: { text: '매장 추가', params: {} },
  AdminStoreWorkbook: { text: '엑셀로 매장 관리' },
  AdminMenuItemList: { text: '카페 라떼' },
  AdminMenuItemForm: { text: '메뉴 추가', params: {} },
  AdminOptionGroupForm: { text: '옵션 추가', params: { groups: [] } },
  AdminCouponTemplateList: { text: '쿠폰 템플릿' },
  AdminCouponTemplateForm: { text: '템플릿 추가', params: {} },
  AdminNoticeList: { text: '충전 한도 안내' },
  AdminNoticeForm: { text: '공지 쓰기', params: {} },
  AdminLevelBenefits: { text: '등급 혜택' },
  AdminLevelBenefitForm: { text: '혜택 추가', params: {} },
};

const SIGNED_OUT_SCREENS: Record<keyof SignInRoutes, { text: string; open(): Promise<unknown> }> = {
  PermissionNotice: {
    text: '확인했어요',
    open: () => renderApp({ user: null, preferences: { hasSeenPermissionNotice: false } }),
  },
  SignIn: { text: '인증번호 받기', open: openSignIn },
  VerifyCode: { text: '6자리를 입력해 주세요', open: openVerifyCode },
  SignUp: { text: '한잔 시작하기', open: openSignUp },
  LegalDocument: { text: '약관의 범위', open: openTerms },
};

function openSignIn() {
  return renderApp({
    user: null,
    responses: {
      'POST /auth/code': CODE_LIMITS,
      'POST /auth/verify': rejectWith(409, 'NICKNAME_REQUIRED'),
    },
  });
}

async function openVerifyCode() {
  await openSignIn();
  await enterText('휴대폰 번호', '01012345678');
  await pressControl('인증번호 받기');
}

async function openSignUp() {
  await openVerifyCode();
  await enterText('인증번호', '123456');
}

async function openTerms() {
  await openSignIn();
  await pressControl('이용약관');
}

/** Renders the route for an operator, who can open every screen. */
async function openRoute(route: { name: string; params?: object }) {
  await renderApp({
    user: buildOperatorUser({ storeId: 'store-1' }),
    routes: [route as StackRoute],
    responses: READ_RESPONSES,
  });
  await advanceTime(100);
}

function expectLoadedScreen(text: string) {
  expect(screen.queryAllByText(text, { exact: false })).not.toHaveLength(0);
  expect(screen.queryByLabelText(i18n.t('common.loading'))).toBeNull();
  expect(screen.queryByText(i18n.t('common.loadFailed'))).toBeNull();
}

test.each(Object.entries(MEMBER_TAB_TEXTS))("the member's %s tab renders", async (tab, text) => {
  await openRoute({ name: 'MemberTabs', params: { screen: tab } });

  expectLoadedScreen(text);
});

test.each(Object.entries(STAFF_TAB_TEXTS))("the console's %s tab renders", async (tab, text) => {
  await openRoute({ name: 'StaffTabs', params: { screen: tab } });

  expectLoadedScreen(text);
});

test.each(Object.entries(STACK_SCREENS))('%s renders', async (name, { text, params }) => {
  await openRoute({ name, params });

  expectLoadedScreen(text);
});

test.each(Object.entries(SIGNED_OUT_SCREENS))('%s renders', async (_name, { text, open }) => {
  await open();

  expectLoadedScreen(text);
});
