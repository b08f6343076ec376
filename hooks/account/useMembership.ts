import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { createKeysetOptions } from '@/lib/api/pagination';

export function useLevelBenefits() {
  return useQuery({
    queryKey: ['levelBenefits'],
    queryFn: useApi().account.listLevelBenefits,
    select: ({ items }) => items,
    meta: { topics: ['notice'], isPersisted: true },
  });
}

export function useRewardEntries() {
  return useInfiniteQuery({
    queryKey: ['rewardEntries'],
    ...createKeysetOptions(useApi().account.listRewardEntries),
    meta: { topics: ['reward'] },
  });
}
