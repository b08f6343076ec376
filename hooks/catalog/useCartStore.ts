import { useStore } from 'zustand';

import { useUserRuntime } from '@/hooks/app/useUserRuntime';
import type { CartState } from '@/stores/cartStore';

export function useCartStore<Value>(selector: (state: CartState) => Value): Value {
  return useStore(useUserRuntime().cartStore, selector);
}
