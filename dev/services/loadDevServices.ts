import Constants, { ExecutionEnvironment } from 'expo-constants';

import type { DeviceServices } from '@/lib/device/types';

import { devConfig, IS_BROWSER } from '../environment';
import { createBrowserServices } from './createBrowserServices';
import StandInMapView from './StandInMapView';

/** Imports at run time, because some Expo modules and MapLibre throw without their native code. */
export async function loadDevServices(): Promise<DeviceServices> {
  if (IS_BROWSER) return createBrowserServices(devConfig.apiUrl);

  const isExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  const MapView = isExpoGo
    ? StandInMapView
    : (await import('@/lib/device/map/MapLibreMapView')).default;
  const { createDeviceServices } = await import('@/lib/device/createDeviceServices');
  return createDeviceServices(devConfig.apiUrl, MapView);
}
