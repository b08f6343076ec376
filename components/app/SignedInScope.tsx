import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useState } from 'react';

import { useAppRuntime } from '@/hooks/app/useAppRuntime';
import { CurrentUserContext } from '@/hooks/app/useCurrentUser';
import { UserRuntimeContext } from '@/hooks/app/useUserRuntime';
import type { User } from '@/lib/api/types';
import { createUserRuntime } from '@/stores/createUserRuntime';

interface SignedInScopeProps {
  user: User;
  children: ReactNode;
}

/** Provides one member's cache and stores. Its `key` must be the member's id. */
export default function SignedInScope({ user, children }: SignedInScopeProps) {
  const appRuntime = useAppRuntime();
  const [userRuntime] = useState(() => createUserRuntime(appRuntime, user.id));

  return (
    <UserRuntimeContext value={userRuntime}>
      <CurrentUserContext value={user}>
        <PersistQueryClientProvider
          client={userRuntime.queryClient}
          persistOptions={userRuntime.persistOptions}
        >
          {children}
        </PersistQueryClientProvider>
      </CurrentUserContext>
    </UserRuntimeContext>
  );
}
