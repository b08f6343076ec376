import { calculateDistanceM } from '@/lib/catalog/distance';

import { useCartStore } from './useCartStore';
import { useDevicePosition } from './useDevicePosition';
import { useStoreState } from './useStoreState';

/** Metres to the cart's store from the phone, or from the address of a delivery. Never prompts. */
export function useCartStoreDistance(): number | null {
  const { mode, storeId, address } = useCartStore((state) => state);
  const store = useStoreState(storeId).data?.store;
  const { position } = useDevicePosition();
  const origin = mode === 'delivery' ? address : position;
  return store && origin ? calculateDistanceM(origin, store) : null;
}
