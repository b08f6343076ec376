import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import type { PermissionFailure } from '@/lib/device/types';

/** The camera, or the field for typing and keyboard-style scanners, which a failure falls back to. */
export function useScannerMode() {
  const { scanner } = useDeviceServices();
  const [isKeyboardChosen, setIsKeyboardChosen] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const permissionQuery = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: scanner.requestPermission,
    // On Android each permission request refocuses the app, which would request again.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const permission = hasCameraFailed ? 'unavailable' : permissionQuery.data;
  const failure: PermissionFailure | undefined = permission === 'granted' ? undefined : permission;

  function chooseCamera() {
    setIsKeyboardChosen(false);
    setHasCameraFailed(false);
    if (failure) void permissionQuery.refetch();
  }

  return {
    isKeyboardMode: isKeyboardChosen || failure !== undefined,
    isCameraReady: permission === 'granted',
    failure,
    chooseCamera,
    chooseKeyboard: () => setIsKeyboardChosen(true),
    reportCameraFailure: () => setHasCameraFailed(true),
  };
}

export type ScannerMode = ReturnType<typeof useScannerMode>;
