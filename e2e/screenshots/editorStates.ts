import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildNotice, buildPage } from '@/testing/fixtures/account';
import {
  buildAdminMenuItem,
  buildAdminStore,
  buildCouponTemplate,
} from '@/testing/fixtures/editors';

import {
  captureStubbedScreen,
  LONG_NAME,
  openAdmin,
  openAndWait,
  pressButton,
} from '../support/admin';
import {
  chooseFile,
  fillFields,
  openForm,
  openItemForm,
  openStoreForm,
  openTemplateForm,
  pickInvalidWorkbook,
} from '../support/editors';
import { captureScreens, type ScreenCapture } from '../support/screenshots';
import { stubResponse, stubServerError } from '../support/stubs';

const LISTS = [
  { resource: 'stores', name: 'AdminStoreList', url: /admin\/stores\?/ },
  { resource: 'menu', name: 'AdminMenuItemList', url: /admin\/menu-items\?/ },
  { resource: 'templates', name: 'AdminCouponTemplateList', url: /admin\/coupon-templates\?/ },
  { resource: 'notices', name: 'AdminNoticeList', url: /admin\/notices\?/ },
  { resource: 'benefits', name: 'AdminLevelBenefits', url: /level-benefits/ },
] as const;

const LONG_TEXT_RECORDS = {
  stores: buildAdminStore({ name: LONG_NAME, address: LONG_NAME.repeat(3), cardExcluded: true }),
  menu: buildAdminMenuItem({ name: LONG_NAME, price: 500_000, badge: 'best' }),
  templates: buildCouponTemplate({ name: LONG_NAME, value: 100_000, level: 'GOLD' }),
  notices: buildNotice({ title: LONG_NAME.repeat(2), isFeatured: true }),
  benefits: { id: 'benefit-1', level: 'VIP', text: LONG_NAME.repeat(4), textEn: '' },
};

async function saveAndWait(page: Page, t: TFunction, text: string) {
  await pressButton(page, t('common.save'));
  await page.getByText(text).first().waitFor();
}

const LIST_STATES: ScreenCapture[] = [
  ...LISTS.map(({ resource, name, url }) =>
    captureStubbedScreen(`${resource}-empty`, { name }, url, buildPage([])),
  ),
  ...LISTS.map(({ resource, name, url }) =>
    captureStubbedScreen(
      `${resource}-long-text`,
      { name },
      url,
      buildPage([LONG_TEXT_RECORDS[resource]]),
    ),
  ),
  {
    name: 'list-no-match',
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminStoreList' }]);
      await page.getByRole('searchbox').fill('없는 매장');
      await page.getByText(t('editors.list.noMatch')).waitFor();
    },
  },
  {
    name: 'list-archive-empty',
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminCouponTemplateList' }]);
      await page.getByRole('radio', { name: t('editors.list.archived') }).click();
      await page.getByText(t('editors.list.noArchive')).waitFor();
    },
  },
  {
    name: 'list-error',
    async show(page, t) {
      await stubServerError(page);
      await openAndWait(page, { name: 'AdminMenuItemList' }, t('apiErrors.INTERNAL_ERROR'));
    },
  },
  {
    name: 'list-offline',
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminStoreList' }], { settings: { connection: 'offline' } });
      await page.getByText(t('common.offline.title')).last().waitFor();
    },
  },
];

const FORM_STATES: ScreenCapture[] = [
  {
    name: 'form-not-found',
    show: (page, t) =>
      openAndWait(
        page,
        { name: 'AdminNoticeForm', params: { noticeId: '00000000-0000-4000-8000-000000000001' } },
        t('apiErrors.NOT_FOUND'),
      ),
  },
  {
    name: 'form-save-error',
    async show(page, t) {
      await openStoreForm(page, t);
      await stubServerError(page);
      await saveAndWait(page, t, t('apiErrors.INTERNAL_ERROR'));
    },
  },
  {
    name: 'form-leave',
    async show(page, t) {
      await openStoreForm(page, t);
      await fillFields(page, { [t('editors.stores.name')]: LONG_NAME });
      await pressButton(page, t('common.back'));
      await page.getByText(t('common.leave.title')).waitFor();
    },
  },
  {
    name: 'store-invalid',
    async show(page, t) {
      await openForm(page, t, { name: 'AdminStoreForm', params: {} });
      await saveAndWait(page, t, t('admin.form.required'));
    },
  },
  {
    name: 'store-name-in-use',
    async show(page, t) {
      await openStoreForm(page, t);
      await fillFields(page, { [t('editors.stores.name')]: '부산역사점' });
      await saveAndWait(page, t, t('apiErrors.STORE_NAME_IN_USE'));
    },
  },
  {
    name: 'store-phone-refused',
    async show(page, t) {
      await openStoreForm(page, t);
      await fillFields(page, { [t('admin.fields.phone')]: '1234' });
      await saveAndWait(page, t, t('editors.stores.invalidPhone'));
    },
  },
  {
    name: 'store-archive-dialog',
    async show(page, t) {
      await openStoreForm(page, t);
      await pressButton(page, t('editors.archive.confirm'));
    },
  },
  {
    name: 'store-archived',
    async show(page, t) {
      const store = buildAdminStore({ archivedAt: '2027-01-01T00:00:00Z' });
      await stubResponse(page, /admin\/stores\/store-1/, store);
      await openForm(page, t, { name: 'AdminStoreForm', params: { storeId: store.id } });
    },
  },
  {
    name: 'item-invalid',
    async show(page, t) {
      await openForm(page, t, { name: 'AdminMenuItemForm', params: {} });
      await saveAndWait(page, t, t('admin.form.required'));
    },
  },
  {
    name: 'item-photo-error',
    async show(page, t) {
      await openItemForm(page, t);
      await pressButton(page, t('editors.menu.photo'));
      await stubServerError(page);
      await chooseFile(page, t('account.photo.gallery'), 'assets/brand/icon.png');
      await page.getByText(t('apiErrors.INTERNAL_ERROR')).waitFor();
    },
  },
  {
    name: 'option-preview',
    async show(page, t) {
      await openItemForm(page, t);
      await pressButton(page, t('editors.options.preview'));
    },
  },
  {
    name: 'option-copy',
    async show(page, t) {
      await openForm(page, t, { name: 'AdminMenuItemForm', params: {} });
      await pressButton(page, t('editors.options.copy'));
      await page.getByRole('dialog').getByText('카페 라떼').waitFor();
    },
  },
  {
    name: 'template-level-in-use',
    async show(page, t) {
      await openTemplateForm(page, t);
      await page.getByRole('radio', { name: 'VIP' }).click();
      await saveAndWait(page, t, t('editors.templates.levelInUse'));
      await page.getByText(t('editors.templates.levelInUse')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'workbook-unreadable',
    async show(page, t) {
      await pickInvalidWorkbook(page, t);
      await page.getByText(t('apiErrors.WORKBOOK_UNREADABLE')).waitFor();
    },
  },
];

captureScreens(
  'editor-states',
  [...LIST_STATES, ...FORM_STATES].map((capture) => ({ ...capture, isState: true })),
);
