import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/app/useDeviceServices';

// With staleTime 0, both are read again when the member returns from the phone's settings.

export function useAreBiometricsAvailable(): boolean {
  const { biometrics } = useDeviceServices();
  const query = useQuery({
    queryKey: ['biometrics'],
    queryFn: biometrics.isAvailable,
    staleTime: 0,
  });
  return query.data ?? false;
}

export function useNotificationPermission() {
  const { notifications } = useDeviceServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.getPermission,
    staleTime: 0,
  });
}
