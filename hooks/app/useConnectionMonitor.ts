import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppRuntime } from './useAppRuntime';
import { useIsOnline } from './useConnection';

const PROBE_INTERVAL_MS = 5_000;

/** Tracks the network and the server, so that queries refetch on reconnect and on foreground. */
export function useConnectionMonitor(): void {
  const { api, services, connectionStore } = useAppRuntime();
  const isOnline = useIsOnline();

  useEffect(
    () =>
      services.network.subscribe((isNetworkConnected) =>
        connectionStore.setState({ isNetworkConnected, isServerReachable: true }),
      ),
    [services, connectionStore],
  );

  useEffect(
    () => services.appState.subscribe((status) => focusManager.setFocused(status === 'active')),
    [services],
  );

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    if (isOnline) return;
    // The HTTP client records the outcome in connectionStore, so the result is not needed here.
    const timer = setInterval(() => api.system.checkHealth().catch(() => null), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOnline]);
}
