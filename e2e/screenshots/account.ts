import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { StackRoute } from '@/testing/routes';

import {
  type Account,
  buyCard,
  createMember,
  createPhoneNumber,
  readSignInCode,
  signInAs,
} from '../support/accounts';
import { changeSettings, openApp, type OpenAppOptions } from '../support/app';
import { captureScreens } from '../support/screenshots';

const MY_PAGE: StackRoute = { name: 'MemberTabs', params: { screen: 'MyPage' } };

/** Opens `route` as the seeded member, unless `options` names another account. */
async function showRoute(
  page: Page,
  route: StackRoute,
  text: string | RegExp,
  options: OpenAppOptions = {},
) {
  const account = options.account ?? (await signInAs('member'));
  await openApp(page, { account, routes: [route], ...options });
  await page.getByText(text).first().waitFor();
}

async function showCodeScreen(page: Page, t: TFunction): Promise<string> {
  const phoneNumber = createPhoneNumber();
  await openApp(page);
  await page.getByRole('textbox').fill(phoneNumber);
  await page.getByRole('button', { name: t('account.signIn.requestCode') }).click();
  await page.getByRole('textbox', { name: t('account.code.label') }).waitFor();
  return phoneNumber;
}

async function createLockedMember(): Promise<Account> {
  const account = await createMember();
  return {
    ...account,
    user: await account.request('PATCH /me', { body: { biometricLock: true } }),
  };
}

captureScreens('sign-in', [
  {
    name: 'permission-notice',
    async show(page, t) {
      await openApp(page, { preferences: { hasSeenPermissionNotice: false } });
      await page.getByText(t('account.permissions.continue')).waitFor();
    },
  },
  {
    name: 'sign-in',
    async show(page) {
      await openApp(page);
      await page.getByRole('textbox').fill('01028471093');
    },
  },
  {
    name: 'code-error',
    async show(page, t) {
      const code = await readSignInCode(await showCodeScreen(page, t));
      await page.getByRole('textbox').fill(code === '739204' ? '739205' : '739204');
      await page.getByText(t('apiErrors.INVALID_CODE')).waitFor();
    },
  },
  {
    name: 'sign-up',
    async show(page, t) {
      const code = await readSignInCode(await showCodeScreen(page, t));
      await page.getByRole('textbox').fill(code);
      await page.getByRole('checkbox', { name: t('account.signUp.consent.age') }).click();
    },
  },
  {
    name: 'lock',
    async show(page, t) {
      await openApp(page, {
        account: await createLockedMember(),
        settings: { biometrics: 'failure' },
      });
      await page.getByText(t('account.lock.title')).waitFor();
    },
  },
  {
    name: 'sign-in-gift-offline',
    isState: true,
    async show(page, t) {
      await openApp(page, { link: '/g/claim-code', settings: { connection: 'offline' } });
      await page.getByRole('textbox').fill('01028471093');
      await page.getByRole('button', { name: t('account.signIn.requestCode') }).click();
      await page.getByText(t('apiErrors.CONNECTION_REQUIRED')).waitFor();
    },
  },
  {
    name: 'deletion-requested',
    isState: true,
    async show(page) {
      await openApp(page, { preferences: { deletionOutcome: 'deletion_pending' } });
      await page.getByRole('dialog').waitFor();
    },
  },
]);

captureScreens('account', [
  { name: 'my-page', show: (page) => showRoute(page, MY_PAGE, /무료 음료|free drink/) },
  {
    name: 'membership',
    show: (page, t) => showRoute(page, { name: 'Membership' }, t('account.level.current')),
  },
  {
    name: 'edit-profile',
    show: (page, t) => showRoute(page, { name: 'EditProfile' }, t('account.profile.title')),
  },
  {
    name: 'change-phone',
    show: (page, t) =>
      showRoute(
        page,
        { name: 'ChangeIdentifier', params: { kind: 'phone' } },
        t('account.identifier.verifyWith'),
      ),
  },
  {
    name: 'settings',
    show: (page, t) => showRoute(page, { name: 'Settings' }, t('account.settings.about')),
  },
  {
    name: 'devices',
    show: (page, t) => showRoute(page, { name: 'Devices' }, t('account.devices.current')),
  },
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
    name: 'delete-account',
    async show(page, t) {
      const account = await createMember();
      await buyCard(account, 23_000);
      await showRoute(page, { name: 'DeleteAccount' }, t('account.deletion.bankAccount'), {
        account,
      });
    },
  },
  {
    name: 'permissions',
    show: (page, t) => showRoute(page, { name: 'Permissions' }, t('account.openSettings')),
  },
  {
    name: 'privacy-notice',
    show: (page, t) =>
      showRoute(
        page,
        { name: 'LegalDocument', params: { document: 'privacy' } },
        t('legal.privacy.title'),
      ),
  },
  { name: 'licenses', show: (page) => showRoute(page, { name: 'Licenses' }, 'Pretendard') },
  {
    name: 'console-store-picker',
    show: async (page) =>
      showRoute(page, { name: 'ConsoleStorePicker' }, /점$/, {
        account: await signInAs('operator'),
      }),
  },
  {
    name: 'console-no-store',
    isState: true,
    show: async (page, t) =>
      showRoute(
        page,
        { name: 'StaffTabs', params: { screen: 'OrderBoard' } },
        t('account.console.noStoreTitle'),
        {
          account: await signInAs('operator'),
        },
      ),
  },
  {
    name: 'my-page-operator',
    isState: true,
    show: async (page) =>
      showRoute(page, { name: 'StaffTabs', params: { screen: 'MyPage' } }, /무료 음료/, {
        account: await signInAs('operator'),
      }),
  },
  {
    name: 'my-page-long-name-offline',
    isState: true,
    async show(page) {
      const account = await createMember({ nickname: '아이스아메리카노만마시는성수동단골손님' });
      await showRoute(page, MY_PAGE, /무료 음료/, { account });
      await changeSettings(page, { connection: 'offline' });
    },
  },
  {
    name: 'my-page-notifications-denied',
    isState: true,
    async show(page, t) {
      await showRoute(page, MY_PAGE, /무료 음료/, { settings: { notifications: 'denied' } });
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, 2_000);
      await page.getByText(t('account.myPage.notificationsDenied')).waitFor();
    },
  },
  {
    name: 'photo-camera-denied',
    isState: true,
    async show(page, t) {
      await showRoute(page, MY_PAGE, /무료 음료/, { settings: { camera: 'denied' } });
      await page.getByRole('button', { name: t('account.photo.change') }).click();
      await page.getByRole('button', { name: t('account.photo.camera') }).click();
    },
  },
  {
    name: 'reward-history',
    isState: true,
    async show(page, t) {
      await showRoute(page, { name: 'Membership' }, t('account.level.current'));
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, 700);
    },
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
    name: 'notices-offline',
    isState: true,
    show: (page, t) =>
      showRoute(page, { name: 'Notices' }, t('common.offline.title'), {
        settings: { connection: 'offline' },
      }),
  },
  {
    name: 'delete-account-blocked',
    isState: true,
    show: async (page, t) =>
      showRoute(page, { name: 'DeleteAccount' }, t('account.deletion.blockers.last_operator'), {
        account: await signInAs('operator'),
      }),
  },
]);
