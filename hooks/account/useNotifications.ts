import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';
import { createKeysetOptions } from '@/lib/api/pagination';

export function useNotifications() {
  return useInfiniteQuery({
    queryKey: ['notifications'],
    ...createKeysetOptions(useApi().account.listNotifications),
    meta: { topics: ['notification'] },
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: useApi().account.getUnreadCount,
    meta: { topics: ['notification'] },
  });
  return data?.unreadCount ?? 0;
}

export function useMarkNotificationRead() {
  const mutationFn = useApi().account.markNotificationRead;
  return useMutation({ mutationFn, meta: { topics: ['notification'] } });
}

export function useMarkAllNotificationsRead() {
  const mutationFn = useApi().account.markNotificationsRead;
  return useMutation({ mutationFn, meta: { topics: ['notification'] } });
}
