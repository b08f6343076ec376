import { useQuery } from '@tanstack/react-query';

import { useAppRuntime } from '@/hooks/app/useAppRuntime';

/** All items in display order. `useStoreState` has a store's sold-out items. */
export function useMenu() {
  const { api, catalogPersister } = useAppRuntime();
  return useQuery({
    queryKey: ['menu'],
    queryFn: async () => (await api.catalog.getMenu()).items,
    persister: catalogPersister,
    meta: { topics: ['menu'] },
  });
}
