import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { createKeysetOptions } from '@/lib/api/pagination';

/** The member's open cards, the main one first, and the remaining allowance. */
export function useCards() {
  const api = useApi();
  return useQuery({
    queryKey: ['cards'],
    queryFn: api.cards.listCards,
    // An unclaimed gift counts against the allowance.
    meta: { topics: ['card', 'gift'], isPersisted: true },
  });
}

export function useCard(cardId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['cards', cardId],
    queryFn: () => api.cards.getCard(cardId),
    // An open order blocks deletion and cash-out.
    meta: { topics: ['card', 'order'], isPersisted: true },
  });
}

export function useClosedCards() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['closedCards'],
    ...createKeysetOptions(api.cards.listClosedCards),
    meta: { topics: ['card'] },
  });
}

export function useCardDesigns() {
  const api = useApi();
  return useQuery({
    queryKey: ['cardDesigns'],
    queryFn: api.cards.listDesigns,
    select: (page) => page.items.map((design) => design.id),
    meta: { isPersisted: true },
  });
}
