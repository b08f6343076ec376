import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { StoreImportReport } from '@/lib/api/editors';
import { buildImportReport } from '@/testing/fixtures/editors';

import { openAndWait, pressButton, scrollToText } from '../support/admin';
import {
  openForm,
  openItemForm,
  openStoreForm,
  openTemplateForm,
  pickInvalidWorkbook,
} from '../support/editors';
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

async function openReport(page: Page, t: TFunction, report: StoreImportReport) {
  await stubResponse(page, /import\/preview/, report);
  await pickInvalidWorkbook(page, t);
  await page.getByText(t('editors.workbook.previewOnly')).waitFor();
}

/** Opens a form, then runs `step` on it. */
function captureStep(
  name: string,
  open: ScreenCapture['show'],
  step: ScreenCapture['show'],
): ScreenCapture {
  return {
    name,
    async show(page, t) {
      await open(page, t);
      await step(page, t);
    },
  };
}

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
    scrollToText(page, t('admin.fields.options')),
  ),
  captureStep('item-nutrition', openItemForm, (page, t) =>
    scrollToText(page, t('editors.menu.nutrition')),
  ),
  captureStep('option-form', openItemForm, (page) => pressButton(page, /^(온도|Temperature) H/)),
  captureStep('option-choices', openItemForm, async (page, t) => {
    await pressButton(page, /^(사이즈|Size) .*500/);
    await scrollToText(page, t('editors.options.choice', { number: 1 }));
  }),
  {
    name: 'template-list',
    show: (page) => openAndWait(page, { name: 'AdminCouponTemplateList' }, 'GOLD'),
  },
  { name: 'template-form', show: openTemplateForm },
  {
    name: 'notice-list',
    show: (page, t) => openAndWait(page, { name: 'AdminNoticeList' }, t('admin.fields.isFeatured')),
  },
  { name: 'notice-form', show: openNoticeForm },
  captureStep('notice-schedule', openNoticeForm, async (page, t) => {
    await page
      .getByRole('switch', { name: t('editors.notices.switches.hasPublicationTime.title') })
      .click();
    await scrollToText(page, t('editors.notices.publication'));
  }),
  { name: 'benefit-list', show: openBenefitList },
  captureStep('benefit-form', openBenefitList, async (page, t) => {
    await pressButton(page, /BASIC$/);
    await page.getByText(t('common.save')).waitFor();
  }),
  { name: 'workbook-errors', show: (page, t) => openReport(page, t, INVALID_REPORT) },
]);
