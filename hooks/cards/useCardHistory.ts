import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import type { CardTransaction } from '@/lib/api/cards';
import { createKeysetOptions } from '@/lib/api/pagination';

/** `since` is a date such as "2027-01-09"; without it the list has every transaction. */
export function useCardTransactions(cardId: string, since?: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['cardTransactions', cardId, since],
    ...createKeysetOptions((cursor) => api.cards.listTransactions(cardId, { cursor, since })),
    meta: { topics: ['card'] },
  });
}

export function useTransactionReceipt(transaction: CardTransaction) {
  const api = useApi();
  return useQuery({
    queryKey: ['transactionReceipts', transaction.id],
    queryFn: () => api.cards.getTransactionReceipt(transaction),
    meta: { topics: ['card'] },
  });
}
