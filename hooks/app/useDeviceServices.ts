import type { DeviceServices } from '@/lib/device/types';

import { useAppRuntime } from './useAppRuntime';

export function useDeviceServices(): DeviceServices {
  return useAppRuntime().services;
}
