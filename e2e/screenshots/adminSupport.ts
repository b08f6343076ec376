import type { Page } from '@playwright/test';

import { signInAs } from '../support/accounts';
import { openAdmin, openAndWait, pressButton, scrollToText } from '../support/admin';
import { captureScreens } from '../support/screenshots';

type MemberRoute =
  | 'AdminMemberDetail'
  | 'AdminMemberOrders'
  | 'AdminMemberRewards'
  | 'AdminRoleForm'
  | 'AdminPhoneForm'
  | 'AdminStampForm';

async function openMemberRoute(page: Page, name: MemberRoute, text: string | RegExp = '라떼러버') {
  const { user } = await signInAs('member');
  await openAndWait(page, { name, params: { userId: user.id } }, text);
}

async function openMemberCard(page: Page, text: string): Promise<void> {
  const { items } = await (await signInAs('member')).request('GET /cards');
  await openAndWait(
    page,
    { name: 'AdminCardDetail', params: { cardId: items[0]?.id ?? '' } },
    text,
  );
}

captureScreens('admin-support', [
  { name: 'search', show: (page) => openAndWait(page, { name: 'AdminMemberSearch' }, /010-/) },
  {
    name: 'search-no-results',
    isState: true,
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminMemberSearch' }]);
      await page.getByRole('searchbox').fill('010-1234');
      await page.getByText(t('admin.search.noMember')).waitFor();
    },
  },
  { name: 'member', show: (page) => openMemberRoute(page, 'AdminMemberDetail') },
  {
    name: 'member-actions',
    isState: true,
    async show(page, t) {
      await openMemberRoute(page, 'AdminMemberDetail');
      await scrollToText(page, t('admin.member.actions'));
    },
  },
  { name: 'member-orders', show: (page) => openMemberRoute(page, 'AdminMemberOrders', /#\d/) },
  {
    name: 'member-rewards',
    show: (page, t) => openMemberRoute(page, 'AdminMemberRewards', t('account.rewardEntry.earn')),
  },
  { name: 'card', show: (page, t) => openMemberCard(page, t('admin.card.transactions')) },
  {
    name: 'card-freeze',
    isState: true,
    async show(page, t) {
      await openMemberCard(page, t('admin.card.transactions'));
      await pressButton(page, t('admin.card.freeze.action'));
    },
  },
  { name: 'stamps', show: (page) => openMemberRoute(page, 'AdminStampForm') },
  {
    name: 'phone',
    async show(page, t) {
      await openMemberRoute(page, 'AdminPhoneForm');
      await pressButton(page, t('admin.phone.submit'));
    },
  },
  {
    name: 'role',
    async show(page, t) {
      await openMemberRoute(page, 'AdminRoleForm');
      await page.getByRole('radio', { name: t('admin.role.descriptions.staff') }).click();
    },
  },
  {
    name: 'employees',
    show: (page) => openAndWait(page, { name: 'AdminEmployeeList' }, /@example/),
  },
]);
