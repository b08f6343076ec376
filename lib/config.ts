import Constants from 'expo-constants';

export interface AppConfig {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  /** Empty when the build has no token; the map then draws no tiles. */
  mapboxToken: string;
  version: string;
}

/** Reads the values that app.config.js placed in the build. */
export function readAppConfig(): AppConfig {
  const extra = Constants.expoConfig?.extra;
  return {
    apiUrl: extra?.apiUrl ?? '',
    mapboxToken: extra?.mapboxToken ?? '',
    version: Constants.expoConfig?.version ?? '',
  };
}
