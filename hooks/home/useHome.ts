import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';

/** All that Home shows. It is persisted, so a cold start draws it before the request returns. */
export function useHome(refetchInterval: number | false = false) {
  return useQuery({
    queryKey: ['home'],
    queryFn: useApi().home.getHome,
    refetchInterval,
    meta: {
      topics: ['card', 'order', 'coupon', 'reward', 'gift', 'notification', 'user', 'notice'],
      isPersisted: true,
    },
  });
}
