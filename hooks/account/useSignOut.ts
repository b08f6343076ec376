import { useApi } from '@/hooks/app/useApi';
import { useSessionStore } from '@/hooks/app/useSessionStore';

/** Signs out at once, offline too: the token leaves the phone whether or not the server answers. */
export function useSignOut(): () => void {
  const api = useApi();
  const endSession = useSessionStore((state) => state.endSession);
  return () => {
    api.account.signOut().catch(() => null);
    endSession();
  };
}
