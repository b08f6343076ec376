import { useCurrentUser } from './useCurrentUser';
import { usePreferencesStore } from './usePreferencesStore';

/** True while a staff member or an operator uses the console's tabs instead of the member's. */
export function useIsConsoleActive(): boolean {
  const { role } = useCurrentUser();
  const isConsolePreferred = usePreferencesStore((state) => state.isConsolePreferred);
  return role !== 'member' && isConsolePreferred;
}
