import * as Location from 'expo-location';

import { trackSystemUi } from './appState';
import { readFromDevice, readWithPermission } from './permissions';
import type { Coordinates, DeviceServices } from './types';

const MAX_POSITION_AGE_MS = 60_000;

async function readPosition(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    // Android may show its dialog for turning location services on.
    (await trackSystemUi(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
    ));
  return { lat: coords.latitude, lng: coords.longitude };
}

async function hasPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

export const locationService: DeviceServices['location'] = {
  hasPermission,
  // On Android a request pauses the app even if the permission is granted, and a query that reads
  // the position on each return to the foreground would loop.
  getPosition: async () =>
    (await hasPermission())
      ? readFromDevice(readPosition)
      : readWithPermission(Location.requestForegroundPermissionsAsync, readPosition),
};
