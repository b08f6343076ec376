import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';
import type { StorePaymentRequest } from '@/lib/api/counter';

/** The server's price of a sale. The previous one stays as placeholder data while it loads. */
export function useSaleQuote(request: StorePaymentRequest | null, isPaused: boolean) {
  const api = useApi();
  const storeId = useStaffStoreId();
  return useQuery({
    queryKey: ['saleQuote', storeId, request],
    queryFn: request ? () => api.counter.quotePayment(storeId, request) : skipToken,
    placeholderData: request ? keepPreviousData : undefined,
    // A stale quote is fetched again when the pause ends, such as after a refused payment.
    enabled: !isPaused,
    staleTime: 0,
    gcTime: 0,
    meta: { topics: ['menu', 'store'] },
  });
}
