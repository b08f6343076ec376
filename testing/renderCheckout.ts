import { fireEvent, screen } from '@testing-library/react-native';

import type { Cart } from '@/stores/cartStore';

import { createMemoryStorage } from './memoryStorage';
import { buildCardList, buildPaymentMethodPage } from './fixtures/cards';
import { buildMenuItem, buildStoreState } from './fixtures/catalog';
import { buildOrder, buildOrderDetail, buildQuote } from './fixtures/orders';
import { advanceTime, renderApp, type RenderAppOptions } from './renderApp';

/** Long enough for a sheet to open or close. */
const SETTLE_DURATION_MS = 300;

const DEFAULT_CART: Partial<Cart> = {
  storeId: 'store-1',
  lines: [{ menuItemId: 'item-1', options: {}, quantity: 2 }],
};

/** Opens checkout with two lattes in the cart, on a server that accepts the order. */
export async function renderCheckout(options: RenderAppOptions & { cart?: Partial<Cart> } = {}) {
  const storage = createMemoryStorage();
  const state = { ...DEFAULT_CART, ...options.cart };
  await storage.setItem('user.user-1.cart', JSON.stringify({ state, version: 0 }));
  return renderApp({
    routes: [{ name: 'MemberTabs' }, { name: 'Checkout' }],
    ...options,
    services: { ...options.services, storage },
    responses: {
      'GET /menu': { items: [buildMenuItem()] },
      'GET /stores/{store_id}': buildStoreState(),
      'GET /cards': buildCardList(),
      'GET /payment-methods': buildPaymentMethodPage(),
      'POST /orders/quote': buildQuote(),
      'POST /orders': buildOrder(),
      'GET /orders/{order_id}': buildOrderDetail(),
      ...options.responses,
    },
  });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await advanceTime(SETTLE_DURATION_MS);
}

export function payForOrder(): Promise<void> {
  return pressButton('결제하고 주문하기');
}
