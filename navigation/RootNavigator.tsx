import type { InitialState } from '@react-navigation/native';

import SignedInScope from '@/components/app/SignedInScope';
import OverlayScope from '@/components/shared/OverlayScope';
import { useConnectionMonitor } from '@/hooks/app/useConnectionMonitor';
import { useSessionStore } from '@/hooks/app/useSessionStore';

import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';

interface RootNavigatorProps {
  initialState?: InitialState;
}

export default function RootNavigator({ initialState }: RootNavigatorProps) {
  const user = useSessionStore((state) => state.session?.user);
  useConnectionMonitor();

  if (!user) {
    return (
      <OverlayScope isSuspended={false}>
        <SignedOutNavigator />
      </OverlayScope>
    );
  }
  return (
    <SignedInScope key={user.id} user={user}>
      <OverlayScope isSuspended={false}>
        <SignedInNavigator initialState={initialState} />
      </OverlayScope>
    </SignedInScope>
  );
}
