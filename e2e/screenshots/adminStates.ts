import { buildPage } from '@/testing/fixtures/account';
import {
  buildAuditEntry,
  buildCardBatch,
  buildCouponEvent,
  buildDashboard,
  buildMemberDetail,
  buildNewChainDashboard,
  buildQueuedCashOut,
  buildSupportCard,
} from '@/testing/fixtures/admin';
import { buildStaffUser, buildUser } from '@/testing/fixtures/users';

import { signInAs } from '../support/accounts';
import {
  captureStubbedScreen,
  LONG_NAME,
  openAdmin,
  openAndWait,
  pressButton,
} from '../support/admin';
import { fillFields } from '../support/editors';
import { captureScreens, type ScreenCapture } from '../support/screenshots';
import { stubResponse, stubServerError } from '../support/stubs';

const MEMBER = { userId: 'user-1' };
const LONG_TEXT_USER = buildStaffUser({
  nickname: LONG_NAME.slice(0, 20),
  phone: null,
  email: 'seongsu.yeonmujang.weekend.barista@example.com',
});
const LONG_TEXT_MEMBER = {
  ...buildMemberDetail(LONG_TEXT_USER),
  storeName: LONG_NAME,
  cards: [buildSupportCard({ balance: 500_000, status: 'frozen', isFrozenByOperator: true })],
};

const EMPTY_LISTS = [
  ['coupon-events', { name: 'AdminCouponEventList' }, /admin\/coupon-events/],
  ['card-batches', { name: 'AdminCardBatchList' }, /admin\/card-batches/],
  ['cash-outs', { name: 'AdminCashOutList' }, /admin\/cash-outs/],
  ['refused-refunds', { name: 'AdminRefusedRefundList' }, /admin\/refused-refunds/],
  ['audit-log', { name: 'AdminAuditLog' }, /admin\/audit-log/],
  ['employees', { name: 'AdminEmployeeList' }, /admin\/employees/],
  ['member-orders', { name: 'AdminMemberOrders', params: MEMBER }, /user-1\/orders/],
  ['member-rewards', { name: 'AdminMemberRewards', params: MEMBER }, /user-1\/rewards/],
] as const;

const LONG_TEXT_LISTS = [
  ['employees', 'AdminEmployeeList', LONG_TEXT_MEMBER],
  [
    'coupon-events',
    'AdminCouponEventList',
    buildCouponEvent({ name: LONG_NAME, status: 'stopped', issuedCount: 300 }),
  ],
  ['card-batches', 'AdminCardBatchList', buildCardBatch({ name: LONG_NAME, cardCount: 5000 })],
  [
    'cash-outs',
    'AdminCashOutList',
    {
      ...buildQueuedCashOut({ accountNumber: '1'.repeat(20), accountHolder: LONG_NAME }),
      member: LONG_TEXT_USER,
    },
  ],
  [
    'audit-log',
    'AdminAuditLog',
    buildAuditEntry({ target: { name: LONG_NAME, nameEn: LONG_NAME } }),
  ],
] as const;

const LARGE_TOTALS = {
  ...buildDashboard().totals,
  salesAmount: 12_384_265_000,
  saleCount: 1_482_912,
  topupCount: 318_204,
  couponCount: 74_150,
};

const STUBBED_STATES: ScreenCapture[] = [
  ...EMPTY_LISTS.map(([name, route, url]) =>
    captureStubbedScreen(`${name}-empty`, route, url, buildPage([])),
  ),
  captureStubbedScreen(
    'reports-empty',
    { name: 'AdminReports' },
    /admin\/dashboard/,
    buildNewChainDashboard(),
  ),
  captureStubbedScreen(
    'home-large-figures',
    null,
    /admin\/dashboard/,
    buildDashboard({ totals: LARGE_TOTALS }),
  ),
  ...LONG_TEXT_LISTS.map(([name, routeName, item]) =>
    captureStubbedScreen(
      `${name}-long-text`,
      { name: routeName },
      new RegExp(`admin/${name}`),
      buildPage([item]),
    ),
  ),
  captureStubbedScreen(
    'member-long-text',
    { name: 'AdminMemberDetail', params: MEMBER },
    /members\/user-1/,
    LONG_TEXT_MEMBER,
  ),
  captureStubbedScreen(
    'member-deleted',
    { name: 'AdminMemberDetail', params: MEMBER },
    /members\/user-1/,
    {
      ...buildMemberDetail(
        buildUser({ nickname: '', phone: null, email: null, status: 'deleted' }),
      ),
      cards: [],
      totalBalance: 0,
    },
  ),
];

const INTERACTIVE_STATES: ScreenCapture[] = [
  {
    name: 'store-picker-empty',
    async show(page, t) {
      await stubResponse(page, /\d\/stores/, buildPage([]));
      await openAdmin(page, [{ name: 'AdminSettlement' }]);
      await pressButton(page, t('admin.store.all'));
      await page.getByText(t('admin.store.emptyMessage')).waitFor();
    },
  },
  {
    name: 'settlement-invalid',
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminSettlement' }]);
      await fillFields(page, { [t('admin.period.endDate')]: '20200101' });
      await pressButton(page, t('admin.settlement.export'));
      await page.getByText(t('admin.period.errors.reversed')).waitFor();
    },
  },
  {
    name: 'card-batch-invalid',
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminCardBatchForm' }]);
      await fillFields(page, { [t('admin.batches.count')]: '5001' });
      await pressButton(page, t('admin.batches.submit'));
      await page.getByText(t('admin.form.required')).waitFor();
    },
  },
  {
    name: 'last-operator-refusal',
    async show(page, t) {
      const { user } = await signInAs('operator');
      await openAdmin(page, [{ name: 'AdminRoleForm', params: { userId: user.id } }]);
      await page.getByRole('radio', { name: t('admin.role.descriptions.member') }).click();
      await pressButton(page, t('admin.role.submit'));
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('admin.form.change') })
        .click();
      await page.getByText(t('apiErrors.LAST_OPERATOR')).waitFor();
    },
  },
  {
    name: 'member-error',
    async show(page, t) {
      await stubServerError(page);
      await openAndWait(
        page,
        { name: 'AdminMemberDetail', params: MEMBER },
        t('apiErrors.INTERNAL_ERROR'),
      );
    },
  },
  {
    name: 'cash-outs-offline',
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminCashOutList' }], {
        settings: { connection: 'offline' },
      });
      await page.getByText(t('common.offline.title')).last().waitFor();
    },
  },
];

captureScreens(
  'admin-states',
  [...STUBBED_STATES, ...INTERACTIVE_STATES].map((capture) => ({ ...capture, isState: true })),
);
