import { useQuery } from '@tanstack/react-query';

import { useAppRuntime } from '@/hooks/app/useAppRuntime';

/** The list is large and rarely changes, and a live message announces each change. */
const STORES_STALE_TIME_MS = 10 * 60 * 1000;

/** All stores, by region and name. */
export function useStores() {
  const { api, catalogPersister } = useAppRuntime();
  return useQuery({
    queryKey: ['stores'],
    queryFn: async () => (await api.catalog.listStores()).items,
    staleTime: STORES_STALE_TIME_MS,
    persister: catalogPersister,
    meta: { topics: ['store'] },
  });
}
