import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/useApi';

const SESSIONS_QUERY_KEY = ['sessions'];

export function useDeviceSessions() {
  return useQuery({
    queryKey: SESSIONS_QUERY_KEY,
    queryFn: useApi().account.listSessions,
    select: ({ items }) => [...items].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent)),
    staleTime: 0,
    // A sign-in on another device arrives as a notification.
    meta: { topics: ['notification'] },
  });
}

export function useRevokeSession() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useApi().account.revokeSession,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY }),
  });
}
