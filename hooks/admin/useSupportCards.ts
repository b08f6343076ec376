import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { createKeysetOptions } from '@/lib/api/pagination';

import { createAdminQueryOptions, useAdminRefetch } from './adminQueries';

export function useCardSearch(cardNumber: string) {
  const api = useApi();
  return useQuery({
    ...createAdminQueryOptions('cards', cardNumber),
    queryFn: async () => (await api.admin.searchCards(cardNumber)).items,
  });
}

export function useSupportCard(cardId: string) {
  const api = useApi();
  return useQuery({
    ...createAdminQueryOptions('card', cardId),
    queryFn: () => api.admin.getCard(cardId),
  });
}

export function useSupportCardTransactions(cardId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...createAdminQueryOptions('card', cardId, 'transactions'),
    ...createKeysetOptions((cursor) => api.admin.listCardTransactions(cardId, cursor)),
  });
}

export function useOperatorFreeze(cardId: string) {
  const { admin } = useApi();
  return useMutation({
    ...useAdminRefetch(),
    mutationFn: (action: 'freeze' | 'unfreeze') =>
      action === 'freeze' ? admin.freezeCard(cardId) : admin.unfreezeCard(cardId),
  });
}
