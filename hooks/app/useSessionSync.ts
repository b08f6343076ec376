import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from './useApi';
import { useCurrentUser } from './useCurrentUser';
import { useSessionStore } from './useSessionStore';

export const CURRENT_USER_QUERY_KEY = ['me'];
const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Renews the access token at start and daily, and keeps the stored user equal to the server's. */
export function useSessionSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const storedUser = useCurrentUser();
  const userId = storedUser.id;
  const updateSession = useSessionStore((state) => state.updateSession);

  const { data: user } = useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: api.account.getCurrentUser,
    // The renewal returns the user too, so a start needs no request for this query.
    initialData: storedUser,
    meta: { topics: ['user', 'reward'] },
  });
  const { data: renewal } = useQuery({
    queryKey: ['tokenRenewal'],
    queryFn: api.account.renewToken,
    staleTime: TOKEN_RENEWAL_INTERVAL_MS,
    refetchInterval: TOKEN_RENEWAL_INTERVAL_MS,
    refetchOnReconnect: true,
  });

  useEffect(() => {
    updateSession(userId, { user });
  }, [user, userId, updateSession]);

  useEffect(() => {
    if (!renewal) return;
    updateSession(userId, { accessToken: renewal.accessToken });
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, renewal.user);
  }, [renewal, userId, updateSession, queryClient]);
}
