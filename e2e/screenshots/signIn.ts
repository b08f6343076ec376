import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  type Account,
  createMember,
  createPhoneNumber,
  LONG_NICKNAME,
  readSignInCode,
} from '../support/accounts';
import { openApp } from '../support/app';
import { waitForText } from '../support/captures';
import { captureScreens } from '../support/screenshots';

async function showCodeScreen(page: Page, t: TFunction): Promise<string> {
  const phoneNumber = createPhoneNumber();
  await openApp(page);
  await page.getByRole('textbox').fill(phoneNumber);
  await page.getByRole('button', { name: t('account.signIn.requestCode') }).click();
  await page.getByRole('textbox', { name: t('account.code.label') }).waitFor();
  return phoneNumber;
}

async function showSignUp(page: Page, t: TFunction) {
  const code = await readSignInCode(await showCodeScreen(page, t));
  await page.getByRole('textbox').fill(code);
  await page.getByRole('checkbox', { name: t('account.signUp.consent.age') }).click();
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
  { name: 'sign-up', show: showSignUp },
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
  {
    name: 'sign-in-invalid',
    isState: true,
    async show(page, t) {
      await openApp(page);
      await page.getByRole('textbox').fill('0102847');
      await page.getByRole('button', { name: t('account.signIn.requestCode') }).click();
      await waitForText(page, t('account.identifier.phone.invalid'));
    },
  },
  {
    name: 'code-long-text',
    isState: true,
    async show(page, t) {
      await openApp(page);
      await page.getByRole('tab', { name: t('account.identifier.email.label') }).click();
      await page.getByRole('textbox').fill(`${randomUUID()}@membership.example.com`);
      await page.getByRole('button', { name: t('account.signIn.requestCode') }).click();
      await waitForText(page, t('account.code.title.email'));
    },
  },
  {
    name: 'sign-up-invalid',
    isState: true,
    async show(page, t) {
      await showSignUp(page, t);
      await page
        .getByRole('textbox', { name: t('account.nickname.label') })
        .fill(`${LONG_NICKNAME}입니다`);
      await page.getByRole('button', { name: t('account.signUp.submit') }).click();
      await waitForText(page, t('account.signUp.consentRequired'));
    },
  },
]);
