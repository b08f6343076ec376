import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useIsOnline } from '@/hooks/app/useConnection';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useCartStoreDistance } from '@/hooks/catalog/useCartStoreDistance';
import { useMenu } from '@/hooks/catalog/useMenu';
import { useStoreState } from '@/hooks/catalog/useStoreState';
import type { QuoteRequest } from '@/lib/api/orders';
import { createQuoteRequest } from '@/lib/orders/checkout';

import { QUEUE_POLL_INTERVAL_MS } from './useOrders';
import { usePaySource } from './usePaySource';

function useQuote(request: QuoteRequest | null) {
  const api = useApi();
  return useQuery({
    // The store's id is an element of the key, so that the store's own messages refetch it.
    queryKey: ['orderQuote', request?.storeId, request],
    queryFn: request ? () => api.orders.getQuote(request) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
    meta: { topics: ['card', 'coupon', 'menu', 'store'] },
  });
}

/** The cart with its store and pay source, and the server's quote for them. */
export function useCheckout() {
  const cart = useCartStore((state) => state);
  const isOnline = useIsOnline();
  const menuQuery = useMenu();
  const storeQuery = useStoreState(cart.storeId);
  const store = storeQuery.data?.store;
  const distanceM = useCartStoreDistance();
  const paySource = usePaySource(!store?.cardExcluded);

  const cartRequest = createQuoteRequest(cart);
  const request =
    cartRequest && store && paySource.cardsQuery.data
      ? { ...cartRequest, ...paySource.requestFields }
      : null;
  const quoteQuery = useQuote(request);

  const queries = [menuQuery, paySource.cardsQuery, ...(cart.storeId ? [storeQuery] : [])];
  const missingQueries = queries.filter((query) => !query.data);

  return {
    isLoading: missingQueries.length > 0 || (quoteQuery.isLoading && !quoteQuery.isFetched),
    isOnline,
    /** Set when checkout cannot be shown at all. A refused quote is `quoteQuery.error`. */
    loadError: missingQueries.find((query) => query.error)?.error,
    reload: () => Promise.all(queries.map((query) => query.refetch())),
    cart,
    store,
    distanceM,
    paySource,
    request,
    quoteQuery,
    quote: request && !quoteQuery.error ? quoteQuery.data : undefined,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
