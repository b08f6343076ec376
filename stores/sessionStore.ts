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
  startSession(session: Session): void;
  /** Ignored unless `userId` is signed in, since a response can arrive after its sign-out. */
  updateSession(userId: string, changes: Partial<Session>): void;
  endSession(): void;
}

export function createSessionStore(secureStorage: KeyValueStorage) {
  return createStore<SessionState>()(
    persist(
      (set, get) => ({
        session: null,
        startSession: (session) => set({ session }),
        updateSession(userId, changes) {
          const { session } = get();
          if (session?.user.id === userId) set({ session: { ...session, ...changes } });
        },
        endSession: () => set({ session: null }),
      }),
      {
        name: SESSION_STORAGE_KEY,
        storage: createJSONStorage(() => secureStorage),
        skipHydration: true,
      },
    ),
  );
}
