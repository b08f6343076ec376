import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';
import { createPaymentRequest, moveShortfallToTill } from '@/lib/counter/saleDraft';

import type { Counter } from './useCounter';

/** The server's price of the counter's sale. The previous one stays while the next one loads. */
export function useSaleQuote({ draft, isSubmitting }: Counter) {
  const api = useApi();
  const storeId = useStaffStoreId();
  const request = createPaymentRequest(draft);
  const { data, error, refetch, isFetching, isPlaceholderData } = useQuery({
    // With the balance in the key, a shortfall is not shown again after its top-up.
    queryKey: ['saleQuote', storeId, request, draft.scannedCard?.card.balance],
    queryFn: request ? () => api.counter.quotePayment(storeId, request) : skipToken,
    placeholderData: request ? keepPreviousData : undefined,
    // A stale quote is fetched again when this turns true, such as after a refused payment.
    enabled: draft.mode === 'payment' && !isSubmitting,
    staleTime: 0,
    gcTime: 0,
    meta: { topics: ['menu', 'store'] },
  });
  const quote = data && draft.isShortfallAtTill ? moveShortfallToTill(data) : data;
  const hasBarcode = Boolean(draft.scannedCard ?? draft.scannedCoupon);

  return {
    request,
    hasBarcode,
    quote: error ? undefined : quote,
    /** Undefined while `quote` is the previous one, whose shares may be from before the scan. */
    payableQuote: hasBarcode && !isPlaceholderData ? quote : undefined,
    error,
    refetch,
    isFetching,
  };
}

export type SaleQuote = ReturnType<typeof useSaleQuote>;
