import { type CartLine, getLineId } from '@/lib/catalog/cartLines';
import { createMemoryStorage } from '@/testing/memoryStorage';

import { createCartStore } from '../cartStore';

const LATTE: CartLine = { menuItemId: 'latte', options: { size: 'large', shot: '1' }, quantity: 1 };
const SMALL_LATTE: CartLine = { ...LATTE, options: { size: 'regular', shot: '1' } };

function createCart(...lines: CartLine[]) {
  const store = createCartStore(createMemoryStorage());
  store.setState({ lines, storeId: 'store-1' });
  return store;
}

it('merges a line with equal options, whatever their order', () => {
  const cart = createCart(LATTE);

  cart.getState().addLine({ ...LATTE, options: { shot: '1', size: 'large' } });

  expect(cart.getState().lines).toEqual([{ ...LATTE, quantity: 2 }]);
});

it('merges an edited line into the line that it now equals', () => {
  const cart = createCart(LATTE, SMALL_LATTE);

  cart.getState().replaceLine(getLineId(SMALL_LATTE), LATTE);

  expect(cart.getState().lines).toEqual([{ ...LATTE, quantity: 2 }]);
});

it('refuses a 21st unit of a line', () => {
  const cart = createCart({ ...LATTE, quantity: 20 });

  expect(cart.getState().addLine(LATTE)).toBe(false);
});

it('refuses a 51st unit and keeps the cart as it was', () => {
  const lines = [20, 20, 10].map((quantity, index) => ({
    ...LATTE,
    menuItemId: `item-${index}`,
    quantity,
  }));
  const cart = createCart(...lines);

  cart.getState().addLine(LATTE);

  expect(cart.getState().lines).toEqual(lines);
});

it('keeps the store when it is cleared', () => {
  const cart = createCart(LATTE);

  cart.getState().clearCart();

  expect(cart.getState()).toMatchObject({ lines: [], storeId: 'store-1' });
});

it('forgets the store of a delivery when the address changes', () => {
  const cart = createCart(LATTE);
  cart.getState().updateCart({ mode: 'delivery' });

  cart.getState().changeAddress({ address: '부산 해운대구', lat: 35.16, lng: 129.16 });

  expect(cart.getState().storeId).toBeNull();
});
