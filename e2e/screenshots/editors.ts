import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { StoreImportReport } from '@/lib/api/editors';
import { buildPage } from '@/testing/fixtures/account';
import { buildAdminStore, buildImportReport } from '@/testing/fixtures/editors';
import type { StackRoute } from '@/testing/routes';

import { signInAs } from '../support/accounts';
import { openAdmin, openAndWait, pressButton, scrollToText } from '../support/admin';
import { findMenuItemId, findStoreId, STAFF_STORE_NAME } from '../support/catalog';
import { chooseFile } from '../support/editors';
import { captureScreens, type ScreenCapture } from '../support/screenshots';
import { stubResponse } from '../support/stubs';

const INVALID_REPORT = buildImportReport({
  ignoredColumns: ['비고'],
  errors: [
    { rowNumber: 4, column: '월 오픈', code: 'INVALID_TIME', value: '아침' },
    { rowNumber: 9, column: '위도', code: 'OUT_OF_RANGE', value: '127.05' },
    { rowNumber: 17, column: null, code: 'DUPLICATE_ROW', value: '서울숲점' },
  ],
});

function openForm(page: Page, t: TFunction, route: StackRoute) {
  return openAndWait(page, route, t('common.save'));
}

async function openStoreForm(page: Page, t: TFunction) {
  const storeId = await findStoreId(await signInAs('operator'), STAFF_STORE_NAME);
  await openForm(page, t, { name: 'AdminStoreForm', params: { storeId } });
}

async function openItemForm(page: Page, t: TFunction) {
  const menuItemId = await findMenuItemId(await signInAs('operator'), '카페 라떼');
  await openForm(page, t, { name: 'AdminMenuItemForm', params: { menuItemId } });
}

async function openReport(page: Page, t: TFunction, report: StoreImportReport) {
  await stubResponse(page, /import\/preview/, report);
  await openAdmin(page, [{ name: 'AdminStoreWorkbook' }]);
  await chooseFile(page, t('editors.workbook.pick'), {
    name: 'stores.xlsx',
    mimeType: 'application/zip',
    buffer: Buffer.from('stub'),
  });
  await page.getByText(t('editors.workbook.previewOnly')).waitFor();
}

/** Opens a form, then runs `step` on it. */
function captureStep(
  name: string,
  open: ScreenCapture['show'],
  step: ScreenCapture['show'],
  isState = false,
): ScreenCapture {
  return {
    name,
    isState,
    async show(page, t) {
      await open(page, t);
      await step(page, t);
    },
  };
}

const openTemplateList = (page: Page) =>
  openAndWait(page, { name: 'AdminCouponTemplateList' }, 'GOLD');
const openNoticeForm = (page: Page, t: TFunction) =>
  openForm(page, t, { name: 'AdminNoticeForm', params: {} });
const openBenefitList = (page: Page) =>
  openAndWait(page, { name: 'AdminLevelBenefits' }, /^BASIC$/);

captureScreens('editors', [
  { name: 'store-list', show: (page) => openAndWait(page, { name: 'AdminStoreList' }, /점$/) },
  { name: 'store-form', show: openStoreForm },
  captureStep('store-location', openStoreForm, (page, t) =>
    scrollToText(page, t('editors.stores.location')),
  ),
  captureStep('store-services', openStoreForm, (page, t) =>
    scrollToText(page, t('editors.stores.services')),
  ),
  captureStep('store-hours', openStoreForm, async (page, t) => {
    await pressButton(page, t('catalog.weekday.fri'));
    await page.getByRole('radio', { name: t('editors.hours.modes.timed') }).click();
    await page.getByRole('textbox', { name: t('editors.hours.close') }).fill('0200');
  }),
  {
    name: 'workbook',
    show: (page, t) =>
      openAndWait(page, { name: 'AdminStoreWorkbook' }, t('editors.workbook.heading')),
  },
  { name: 'workbook-preview', show: (page, t) => openReport(page, t, buildImportReport()) },
  {
    name: 'item-list',
    show: (page) => openAndWait(page, { name: 'AdminMenuItemList' }, / · ₩?\d/),
  },
  { name: 'item-form', show: openItemForm },
  captureStep('item-options', openItemForm, (page, t) =>
    scrollToText(page, t('admin.audit.fields.options')),
  ),
  captureStep('item-nutrition', openItemForm, (page, t) =>
    scrollToText(page, t('editors.menu.nutrition')),
  ),
  captureStep('option-form', openItemForm, (page) => pressButton(page, /^(온도|Temperature) H/)),
  captureStep('option-choices', openItemForm, async (page, t) => {
    await pressButton(page, /^(사이즈|Size) .*500/);
    await scrollToText(page, t('editors.options.choice', { number: 1 }));
  }),
  { name: 'template-list', show: openTemplateList },
  captureStep('template-form', openTemplateList, async (page, t) => {
    await pressButton(page, /GOLD/);
    await page.getByText(t('common.save')).waitFor();
  }),
  {
    name: 'notice-list',
    show: (page, t) =>
      openAndWait(page, { name: 'AdminNoticeList' }, t('admin.audit.fields.isFeatured')),
  },
  captureStep('notice-form', openNoticeForm, (page, t) =>
    page
      .getByRole('switch', { name: t('editors.notices.switches.hasPublicationTime.title') })
      .click(),
  ),
  { name: 'benefit-list', show: openBenefitList },
  captureStep('benefit-form', openBenefitList, async (page, t) => {
    await pressButton(page, /BASIC$/);
    await page.getByText(t('common.save')).waitFor();
  }),
  { name: 'workbook-errors', show: (page, t) => openReport(page, t, INVALID_REPORT) },
  {
    name: 'store-list-empty',
    isState: true,
    async show(page, t) {
      await stubResponse(page, /admin\/stores\?/, buildPage([]));
      await openAndWait(page, { name: 'AdminStoreList' }, t('editors.stores.empty'));
    },
  },
  {
    name: 'store-list-offline',
    isState: true,
    async show(page, t) {
      await openAdmin(page, [{ name: 'AdminStoreList' }], { settings: { connection: 'offline' } });
      await page.getByText(t('common.offline.title')).last().waitFor();
    },
  },
  {
    name: 'store-archived',
    isState: true,
    async show(page, t) {
      await stubResponse(
        page,
        /admin\/stores\/store-1/,
        buildAdminStore({ archivedAt: '2027-01-01T00:00:00Z' }),
      );
      await openForm(page, t, { name: 'AdminStoreForm', params: { storeId: 'store-1' } });
    },
  },
  captureStep(
    'store-form-errors',
    (page, t) => openForm(page, t, { name: 'AdminStoreForm', params: {} }),
    (page, t) => pressButton(page, t('common.save')),
    true,
  ),
  captureStep(
    'store-archive-dialog',
    openStoreForm,
    (page, t) => pressButton(page, t('editors.archive.confirm')),
    true,
  ),
  captureStep(
    'option-preview',
    openItemForm,
    (page, t) => pressButton(page, t('editors.options.preview')),
    true,
  ),
  captureStep(
    'item-form-errors',
    (page, t) => openForm(page, t, { name: 'AdminMenuItemForm', params: {} }),
    (page, t) => pressButton(page, t('common.save')),
    true,
  ),
]);
