import { fireEvent, screen } from '@testing-library/react-native';

import {
  listStoreNames,
  LOCATION_DENIED,
  NO_PREFERENCES,
  renderCatalog,
  STORES,
} from '@/testing/catalog';
import { rejectWith } from '@/testing/fakeApi';
import { FAKE_POSITION } from '@/testing/fakeDevice';
import { pressControl } from '@/testing/interactions';
import { advanceTime } from '@/testing/renderApp';
import type { StackRoute } from '@/testing/routes';

const routes: StackRoute[] = [{ name: 'Stores' }];
const mapRoutes: StackRoute[] = [{ name: 'Stores', params: { view: 'map' } }];

async function searchFor(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(100);
}

describe('the store list', () => {
  it('is sorted by the distance from the phone', async () => {
    await renderCatalog({ routes });

    expect(listStoreNames()).toEqual(['성수 DT점', '서울숲점', '건대역사점', '해운대점']);
  });

  it('never sends the position to the server', async () => {
    const { api } = await renderCatalog({ routes });

    expect(api.getRequests('GET /stores').map(({ query }) => query)).toEqual([undefined]);
  });

  it('combines filters', async () => {
    await renderCatalog({ routes });

    await pressControl('영업 중', 'checkbox');
    await pressControl('배달', 'checkbox');

    expect(listStoreNames()).toEqual(['성수 DT점', '건대역사점']);
  });

  it('filters by recent use', async () => {
    const preferences = { ...NO_PREFERENCES, recentStoreIds: [STORES.busan.id] };
    await renderCatalog({ routes, responses: { 'GET /order-preferences': preferences } });

    await pressControl('최근 이용', 'checkbox');

    expect(listStoreNames()).toEqual(['해운대점']);
  });

  it('finds a store by its initial consonants', async () => {
    await renderCatalog({ routes });

    await searchFor('ㅎㅇㄷ');

    expect(listStoreNames()).toEqual(['해운대점']);
  });

  it('leads from an empty result back to all stores', async () => {
    await renderCatalog({ routes });
    await searchFor('울릉도');

    await pressControl('전체 매장 보기');

    expect(listStoreNames()).toHaveLength(4);
  });

  it('loads on retry after a failure', async () => {
    const { api } = await renderCatalog({
      routes,
      responses: { 'GET /stores': rejectWith(500, 'INTERNAL_ERROR') },
    });
    api.setResponses({ 'GET /stores': { items: [STORES.nearest] } });

    await pressControl('다시 시도');

    expect(listStoreNames()).toEqual(['성수 DT점']);
  });
});

describe('with location denied (acceptance check 10)', () => {
  it('groups the stores by region', async () => {
    await renderCatalog({ routes, services: LOCATION_DENIED });

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      '서울',
      '부산',
    ]);
  });

  it('searches by region', async () => {
    await renderCatalog({ routes, services: LOCATION_DENIED });

    fireEvent.changeText(screen.getByRole('searchbox', { name: '지역으로 찾기' }), '부산');
    await advanceTime(100);

    expect(listStoreNames()).toEqual(['해운대점']);
  });

  it('still orders from a store that was found by name', async () => {
    await renderCatalog({ services: LOCATION_DENIED });

    await pressControl('매장 찾기');
    await pressControl(/서울숲점/, 'radio');
    await pressControl('서울숲점에서 주문하기');

    expect(await screen.findByRole('button', { name: /^카페 라떼, / })).toBeOnTheScreen();
  });

  it('leaves the other tabs working', async () => {
    await renderCatalog({
      services: LOCATION_DENIED,
      responses: { 'GET /cards': { items: [], nextCursor: null, remainingAllowance: 500_000 } },
    });

    await pressControl('카드', 'tab');

    expect(await screen.findByText('아직 카드가 없어요')).toBeOnTheScreen();
  });

  it('does not ask again when the app returns to the foreground', async () => {
    const getPosition = jest.fn(async () => ({ status: 'denied' }) as const);
    const { device } = await renderCatalog({
      routes,
      services: { location: { hasPermission: async () => false, getPosition } },
    });

    await device.setAppState('background');
    await device.setAppState('active');
    await advanceTime(100);

    expect(getPosition).toHaveBeenCalledTimes(1);
  });

  it('sorts by distance once the permission is granted in Settings', async () => {
    let isGranted = false;
    const getPosition = async () =>
      isGranted
        ? ({ status: 'granted', value: FAKE_POSITION } as const)
        : ({ status: 'denied' } as const);
    const { device } = await renderCatalog({
      routes,
      services: { location: { hasPermission: async () => isGranted, getPosition } },
    });

    await device.setAppState('background');
    isGranted = true;
    await device.setAppState('active');

    expect(await screen.findByText('가까운 순')).toBeOnTheScreen();
  });
});

describe('the store map', () => {
  it('previews the nearest store', async () => {
    await renderCatalog({ routes: mapRoutes });

    expect(listStoreNames()).toEqual(['성수 DT점']);
  });

  it('orders from the store whose pin was pressed', async () => {
    await renderCatalog({ routes: mapRoutes });

    fireEvent(screen.getByTestId('map'), 'pinPress', STORES.pickupOnly.id);
    await pressControl('이 매장에서 주문');

    expect(
      await screen.findByRole('button', { name: '서울숲점, 픽업, 매장 변경' }),
    ).toBeOnTheScreen();
  });

  it('moves to the best match of a search', async () => {
    await renderCatalog({ routes: mapRoutes });

    await searchFor('해운대');

    expect(screen.getByTestId('map').props.viewport.center).toMatchObject({
      lat: 35.16,
      lng: 129.16,
    });
  });

  it('shows the attribution that Mapbox requires when the build has a token', async () => {
    await renderCatalog({ routes: mapRoutes, config: { mapboxToken: 'pk.test' } });

    expect(screen.getByLabelText('Mapbox')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: '© Mapbox' })).toBeOnTheScreen();
  });
});

describe('a store’s detail', () => {
  it('shows the hours of each weekday', async () => {
    await renderCatalog({ routes });

    await pressControl(/서울숲점/);

    expect(screen.getAllByText(/^.요일$/)).toHaveLength(7);
  });

  it('offers only delivery at a card-excluded store', async () => {
    await renderCatalog({
      routes: [{ name: 'StoreDetail', params: { storeId: STORES.cardExcluded.id } }],
    });

    expect(
      screen
        .getAllByRole('button', { name: /주문하기$/ })
        .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),
    ).toEqual(['배달로 주문하기']);
  });
});
