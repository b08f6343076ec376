import { useSessionStore } from '@/hooks/app/useSessionStore';

/** Signs out at once, offline too. `useSessionRevocation` then ends the server's session. */
export function useSignOut(): () => void {
  return useSessionStore((state) => state.signOut);
}
