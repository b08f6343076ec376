import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';

/** All items in display order. `useStoreState` has a store's sold-out items. */
export function useMenu() {
  const api = useApi();
  return useQuery({
    queryKey: ['menu'],
    queryFn: async () => (await api.catalog.getMenu()).items,
    meta: { topics: ['menu'], isPersisted: true },
  });
}
