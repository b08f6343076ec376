import { useCurrentUser } from './useCurrentUser';
import { usePreferencesStore } from './usePreferencesStore';

/**
 * The `storeId` for /staff routes: a staff member's own store, or the one that an operator chose.
 * The console's store tabs are not drawn while it is undefined.
 */
export function useStaffStoreId(): string | undefined {
  const user = useCurrentUser();
  const chosenStoreId = usePreferencesStore((state) => state.consoleStoreId);
  return (user.role === 'operator' ? chosenStoreId : undefined) ?? user.storeId ?? undefined;
}
