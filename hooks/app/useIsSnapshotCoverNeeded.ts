import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useDeviceServices } from './useDeviceServices';

/** The status that each platform reports while a prompt is in front of the app. */
const PROMPT_STATUS = Platform.OS === 'android' ? 'background' : 'inactive';

/** True while the app switcher can show the app, but not behind a prompt that the app opened. */
export function useIsSnapshotCoverNeeded(): boolean {
  const { appState, system } = useDeviceServices();
  const [isNeeded, setIsNeeded] = useState(false);

  useEffect(() => {
    void system.protectSnapshot();
    return appState.subscribe((status) => {
      const isBehindPrompt = status === PROMPT_STATUS && appState.isSystemUiOpen();
      setIsNeeded(status !== 'active' && !isBehindPrompt);
    });
  }, [appState, system]);

  return isNeeded;
}
