import { buildDeviceSession, buildPage } from '@/testing/fixtures/account';
import type { StackRoute } from '@/testing/routes';

import {
  buyCard,
  createMember,
  createPhoneNumber,
  LONG_NICKNAME,
  signInAs,
} from '../support/accounts';
import { changeSettings } from '../support/app';
import { captureError, captureOffline, waitForText } from '../support/captures';
import { captureScreens } from '../support/screenshots';
import { showRoute } from '../support/showRoute';
import { stubResponse } from '../support/stubs';

const MY_PAGE: StackRoute = { name: 'MemberTabs', params: { screen: 'MyPage' } };

const LONG_DEVICE_NAME = 'Samsung Galaxy Z Fold Special Edition (SM-F958N)';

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
    async show(page, t) {
      const identifier = createPhoneNumber();
      await createMember({ identifier });
      await showRoute(page, { name: 'Devices' }, t('account.devices.current'), {
        account: await createMember({ identifier }),
      });
    },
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
      const account = await createMember({ nickname: LONG_NICKNAME });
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
    name: 'delete-account-blocked',
    isState: true,
    show: async (page, t) =>
      showRoute(page, { name: 'DeleteAccount' }, t('account.deletion.blockers.last_operator'), {
        account: await signInAs('operator'),
      }),
  },
  {
    name: 'delete-account-confirmation',
    isState: true,
    async show(page, t) {
      await showRoute(page, { name: 'DeleteAccount' }, t('account.deletion.heading'), {
        account: await createMember(),
      });
      await page.getByRole('button', { name: t('account.deletion.submit') }).click();
      await waitForText(page, t('account.deletion.confirmTitle'));
    },
  },
  {
    name: 'change-phone-code',
    isState: true,
    async show(page, t) {
      await showRoute(
        page,
        { name: 'ChangeIdentifier', params: { kind: 'phone' } },
        t('account.identifier.verifyWith'),
        { account: await createMember() },
      );
      await page.getByRole('textbox').fill(createPhoneNumber());
      await page.getByRole('button', { name: t('account.signIn.requestCode') }).click();
      await waitForText(page, t('account.identifier.step.current'));
    },
  },
  {
    name: 'membership-empty',
    isState: true,
    async show(page, t) {
      await showRoute(page, { name: 'Membership' }, t('account.level.emptyTitle'), {
        account: await createMember(),
      });
      await page.getByText(t('account.level.emptyMessage')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'edit-profile-long-text',
    isState: true,
    async show(page, t) {
      const account = await createMember({
        identifier: `${createPhoneNumber()}.hanjan.membership@corporate.example.com`,
        nickname: LONG_NICKNAME,
      });
      await showRoute(page, { name: 'EditProfile' }, t('account.profile.title'), { account });
    },
  },
  {
    name: 'devices-long-text',
    isState: true,
    async show(page) {
      const otherSession = buildDeviceSession({
        id: 'other',
        deviceName: LONG_DEVICE_NAME,
        isCurrent: false,
      });
      await stubResponse(page, '**/me/sessions', buildPage([buildDeviceSession(), otherSession]));
      await showRoute(page, { name: 'Devices' }, LONG_DEVICE_NAME);
    },
  },
  {
    name: 'console-store-picker-no-results',
    isState: true,
    async show(page, t) {
      await showRoute(page, { name: 'ConsoleStorePicker' }, /점$/, {
        account: await signInAs('operator'),
      });
      await page.getByRole('searchbox').fill('없는 매장');
      await waitForText(page, t('account.console.noResultsTitle'));
    },
  },
  captureError('membership', 'member', { name: 'Membership' }),
  captureError('devices', 'member', { name: 'Devices' }),
  captureError('delete-account', 'member', { name: 'DeleteAccount' }),
  captureOffline('membership', { name: 'Membership' }),
  captureOffline('devices', { name: 'Devices' }),
]);
