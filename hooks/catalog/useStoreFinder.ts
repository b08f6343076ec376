import { useCurrentTime } from '@/hooks/shared/useCurrentTime';
import { STATUS_REFRESH_INTERVAL_MS } from '@/lib/catalog/hours';
import {
  filterStores,
  locateStores,
  searchStores,
  type StoreFilter,
} from '@/lib/catalog/storeLists';

import { useDevicePosition } from './useDevicePosition';
import { useOrderPreferences } from './useOrderPreferences';
import { useStores } from './useStores';

/** The stores that match `searchText` and `filters`, nearest first or by region. */
export function useStoreFinder(searchText: string, filters: StoreFilter[]) {
  const { data: allStores, error, refetch } = useStores();
  const location = useDevicePosition({ shouldPrompt: true });
  const recentStoreIds = useOrderPreferences().data?.recentStoreIds ?? [];
  const now = useCurrentTime(STATUS_REFRESH_INTERVAL_MS);

  const locatedStores = allStores && locateStores(allStores, location.position);
  const filteredStores =
    locatedStores && filterStores(locatedStores, filters, { now, recentStoreIds });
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
