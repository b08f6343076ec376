import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { createKeysetOptions } from '@/lib/api/pagination';

// Both follow `store` too, because the pinned notice lists the card-excluded stores.

export function useNotices() {
  return useInfiniteQuery({
    queryKey: ['notices'],
    ...createKeysetOptions(useApi().account.listNotices),
    meta: { topics: ['notice', 'store'] },
  });
}

export function useNotice(noticeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['notices', noticeId],
    queryFn: () => api.account.getNotice(noticeId),
    meta: { topics: ['notice', 'store'] },
  });
}
