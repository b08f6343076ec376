import { useMemo } from 'react';

import { locateStores } from '@/lib/catalog/storeLists';
import type { Coordinates } from '@/lib/device/types';

import { useStores } from './useStores';

/** All stores, nearest to `origin` first. Memoized, because its callers render on each keystroke. */
export function useLocatedStores(origin: Coordinates | null) {
  const { data: stores, error, refetch } = useStores();
  const data = useMemo(() => stores && locateStores(stores, origin), [stores, origin]);
  return { data, error, refetch };
}
