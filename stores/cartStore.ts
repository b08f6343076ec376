import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type CartLine, getLineId, isWithinLimits, mergeLines } from '@/lib/catalog/cartLines';
import type { DeliveryAddress, OrderMode } from '@/lib/catalog/types';
import type { KeyValueStorage } from '@/lib/device/types';

import { USER_STORAGE_KEYS } from './userStorage';

export interface Cart {
  mode: OrderMode;
  /** Null until the member has confirmed a store, with the plate or address that `mode` needs. */
  storeId: string | null;
  plate: string | null;
  address: DeliveryAddress | null;
  lines: CartLine[];
  note: string;
  /** The coupon that the member chose; null leaves the choice to checkout. */
  couponId: string | null;
}

export interface CartState extends Cart {
  updateCart(changes: Partial<Cart>): void;
  /** The store must be chosen again if the cart's order goes to the old address. */
  changeAddress(address: DeliveryAddress | null): void;
  /** Returns false, and changes nothing, if the cart would exceed a quantity limit. */
  addLine(line: CartLine): boolean;
  /** Returns false, and changes nothing, if the cart would exceed a quantity limit. */
  replaceLine(lineId: string, line: CartLine): boolean;
  removeLines(lineIds: string[]): void;
  /** Keeps the mode, store, plate and address for the next order. */
  clearCart(): void;
}

const EMPTY_CONTENTS = { lines: [], note: '', couponId: null } satisfies Partial<Cart>;

export function createCartStore(storage: KeyValueStorage) {
  return createStore<CartState>()(
    persist(
      (set, get) => {
        function setLines(newLines: CartLine[]): boolean {
          const lines = mergeLines(newLines);
          if (!isWithinLimits(lines)) return false;
          set({ lines });
          return true;
        }
        return {
          mode: 'pickup',
          storeId: null,
          plate: null,
          address: null,
          ...EMPTY_CONTENTS,
          updateCart: (changes) => set(changes),
          changeAddress: (address) =>
            set(({ mode, storeId }) => ({
              address,
              storeId: mode === 'delivery' ? null : storeId,
            })),
          addLine: (line) => setLines([...get().lines, line]),
          replaceLine: (lineId, newLine) =>
            setLines(get().lines.map((line) => (getLineId(line) === lineId ? newLine : line))),
          removeLines: (lineIds) =>
            set({ lines: get().lines.filter((line) => !lineIds.includes(getLineId(line))) }),
          clearCart: () => set(EMPTY_CONTENTS),
        };
      },
      { name: USER_STORAGE_KEYS.cart, storage: createJSONStorage(() => storage) },
    ),
  );
}
