import { useNavigation } from '@react-navigation/native';

import type { OrderMode } from '@/lib/catalog/types';

import { useCartStore } from './useCartStore';

/** Returns a function that opens a store's menu, after asking for a plate or address if needed. */
export function useStartOrder() {
  const navigation = useNavigation();
  const updateCart = useCartStore((state) => state.updateCart);
  return (storeId: string, mode: OrderMode) => {
    if (mode !== 'pickup') return navigation.navigate('OrderSetup', { mode, storeId });
    updateCart({ mode, storeId });
    navigation.navigate('Menu', undefined, { pop: true });
  };
}
