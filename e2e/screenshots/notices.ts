import { buildNotice, buildNotification, buildPage } from '@/testing/fixtures/account';
import type { StackRoute } from '@/testing/routes';

import { createMember } from '../support/accounts';
import { captureError, captureOffline } from '../support/captures';
import { captureScreens } from '../support/screenshots';
import { showRoute } from '../support/showRoute';
import { stubResponse } from '../support/stubs';

const LONG_NOTICE = buildNotice({
  title:
    '설 연휴 기간 전국 매장 영업시간 변경과 드라이브스루·배달 주문 일시 중단, 카드 충전 점검 시간에 대한 안내',
  body: '연휴에는 매장마다 영업시간이 달라요. 방문하기 전에 매장 화면에서 확인해 주세요.\n\n'.repeat(
    12,
  ),
  linkUrl: 'https://hanjan.example/holidays',
});
const NOTICE_DETAIL: StackRoute = { name: 'NoticeDetail', params: { noticeId: LONG_NOTICE.id } };

captureScreens('notices', [
  {
    name: 'notices',
    show: (page, t) => showRoute(page, { name: 'Notices' }, t('account.notices.pinned')),
  },
  {
    name: 'notice-detail',
    async show(page, t) {
      await showRoute(page, { name: 'Notices' }, t('account.notices.pinned'));
      await page.getByText(t('account.notices.pinned')).click();
      await page.getByText('건대역사점').waitFor();
    },
  },
  {
    name: 'inbox',
    show: (page, t) =>
      showRoute(page, { name: 'NotificationInbox' }, t('account.inbox.kinds.coupon_issued.title')),
  },
  {
    name: 'inbox-empty',
    isState: true,
    show: async (page, t) =>
      showRoute(page, { name: 'NotificationInbox' }, t('account.inbox.emptyTitle'), {
        account: await createMember(),
      }),
  },
  {
    name: 'notices-empty',
    isState: true,
    async show(page, t) {
      await stubResponse(page, '**/notices*', buildPage([]));
      await showRoute(page, { name: 'Notices' }, t('account.notices.emptyTitle'));
    },
  },
  {
    name: 'notice-long-text',
    isState: true,
    async show(page) {
      await stubResponse(page, '**/notices/*', LONG_NOTICE);
      await showRoute(page, NOTICE_DETAIL, LONG_NOTICE.title);
    },
  },
  {
    name: 'inbox-long-text',
    isState: true,
    async show(page) {
      const storeName = '인천국제공항 제2여객터미널 출국장 253번 게이트점';
      const notifications = [
        buildNotification({ id: 'order', kind: 'order_timed_out', label: storeName }),
        buildNotification({ id: 'failure', kind: 'auto_topup_disabled' }),
      ];
      await stubResponse(page, '**/notifications*', buildPage(notifications));
      await showRoute(page, { name: 'NotificationInbox' }, storeName);
    },
  },
  captureError('notices', 'member', { name: 'Notices' }),
  captureError('notice-detail', 'member', NOTICE_DETAIL),
  captureError('inbox', 'member', { name: 'NotificationInbox' }),
  captureOffline('notices', { name: 'Notices' }),
  captureOffline('inbox', { name: 'NotificationInbox' }),
]);
