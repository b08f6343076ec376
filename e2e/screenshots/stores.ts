import type { Page } from '@playwright/test';

import { createMember } from '../support/accounts';
import { captureLongText, captureServerError, waitForText } from '../support/captures';
import { findStoreId, LOCATION_DENIED, openOrderTab, STAFF_STORE_NAME } from '../support/catalog';
import { captureScreens } from '../support/screenshots';

async function openStore(page: Page, name: string) {
  const account = await createMember();
  const storeId = await findStoreId(account, name);
  await openOrderTab(page, { name: 'StoreDetail', params: { storeId } }, { account });
}

async function openStoreView(page: Page, view: 'list' | 'map') {
  await openOrderTab(page, { name: 'Stores', params: { view } });
  await waitForText(page, STAFF_STORE_NAME);
}

captureScreens('stores', [
  {
    name: 'stores-list',
    show: (page) => openStoreView(page, 'list'),
  },
  {
    name: 'stores-map',
    show: (page) => openStoreView(page, 'map'),
  },
  {
    name: 'store-detail',
    async show(page, t) {
      await openStore(page, '뚝섬 DT점');
      await waitForText(page, t('catalog.hours.title'));
    },
  },
  {
    name: 'stores-location-denied',
    async show(page, t) {
      await openOrderTab(page, { name: 'Stores' }, LOCATION_DENIED);
      await waitForText(page, t('catalog.location.byRegion'));
    },
  },
  {
    name: 'stores-map-country',
    isState: true,
    async show(page) {
      await openOrderTab(page, { name: 'Stores', params: { view: 'map' } }, LOCATION_DENIED);
      await page
        .getByRole('button', { name: /^제주|^서귀포/ })
        .first()
        .waitFor();
    },
  },
  {
    name: 'store-card-excluded',
    isState: true,
    async show(page, t) {
      await openStore(page, '건대역사점');
      await waitForText(page, t('catalog.hours.title'));
    },
  },

  {
    name: 'stores-no-match',
    isState: true,
    async show(page, t) {
      await openStoreView(page, 'list');
      await page.getByRole('searchbox').fill('울릉도');
      await waitForText(page, t('catalog.finder.noMatch'));
    },
  },
  {
    name: 'stores-offline',
    isState: true,
    async show(page, t) {
      await openOrderTab(page, { name: 'Stores' }, { settings: { connection: 'offline' } });
      await waitForText(page, t('common.offline.title'));
    },
  },
  captureServerError('store-detail', /^\/stores/, (page) => openStore(page, '뚝섬 DT점')),
  captureLongText('store-detail', async (page, t) => {
    await openStore(page, '뚝섬 DT점');
    await waitForText(page, t('catalog.hours.title'));
  }),
  captureLongText('stores-list', (page) => openStoreView(page, 'list')),
  captureLongText('stores-map', (page) => openStoreView(page, 'map')),
]);
