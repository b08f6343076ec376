import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useMoneyMutation } from '@/hooks/app/useMoneyMutation';
import type { Gift } from '@/lib/api/gifts';
import { createKeysetOptions } from '@/lib/api/pagination';
import type { GiftListTab } from '@/types/navigation/gifts';

export function useGiftList(tab: GiftListTab) {
  const api = useApi();
  const { phone } = useCurrentUser();
  return useInfiniteQuery({
    queryKey: ['gifts', tab, phone],
    ...createKeysetOptions(tab === 'sent' ? api.gifts.listSentGifts : api.gifts.listReceivedGifts),
    meta: { topics: ['gift'] },
  });
}

/** The member's phone number is in the key, because adding one can make them the recipient. */
export function useGiftPreview(claimCode: string) {
  const api = useApi();
  const { phone } = useCurrentUser();
  return useQuery({
    queryKey: ['gifts', 'preview', claimCode, phone],
    queryFn: () => api.gifts.getGiftPreview(claimCode),
    staleTime: 0,
    meta: { topics: ['gift'] },
  });
}

export function useSendGift() {
  const api = useApi();
  return useMoneyMutation({ mutationFn: api.gifts.sendGift, meta: { topics: ['gift', 'card'] } });
}

/** Stays pending until the gift is refetched. After a refusal, that shows who resolved it first. */
function useResolveGift(resolveGift: (claimCode: string) => Promise<Gift>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: resolveGift,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['gifts'] }),
    meta: { topics: ['gift', 'card'] },
  });
}

export function useClaimGift() {
  return useResolveGift(useApi().gifts.claimGift);
}

export function useCancelGift() {
  return useResolveGift(useApi().gifts.cancelGift);
}
