import { createAccountApi } from './account';
import { createAdminApi } from './admin';
import { createCardsApi } from './cards';
import { createCatalogApi } from './catalog';
import { createCounterApi } from './counter';
import { createCouponsApi } from './coupons';
import { createEditorsApi } from './editors';
import { createGiftsApi } from './gifts';
import { createHomeApi } from './home';
import { createOrdersApi } from './orders';
import { createStaffApi } from './staff';
import type { HttpClient } from './httpClient';
import { createSystemApi } from './system';

export function createApi(http: HttpClient) {
  return {
    account: createAccountApi(http),
    admin: createAdminApi(http),
    cards: createCardsApi(http),
    catalog: createCatalogApi(http),
    counter: createCounterApi(http),
    coupons: createCouponsApi(http),
    editors: createEditorsApi(http),
    gifts: createGiftsApi(http),
    home: createHomeApi(http),
    orders: createOrdersApi(http),
    staff: createStaffApi(http),
    system: createSystemApi(http),
  };
}

export type Api = ReturnType<typeof createApi>;
