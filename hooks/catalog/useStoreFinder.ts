import { useDeferredValue, useState } from 'react';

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

/** The stores that match the search and the filters, nearest first or by region. */
export function useStoreFinder(initialFilters: StoreFilter[]) {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(initialFilters);
  const { data: allStores, error, refetch } = useStores();
  const location = useDevicePosition({ shouldPrompt: true });
  const recentStoreIds = useOrderPreferences().data?.recentStoreIds ?? [];
  const now = useCurrentTime(STATUS_REFRESH_INTERVAL_MS);

  const deferredSearchText = useDeferredValue(searchText);
  const locatedStores = allStores && locateStores(allStores, location.position);
  const filteredStores =
    locatedStores && filterStores(locatedStores, filters, { now, recentStoreIds });
  const data = filteredStores && searchStores(filteredStores, deferredSearchText);

  return {
    query: { data, error, refetch },
    location,
    recentStoreIds,
    now,
    searchText,
    setSearchText,
    filters,
    setFilters,
    isNarrowed: filters.length > 0 || searchText.trim() !== '',
    clearCriteria() {
      setSearchText('');
      setFilters([]);
    },
  };
}

export type StoreFinder = ReturnType<typeof useStoreFinder>;
