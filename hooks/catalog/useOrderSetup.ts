import { useState } from 'react';

import { useCurrentTime } from '@/hooks/shared/useCurrentTime';
import { useIsScreenFocused } from '@/hooks/shared/useIsScreenFocused';
import { useIsShortScreen } from '@/hooks/shared/useIsShortScreen';
import { STATUS_REFRESH_INTERVAL_MS } from '@/lib/catalog/hours';
import { isOfferedForMode } from '@/lib/catalog/storeLists';
import { suggestStores } from '@/lib/catalog/storeSuggestions';
import type { OrderMode } from '@/lib/catalog/types';

import { useCartStore } from './useCartStore';
import { useDevicePosition } from './useDevicePosition';
import { useLocatedStores } from './useLocatedStores';
import { useOrderPreferences, useRecentStoreIds, useSavePlate } from './useOrderPreferences';

/** Few enough to keep the store search in view, with the field that a mode adds. */
const SUGGESTION_COUNTS = { pickup: 3, drive: 2, delivery: 2 };

export interface OrderDraft {
  mode?: OrderMode;
  storeId?: string;
  plate?: string;
}

/** The mode, store and plate being chosen. They reach the cart together, in `confirmSetup`. */
export function useOrderSetup(initialDraft: OrderDraft) {
  const [draft, setDraft] = useState(initialDraft);
  const cart = useCartStore((state) => state);
  const preferences = useOrderPreferences().data;
  const savePlate = useSavePlate();
  const isShortScreen = useIsShortScreen();
  const now = useCurrentTime(STATUS_REFRESH_INTERVAL_MS);

  const mode = draft.mode ?? cart.mode;
  const plate = draft.plate ?? cart.plate ?? preferences?.plates[0]?.plate ?? '';
  const address = cart.address ?? preferences?.addresses[0] ?? null;
  const recentStoreIds = useRecentStoreIds();
  const location = useDevicePosition({ shouldPrompt: useIsScreenFocused() && mode !== 'delivery' });
  const origin = mode === 'delivery' ? address : location.position;
  const storesQuery = useLocatedStores(origin);
  const stores = (storesQuery.data ?? []).filter((store) => isOfferedForMode(store, mode));

  // An empty cart starts at the nearest store, so that no order goes to yesterday's by habit.
  const keptStoreId = cart.lines.length > 0 || !origin ? cart.storeId : null;
  const suggestedStores = suggestStores({
    stores,
    requiredStoreIds: [draft.storeId, keptStoreId],
    recentStoreIds,
    count: isShortScreen ? 1 : SUGGESTION_COUNTS[mode],
    now,
  });
  const selectedStore =
    stores.find(({ id }) => id === draft.storeId) ??
    stores.find(({ id }) => id === keptStoreId) ??
    suggestedStores[0];

  /** Rejects if the server refuses the plate. */
  async function confirmSetup(storeId: string) {
    if (mode === 'drive') cart.updateCart({ plate: (await savePlate.mutateAsync(plate)).plate });
    if (mode === 'delivery' && address)
      cart.changeAddress({ address: address.address, lat: address.lat, lng: address.lng });
    cart.updateCart({ mode, storeId });
    setDraft({});
  }

  return {
    storesQuery,
    location,
    now,
    mode,
    plate,
    address,
    recentStoreIds,
    stores,
    suggestedStores,
    selectedStore,
    updateDraft: (changes: OrderDraft) => setDraft((current) => ({ ...current, ...changes })),
    confirmSetup,
  };
}

export type OrderSetup = ReturnType<typeof useOrderSetup>;
