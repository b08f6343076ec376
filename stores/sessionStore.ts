import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { User } from '@/lib/api/types';
import type { KeyValueStorage } from '@/lib/device/types';

export const SESSION_STORAGE_KEY = 'session';

export interface Session {
  accessToken: string;
  user: User;
}

export interface SessionState {
  session: Session | null;
  /** Tokens of signed-out sessions, kept only until the server has revoked them. */
  tokensToRevoke: string[];
  startSession(session: Session): void;
  /** Ignored unless `userId` is signed in, since a response can arrive after its sign-out. */
  updateSession(userId: string, changes: Partial<Session>): void;
  /** Ends a session that the server has already revoked. */
  endSession(): void;
  /** Ends the session and adds its token to `tokensToRevoke`. */
  signOut(): void;
  removeRevokedToken(accessToken: string): void;
}

export function createSessionStore(secureStorage: KeyValueStorage) {
  return createStore<SessionState>()(
    persist(
      (set, get) => ({
        session: null,
        tokensToRevoke: [],
        startSession: (session) => set({ session }),
        updateSession(userId, changes) {
          const { session } = get();
          if (session?.user.id === userId) set({ session: { ...session, ...changes } });
        },
        endSession: () => set({ session: null }),
        signOut() {
          const { session, tokensToRevoke } = get();
          if (!session) return;
          set({ session: null, tokensToRevoke: [...tokensToRevoke, session.accessToken] });
        },
        removeRevokedToken: (accessToken) =>
          set({ tokensToRevoke: get().tokensToRevoke.filter((token) => token !== accessToken) }),
      }),
      {
        name: SESSION_STORAGE_KEY,
        storage: createJSONStorage(() => secureStorage),
        skipHydration: true,
      },
    ),
  );
}
