import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { invalidateTopics } from '@/lib/api/queryClient';

import { useAppRuntime } from './useAppRuntime';
import { useIsPushConnected } from './useConnection';
import { useCurrentUser } from './useCurrentUser';
import { useSessionStore } from './useSessionStore';
import { useStaffStoreId } from './useStaffStoreId';

/** Data of at most this age at the first connection was loaded by the same start of the app. */
const STARTUP_DATA_MAX_AGE_MS = 2_000;

/** Messages sent while disconnected are lost, so the queries that depend on them are refetched. */
function refetchAfterConnect(queryClient: QueryClient, isFirstConnection: boolean): void {
  const cutoffTime = isFirstConnection ? Date.now() - STARTUP_DATA_MAX_AGE_MS : Infinity;
  void queryClient.invalidateQueries(
    { predicate: ({ meta, state }) => Boolean(meta?.topics) && state.dataUpdatedAt < cutoffTime },
    { cancelRefetch: false },
  );
}

/** A disconnect may mean a revoked session or a changed role, which the user's queries reveal. */
function refetchAfterDisconnect(queryClient: QueryClient): void {
  void queryClient.invalidateQueries(
    { predicate: ({ meta }) => Boolean(meta?.topics?.includes('user')) },
    { cancelRefetch: false },
  );
}

/** Keeps the push connection open, and refetches what its messages say has changed. */
export function useLiveUpdates(): void {
  const { services, connectionStore } = useAppRuntime();
  const { push } = services;
  const queryClient = useQueryClient();
  const accessToken = useSessionStore((state) => state.session?.accessToken);
  const isNetworkConnected = useStore(connectionStore, (state) => state.isNetworkConnected);

  useEffect(
    () =>
      push.onMessage(({ topic, storeId }) => {
        // Every phone hears of one store's sold-out item or pause; few of them show that store.
        const isBroadcast = topic === 'store' || topic === 'menu';
        void invalidateTopics(queryClient, [topic], isBroadcast ? storeId : undefined);
      }),
    [push, queryClient],
  );

  useEffect(() => {
    if (!isNetworkConnected) return;
    let isFirstConnection = true;
    const unsubscribe = push.onConnectionChange((isPushConnected) => {
      connectionStore.setState({ isPushConnected });
      if (!isPushConnected) return refetchAfterDisconnect(queryClient);
      refetchAfterConnect(queryClient, isFirstConnection);
      isFirstConnection = false;
    });
    return () => {
      unsubscribe();
      push.unregister();
      connectionStore.setState({ isPushConnected: false });
    };
  }, [push, queryClient, connectionStore, isNetworkConnected]);

  useEffect(() => {
    if (accessToken && isNetworkConnected) push.register(accessToken);
  }, [push, accessToken, isNetworkConnected]);

  useOperatorStoreSubscription();
}

function useOperatorStoreSubscription(): void {
  const { push } = useAppRuntime().services;
  const isOperator = useCurrentUser().role === 'operator';
  const storeId = useStaffStoreId();
  const isPushConnected = useIsPushConnected();

  useEffect(() => {
    if (isOperator && storeId && isPushConnected) push.subscribeStore(storeId);
  }, [push, isOperator, storeId, isPushConnected]);
}
