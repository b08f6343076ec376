import { createMoneyRequestSender } from '@/lib/api/moneyRequests';
import { createPersistOptions, createQueryClient } from '@/lib/api/queryClient';

import { createCartStore } from './cartStore';
import { selectIsOnline } from './connectionStore';
import type { AppRuntime } from './createAppRuntime';
import { createUserStorage, USER_STORAGE_KEYS } from './userStorage';

/**
 * Builds what belongs to one signed-in member. The next member gets new instances, so a late
 * response to the previous one can never reach their screens or their storage.
 */
export function createUserRuntime(runtime: AppRuntime, userId: string) {
  const { api, config, services, sessionStore, connectionStore } = runtime;
  const isSignedIn = () => sessionStore.getState().session?.user.id === userId;
  const userStorage = createUserStorage(services.storage, userId, isSignedIn);

  return {
    cartStore: createCartStore(userStorage),
    queryClient: createQueryClient(),
    persistOptions: createPersistOptions(userStorage, USER_STORAGE_KEYS.queryCache, config.version),
    sendMoneyRequest: createMoneyRequestSender({
      userId,
      storage: services.secureStorage,
      createUuid: services.crypto.createUuid,
      getIdempotencyKey: api.system.getIdempotencyKey,
      isOnline: () => selectIsOnline(connectionStore.getState()),
    }),
  };
}

export type UserRuntime = ReturnType<typeof createUserRuntime>;
