import { buildNewChainDashboard } from '@/testing/fixtures/admin';

import {
  captureStubbedScreen,
  openAdmin,
  openAndWait,
  pressButton,
  scrollToText,
} from '../support/admin';
import { changeSettings } from '../support/app';
import { captureScreens } from '../support/screenshots';

captureScreens('admin', [
  {
    name: 'home',
    async show(page, t) {
      await openAdmin(page);
      await page.getByText(t('admin.home.todaySales')).waitFor();
    },
  },
  {
    name: 'home-menu',
    async show(page, t) {
      await openAdmin(page);
      await page.getByText(t('admin.home.todaySales')).waitFor();
      await scrollToText(page, t('admin.menu.sections.members'));
    },
  },
  captureStubbedScreen(
    'home-setup',
    null,
    /admin\/dashboard/,
    buildNewChainDashboard({ storeCount: 1 }),
  ),
  {
    name: 'home-30-days',
    isState: true,
    async show(page, t) {
      await openAdmin(page);
      await pressButton(page, t('admin.period.today'));
      await page
        .getByRole('radio', { name: t('admin.period.recentDays', { dayCount: 30 }) })
        .click();
      await page.getByText(t('admin.home.recentSales', { dayCount: 30 })).waitFor();
    },
  },
  {
    name: 'home-loading',
    isState: true,
    async show(page, t) {
      await page.route('**/admin/dashboard*', () => {});
      await openAdmin(page);
      await page.getByText(t('admin.menu.sections.members')).waitFor();
    },
  },
  {
    name: 'reports',
    show: (page, t) => openAndWait(page, { name: 'AdminReports' }, t('admin.reports.breakdown')),
  },
  {
    name: 'reports-stores',
    async show(page, t) {
      await openAndWait(page, { name: 'AdminReports' }, '왕십리점');
      await scrollToText(page, t('admin.reports.breakdown'));
    },
  },
  {
    name: 'reports-offline',
    isState: true,
    async show(page, t) {
      await openAndWait(page, { name: 'AdminReports' }, t('admin.reports.breakdown'));
      await changeSettings(page, { connection: 'offline' });
      await page
        .getByRole('radio', { name: t('admin.period.recentDays', { dayCount: 90 }) })
        .click();
      await page.getByText(t('common.offline.title')).waitFor();
    },
  },
  {
    name: 'settlement',
    show: (page, t) =>
      openAndWait(page, { name: 'AdminSettlement' }, t('admin.settlement.contents')),
  },
  {
    name: 'settlement-store',
    isState: true,
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminSettlement' }]);
      await pressButton(page, t('admin.store.all'));
      await page.getByRole('searchbox').fill('성수');
    },
  },
]);
