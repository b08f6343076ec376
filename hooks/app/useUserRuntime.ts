import { createContext, use } from 'react';

import type { UserRuntime } from '@/stores/createUserRuntime';

export const UserRuntimeContext = createContext<UserRuntime | null>(null);

export function useUserRuntime(): UserRuntime {
  const runtime = use(UserRuntimeContext);
  if (!runtime) throw new Error('useUserRuntime must be called inside <SignedInScope>.');
  return runtime;
}
