import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';
import type { Receipt } from '@/lib/api/counter';
import { createKeysetOptions } from '@/lib/api/pagination';

/** The member's own receipt of a payment or top-up in a store. */
export function useReceipt(receiptId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['receipts', receiptId],
    queryFn: () => api.counter.getReceipt(receiptId),
    // A refund changes the card, and sends no receipt of its own.
    meta: { topics: ['card'] },
  });
}

export function useStoreReceipts() {
  const api = useApi();
  const storeId = useStaffStoreId();
  return useInfiniteQuery({
    queryKey: ['storeReceipts', storeId],
    ...createKeysetOptions((cursor) => api.counter.listStoreReceipts(storeId, cursor)),
    // Other staff add to the list without a live message.
    staleTime: 0,
    meta: { topics: ['receipt'] },
  });
}

/** Refunds a payment, or cancels a top-up or a card sale. */
export function useReverseReceipt() {
  const api = useApi();
  const storeId = useStaffStoreId();
  return useMutation({
    mutationFn: ({ id, kind }: Receipt) =>
      kind === 'payment'
        ? api.counter.refundPayment(storeId, id)
        : api.counter.cancelTopup(storeId, id),
    meta: { topics: ['receipt'] },
  });
}
