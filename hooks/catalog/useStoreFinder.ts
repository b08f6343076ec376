import { useCurrentTime } from '@/hooks/shared/useCurrentTime';
import { STATUS_REFRESH_INTERVAL_MS } from '@/lib/catalog/hours';
import { filterStores, searchStores, type StoreFilter } from '@/lib/catalog/storeLists';

import { useDevicePosition } from './useDevicePosition';
import { useLocatedStores } from './useLocatedStores';
import { useRecentStoreIds } from './useOrderPreferences';

/** The stores that match `searchText` and `filters`, nearest first or by region. */
export function useStoreFinder(searchText: string, filters: StoreFilter[]) {
  const location = useDevicePosition({ shouldPrompt: true });
  const { data: stores, error, refetch } = useLocatedStores(location.position);
  const recentStoreIds = useRecentStoreIds();
  const now = useCurrentTime(STATUS_REFRESH_INTERVAL_MS);

  const filteredStores = stores && filterStores(stores, filters, { now, recentStoreIds });
  const data = filteredStores && searchStores(filteredStores, searchText);

  return {
    query: { data, error, refetch },
    location,
    recentStoreIds,
    now,
    criteriaKey: [searchText, ...filters].join(),
    isNarrowed: filters.length > 0 || searchText.trim() !== '',
  };
}

export type StoreFinder = ReturnType<typeof useStoreFinder>;
