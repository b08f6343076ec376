import type { InitialState } from '@react-navigation/native';
import { useEffect } from 'react';

import AppErrorBoundary from '@/components/app/AppErrorBoundary';
import AppLockGate from '@/components/app/AppLockGate';
import SignedInScope from '@/components/app/SignedInScope';
import { useAppRuntime } from '@/hooks/app/useAppRuntime';
import { useConnectionMonitor } from '@/hooks/app/useConnectionMonitor';
import { useSessionRevocation } from '@/hooks/app/useSessionRevocation';
import { useSessionStore } from '@/hooks/app/useSessionStore';
import { clearUserStorage } from '@/stores/userStorage';

import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';

interface RootNavigatorProps {
  initialState?: InitialState;
}

export default function RootNavigator({ initialState }: RootNavigatorProps) {
  const { services, reportError } = useAppRuntime();
  const user = useSessionStore((state) => state.session?.user);
  useConnectionMonitor();
  useSessionRevocation();
  useEffect(() => services.system.onUncaughtError(reportError), [services, reportError]);

  async function clearStoredData() {
    if (user) await clearUserStorage(services.storage, user.id);
  }

  return (
    <AppErrorBoundary onError={reportError} onRestart={clearStoredData}>
      {user ? (
        <SignedInScope key={user.id} user={user}>
          <AppLockGate>
            {/* A role decides which screens exist, so a new role starts on its own tabs. */}
            <SignedInNavigator key={user.role} initialState={initialState} />
          </AppLockGate>
        </SignedInScope>
      ) : (
        <SignedOutNavigator />
      )}
    </AppErrorBoundary>
  );
}
