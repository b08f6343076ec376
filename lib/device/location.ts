import * as Location from 'expo-location';

import { trackSystemUi } from './appState';
import { readWithPermission } from './permissions';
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

export const locationService: DeviceServices['location'] = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  getPosition: () => readWithPermission(Location.requestForegroundPermissionsAsync, readPosition),
};
