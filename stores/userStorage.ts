import type { KeyValueStorage } from '@/lib/device/types';

/** Every key that is stored for a member. Sign-out removes them all. */
export const USER_STORAGE_KEYS = { queryCache: 'queryCache', cart: 'cart' } as const;

function buildUserKey(userId: string, key: string): string {
  return `user.${userId}.${key}`;
}

/** A view of `storage` for one member. It drops writes that arrive after their sign-out. */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  isSignedIn: () => boolean,
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(buildUserKey(userId, key)),
    async setItem(key, value) {
      if (isSignedIn()) await storage.setItem(buildUserKey(userId, key), value);
    },
    removeItem: (key) => storage.removeItem(buildUserKey(userId, key)),
  };
}

export async function clearUserStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = Object.values(USER_STORAGE_KEYS);
  await Promise.all(keys.map((key) => storage.removeItem(buildUserKey(userId, key))));
}
