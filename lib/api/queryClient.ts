import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { ChangeTopic } from '@/lib/device/pushGateway';
import type { KeyValueStorage } from '@/lib/device/types';

const STALE_TIME_MS = 30_000;
const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A change of any of these topics refetches the query. */
      topics?: ChangeTopic[];
      /** Keeps a member's data on disk for offline use. Never set it on codes or staff data. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** The queries of these topics refetch when the mutation succeeds. */
      topics?: ChangeTopic[];
    };
  }
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    mutationCache: new MutationCache({
      onSuccess(_data, _variables, _context, mutation) {
        void invalidateTopics(queryClient, mutation.meta?.topics ?? []);
      },
    }),
    // With networkMode 'always', an offline request fails at once instead of being queued.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        refetchOnReconnect: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}

/** With `storeId`, only the queries whose key contains it are refetched. */
export function invalidateTopics(
  queryClient: QueryClient,
  topics: ChangeTopic[],
  storeId = '',
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta, queryHash }) =>
      topics.some((topic) => meta?.topics?.includes(topic)) && queryHash.includes(storeId),
  });
}

/**
 * A query's `persister` for large public data. Each query has its own entry, which is read on
 * first use and written only after its own fetch.
 */
export function createCatalogPersister(storage: KeyValueStorage, appVersion: string) {
  return createQueryPersister({
    storage,
    buster: appVersion,
    maxAge: CACHE_LIFETIME_MS,
    refetchOnRestore: 'always',
  }).persisterFn;
}

/** All `isPersisted` queries share one value, which any change in the cache rewrites. */
export function createPersistOptions(
  storage: KeyValueStorage,
  key: string,
  appVersion: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key, serialize: serializeWithoutErrors }),
    buster: appVersion,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      // The default keeps only successful queries, so one failed refetch would erase the data.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Restored data is marked as invalidated, so that it is shown at once and then refetched. */
function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
