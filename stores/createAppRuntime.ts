import { createApi } from '@/lib/api';
import { createHttpClient } from '@/lib/api/httpClient';
import { createCatalogPersister } from '@/lib/api/queryClient';
import type { AppConfig } from '@/lib/config';
import type { DeviceServices } from '@/lib/device/types';
import { createErrorReporter } from '@/lib/errorReports';
import { i18n } from '@/lib/i18n';

import { createConnectionStore } from './connectionStore';
import { createPreferencesStore } from './preferencesStore';
import { createSessionStore } from './sessionStore';
import { clearUserStorage } from './userStorage';

/** Builds the stores and the API client that last as long as the app. */
export function createAppRuntime(config: AppConfig, services: DeviceServices) {
  const sessionStore = createSessionStore(services.secureStorage);
  const preferencesStore = createPreferencesStore(services.storage);
  const connectionStore = createConnectionStore();
  const getAccessToken = () => sessionStore.getState().session?.accessToken;

  const http = createHttpClient({
    apiUrl: config.apiUrl,
    getAccessToken,
    getLanguage: () => i18n.language,
    isNetworkConnected: () => connectionStore.getState().isNetworkConnected,
    onReachabilityChange: (isServerReachable) => connectionStore.setState({ isServerReachable }),
    onUnauthorized(accessToken) {
      if (accessToken === getAccessToken()) sessionStore.getState().endSession();
    },
  });

  sessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (!previousSession || previousSession.user.id === session?.user.id) return;
    void clearUserStorage(services.storage, previousSession.user.id);
    preferencesStore
      .getState()
      .updatePreferences({ isConsolePreferred: true, consoleStoreId: null });
  });

  const api = createApi(http);
  return {
    config,
    services,
    api,
    catalogPersister: createCatalogPersister(services.fileCache, config.version),
    reportError: createErrorReporter(api.system.reportError, config.version),
    sessionStore,
    preferencesStore,
    connectionStore,
  };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
