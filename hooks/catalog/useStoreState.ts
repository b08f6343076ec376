import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';

/** No message announces that a pause or the day's hours have ended. */
const CLOSED_POLL_INTERVAL_MS = 60_000;

/** One store with its pause and its sold-out items, kept current by live messages. */
export function useStoreState(storeId: string | null | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['stores', storeId],
    queryFn: storeId ? () => api.catalog.getStoreState(storeId) : skipToken,
    refetchInterval: ({ state }) => state.data?.isTakingOrders === false && CLOSED_POLL_INTERVAL_MS,
    meta: { topics: ['store', 'menu'] },
  });
}
