import { useEffect } from 'react';

import { useDeviceServices } from '@/hooks/app/useDeviceServices';

/** Raises the brightness for a scanner while the caller is mounted and the app is in front. */
export function useMaximumBrightness(): void {
  const { appState, brightness } = useDeviceServices();
  useEffect(() => {
    void brightness.maximize();
    // iOS changes the level for the whole system, so leaving the app must restore it.
    const unsubscribe = appState.subscribe(
      (status) => void (status === 'active' ? brightness.maximize() : brightness.restore()),
    );
    return () => {
      unsubscribe();
      void brightness.restore();
    };
  }, [appState, brightness]);
}
