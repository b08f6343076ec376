import { useEffect, useState } from 'react';

import { useDeviceServices } from './useDeviceServices';

/** True while the app switcher can show the app, but not behind a prompt that the app opened. */
export function useIsSnapshotCoverNeeded(): boolean {
  const { appState, system } = useDeviceServices();
  const [isNeeded, setIsNeeded] = useState(false);

  useEffect(() => {
    void system.protectSnapshot();
    return appState.subscribe((status) =>
      setIsNeeded(status === 'background' || (status === 'inactive' && !appState.isSystemUiOpen())),
    );
  }, [appState, system]);

  return isNeeded;
}
