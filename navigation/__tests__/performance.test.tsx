import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import * as code128 from '@/lib/code128';
import { listStoreNames, renderCatalog } from '@/testing/catalog';
import { buildCardDetail, buildCardList, buildCardTransaction } from '@/testing/fixtures/cards';
import { buildMenuItem, buildStore } from '@/testing/fixtures/catalog';
import { APP_BARCODE } from '@/testing/fixtures/counter';
import { buildHome } from '@/testing/fixtures/home';
import { buildUser } from '@/testing/fixtures/users';
import { advanceTime, renderApp } from '@/testing/renderApp';

const CACHE_WRITE_DELAY_MS = 2_000;
const MAX_MOUNTED_ROW_COUNT = 50;
const ITEM_WITH_IMAGES = buildMenuItem({
  imageUrl: '/media/latte.webp',
  thumbnailUrl: '/media/small-latte.webp',
});

async function renderHome(home = buildHome(), push = {}) {
  const app = await renderApp({
    services: { push },
    responses: {
      'GET /home': home,
      'POST /auth/refresh': { accessToken: 'renewed-token', user: buildUser() },
      'POST /cards/{card_id}/barcode': { barcode: APP_BARCODE, expiresInSeconds: 60 },
    },
  });
  await screen.findByRole('img', { name: '결제 바코드' });
  return app;
}

/** The socket connects only when the test calls `device.setPushConnected`. */
function renderHomeBeforeConnection() {
  return renderHome(buildHome(), { register: jest.fn() });
}

function renderAllStores() {
  const items = Array.from({ length: 2_000 }, (_, index) =>
    buildStore({ id: `store-${index}`, name: `${index}호점` }),
  );
  return renderCatalog({ routes: [{ name: 'Stores' }], responses: { 'GET /stores': { items } } });
}

function listImageUrls(): string[] {
  const sources = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source);
  return sources.filter((source) => typeof source === 'string');
}

describe('a cold start', () => {
  test('draws Home from the cache before any response', async () => {
    const { api, restartApp } = await renderHome();
    await advanceTime(CACHE_WRITE_DELAY_MS);
    api.setResponses({ 'GET /home': () => new Promise(() => {}) });

    await restartApp();

    expect(await screen.findByText('32,400원')).toBeOnTheScreen();
  });

  test('requests only Home, the barcode and the token renewal', async () => {
    const { api, device, restartApp } = await renderHomeBeforeConnection();
    await advanceTime(CACHE_WRITE_DELAY_MS);
    const earlierRequestCount = api.listRequestLines().length;

    await restartApp();
    await advanceTime(500);
    await device.setPushConnected(true);
    await advanceTime(30_000);

    expect(api.listRequestLines().slice(earlierRequestCount).sort()).toEqual([
      'GET /home',
      'POST /auth/refresh',
      'POST /cards/card-1/barcode',
    ]);
  });

  test('refetches Home if the socket connects late', async () => {
    const { api, device } = await renderHomeBeforeConnection();
    await advanceTime(5_000);

    await device.setPushConnected(true);
    await advanceTime(100);

    expect(api.getRequests('GET /home')).toHaveLength(2);
  });
});

test('a tick of the countdown does not re-render the barcode beside it', async () => {
  await renderHome();
  await advanceTime(1_000);
  const getCountdownLabel = () => screen.getByRole('timer').props['aria-label'];
  const earlierLabel = getCountdownLabel();
  const encodeCode128 = jest.spyOn(code128, 'encodeCode128');

  await advanceTime(10_000);

  expect(getCountdownLabel()).not.toBe(earlierLabel);
  expect(encodeCode128).not.toHaveBeenCalled();
});

describe('2,000 stores', () => {
  test('mount only the rows near the viewport', async () => {
    await renderAllStores();

    expect(listStoreNames().length).toBeGreaterThan(0);
    expect(listStoreNames().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('stay out of the value that every cache change rewrites', async () => {
    const { device } = await renderAllStores();

    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect([...device.storage.items.values()].join()).not.toContain('호점');
  });

  test('are readable after an offline cold start', async () => {
    const { device, restartApp } = await renderAllStores();
    await device.setNetworkConnected(false);

    await restartApp();

    expect(await screen.findByText('0호점')).toBeOnTheScreen();
  });
});

test('5,000 history rows mount only the rows near the viewport', async () => {
  const items = Array.from({ length: 5_000 }, (_, index) =>
    buildCardTransaction({ id: `transaction-${index}`, amount: 12_000 }),
  );
  await renderApp({
    routes: [{ name: 'CardDetail', params: { cardId: 'card-1' } }],
    responses: {
      'GET /cards': buildCardList(),
      'GET /cards/{card_id}': buildCardDetail(),
      'GET /cards/{card_id}/transactions': { items, nextCursor: null },
    },
  });

  expect((await screen.findAllByText('+12,000원')).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

describe('thumbnails are loaded in place of full images', () => {
  test("in Home's recommendations", async () => {
    await renderHome(buildHome({ recommendations: [ITEM_WITH_IMAGES] }));

    expect(listImageUrls()).toEqual(['http://127.0.0.1/media/small-latte.webp']);
  });

  test('in the menu', async () => {
    await renderCatalog({
      routes: [{ name: 'Menu' }],
      responses: { 'GET /menu': { items: [ITEM_WITH_IMAGES] } },
    });

    expect(listImageUrls()).toEqual(['http://127.0.0.1/media/small-latte.webp']);
  });
});
