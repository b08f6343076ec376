import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createMember } from '../support/accounts';
import { changeSettings, type OpenAppOptions } from '../support/app';
import { captureLongText, captureServerError, waitForText } from '../support/captures';
import {
  findMenuItemId,
  LOCATION_DENIED,
  openOrderTab,
  STAFF_STORE_NAME,
} from '../support/catalog';
import { LONG_ADDRESS } from '../support/longText';
import { captureScreens } from '../support/screenshots';
import { stubResponse } from '../support/stubs';

async function openMode(page: Page, label: string, options?: OpenAppOptions) {
  await openOrderTab(page, undefined, options);
  await page.getByRole('radio', { name: label, exact: true }).click();
}

async function openMenu(page: Page, storeName = STAFF_STORE_NAME) {
  await openOrderTab(page);
  await page.getByRole('radio', { name: storeName }).click();
  await page.getByRole('button', { name: storeName }).click();
}

async function openItem(page: Page, name: string) {
  const account = await createMember();
  const menuItemId = await findMenuItemId(account, name);
  await openOrderTab(page, { name: 'ItemOptions', params: { menuItemId } }, { account });
}

async function openDelivery(page: Page, t: TFunction, address: string, lat: number, lng: number) {
  const account = await createMember();
  await account.request('POST /saved-addresses', { body: { address, lat, lng } });
  await openMode(page, t('orders.mode.delivery'), { account });
  await page.getByText(address).first().waitFor();
}

captureScreens('catalog', [
  {
    name: 'order-pickup',
    async show(page) {
      await openOrderTab(page);
      await waitForText(page, STAFF_STORE_NAME);
    },
  },
  {
    name: 'menu',
    async show(page) {
      await openMenu(page);
      await page
        .getByRole('button', { name: /(바로 추가|Quick add)/ })
        .first()
        .click();
      await page.getByRole('status').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'item-options',
    async show(page) {
      await openItem(page, '카페 라떼');
      await page.getByRole('tab', { name: /^ice/i }).click();
      await page.getByRole('radio', { name: /라지|Large/ }).click();
    },
  },
  {
    name: 'order-drive',
    async show(page, t) {
      const account = await createMember();
      await account.request('POST /saved-plates', { body: { plate: '152가 3018' } });
      await openMode(page, t('orders.mode.drive'), { account });
    },
  },
  {
    name: 'order-setup',
    async show(page) {
      await openOrderTab(page, { name: 'OrderSetup', params: { isChange: true } });
      await waitForText(page, STAFF_STORE_NAME);
    },
  },
  {
    name: 'delivery-address',
    async show(page, t) {
      await openOrderTab(page, { name: 'DeliveryAddress' });
      await page
        .getByRole('textbox', { name: t('catalog.address.label') })
        .fill('서울 성동구 성수이로 88, 502호');
    },
  },
  {
    name: 'order-delivery',
    show: (page, t) => openDelivery(page, t, '서울 성동구 성수이로 88, 502호', 37.5425, 127.0566),
  },
  {
    name: 'order-no-delivery-store',
    isState: true,
    show: (page, t) => openDelivery(page, t, '강원 인제군 북면 백담로 746', 38.165, 128.374),
  },
  {
    name: 'order-no-address',
    isState: true,
    show: (page, t) => openMode(page, t('orders.mode.delivery')),
  },
  {
    name: 'order-saved-addresses',
    isState: true,
    async show(page, t) {
      await openDelivery(page, t, '서울 성동구 성수이로 88, 502호', 37.5425, 127.0566);
      await page.getByText('성수이로 88').click();
    },
  },
  {
    name: 'order-location-denied',
    isState: true,
    async show(page, t) {
      await openOrderTab(page, undefined, LOCATION_DENIED);
      await waitForText(page, t('catalog.location.findByName'));
    },
  },
  {
    name: 'order-store-picker',
    isState: true,
    async show(page, t) {
      await openOrderTab(page);
      await page.getByRole('button', { name: t('catalog.setup.findOther') }).click();
      await page.getByRole('searchbox').fill('ㅂㅅ');
    },
  },
  {
    name: 'order-offline',
    isState: true,
    async show(page, t) {
      await openOrderTab(page);
      await waitForText(page, STAFF_STORE_NAME);
      await changeSettings(page, { connection: 'offline' });
      await waitForText(page, t('common.offline.title'));
    },
  },
  {
    name: 'menu-loading',
    isState: true,
    async show(page) {
      await page.route('**/menu?*', () => {});
      await openMenu(page);
    },
  },
  {
    name: 'menu-sold-out-in-cart',
    isState: true,
    async show(page, t) {
      await openMenu(page, '성수 연무장점');
      await page.getByRole('radio', { name: '베이커리' }).click();
      await page.getByRole('button', { name: '버터 프레첼 바로 추가' }).click();
      await page.getByRole('button', { name: t('catalog.store.change') }).click();
      await page.getByRole('radio', { name: STAFF_STORE_NAME }).click();
      await page.getByRole('button', { name: `${STAFF_STORE_NAME}에서 주문하기` }).click();
      await page.getByRole('status').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'menu-no-match',
    isState: true,
    async show(page, t) {
      await openMenu(page);
      await page.getByRole('button', { name: t('catalog.menu.search') }).click();
      await page.getByRole('searchbox').fill('팥빙수');
    },
  },
  {
    name: 'item-facts',
    isState: true,
    async show(page, t) {
      await openItem(page, '약과 쿠키');
      await waitForText(page, t('catalog.item.facts'));
    },
  },
  {
    name: 'order-plate-invalid',
    isState: true,
    async show(page, t) {
      await openMode(page, t('orders.mode.drive'));
      await page.getByRole('textbox').fill('3018');
      await page.getByRole('button', { name: STAFF_STORE_NAME }).click();
      await waitForText(page, t('catalog.plate.invalid'));
    },
  },
  {
    name: 'delivery-address-incomplete',
    async show(page, t) {
      await openOrderTab(page, { name: 'DeliveryAddress' }, LOCATION_DENIED);
      await page.getByRole('textbox').fill(LONG_ADDRESS);
      await page.getByRole('button', { name: t('catalog.address.submit') }).click();
      await waitForText(page, t('catalog.address.pinRequired'));
    },
  },
  {
    name: 'menu-empty',
    isState: true,
    async show(page, t) {
      await stubResponse(page, /\/menu\?/, { items: [] });
      await openMenu(page);
      await waitForText(page, t('catalog.menu.empty'));
    },
  },
  {
    name: 'item-discontinued',
    isState: true,
    async show(page, t) {
      await openOrderTab(page, { name: 'ItemOptions', params: { menuItemId: randomUUID() } });
      await waitForText(page, t('catalog.item.discontinued'));
    },
  },
  captureServerError('order', /^\/stores/, (page) => openOrderTab(page)),
  captureServerError('menu', /^\/menu/, (page) => openMenu(page)),
  captureServerError('item-options', /^\/menu/, (page) => openItem(page, '카페 라떼')),
  captureLongText('order', (page, t) => openDelivery(page, t, LONG_ADDRESS, 37.5425, 127.0566)),
  captureLongText('menu', async (page) => {
    await openMenu(page);
    await waitForText(page, 'BEST');
  }),
  captureLongText('item-options', async (page, t) => {
    await openItem(page, '카페 라떼');
    await waitForText(page, t('catalog.item.earns'));
  }),
]);
