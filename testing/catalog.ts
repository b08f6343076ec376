import { screen } from '@testing-library/react-native';

import type { FakeResponses } from './fakeApi';
import { buildMenuItem, buildStore, buildStoreState, DRINK_OPTIONS } from './fixtures/catalog';
import { advanceTime, renderApp, type RenderAppOptions } from './renderApp';

export const STORES = {
  nearest: buildStore(),
  pickupOnly: buildStore({
    id: 'store-2',
    name: '서울숲점',
    lng: 127.0431,
    hasDriveThru: false,
    deliveryRadiusM: 0,
  }),
  cardExcluded: buildStore({
    id: 'store-3',
    name: '건대역사점',
    lng: 127.0692,
    hasDriveThru: false,
    cardExcluded: true,
  }),
  busan: buildStore({
    id: 'store-4',
    name: '해운대점',
    region: '부산',
    address: '부산 해운대구',
    lat: 35.16,
    lng: 129.16,
    open: false,
  }),
};

export const LATTE = buildMenuItem({ options: DRINK_OPTIONS, badge: 'best' });
const SALT_BREAD = buildMenuItem({
  id: 'item-2',
  name: '소금빵',
  nameEn: 'Salt bread',
  category: '베이커리',
  categoryEn: 'Bakery',
  price: 3000,
});

export const NO_PREFERENCES = { plates: [], addresses: [], recentStoreIds: [] };

export const LOCATION_DENIED: RenderAppOptions['services'] = {
  location: { hasPermission: async () => false, getPosition: async () => ({ status: 'denied' }) },
};

/** Answers `GET /stores/{store_id}`, with the sold-out items by store id. */
export function respondWithStoreState(
  soldOutItemIds: Record<string, string[]> = {},
): FakeResponses['GET /stores/{store_id}'] {
  return ({ path: { store_id: storeId = '' } }) =>
    buildStoreState({
      store: Object.values(STORES).find(({ id }) => id === storeId),
      soldOutItemIds: soldOutItemIds[storeId] ?? [],
    });
}

/** Renders the app with a small chain and menu, on the Order tab unless `routes` says otherwise. */
export async function renderCatalog({ routes = [], responses, ...options }: RenderAppOptions = {}) {
  const app = await renderApp({
    ...options,
    routes: [
      { name: 'MemberTabs', params: { screen: routes.length > 0 ? 'MyPage' : 'Order' } },
      ...routes,
    ],
    responses: {
      'GET /stores': { items: Object.values(STORES).reverse() },
      'GET /stores/{store_id}': respondWithStoreState(),
      'GET /menu': { items: [LATTE, SALT_BREAD] },
      'GET /order-preferences': NO_PREFERENCES,
      ...responses,
    },
  });
  await advanceTime(100);
  return app;
}

/** The names of the stores on screen, from the top. */
export function listStoreNames(): string[] {
  return screen.queryAllByText(/^[^ ]+( DT)?점$/).map((element) => element.props.children);
}
