import type { InitialState } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { type AppConfig, readAppConfig } from '@/lib/config';

export const IS_BROWSER = Platform.OS === 'web';

const launchParams = new URLSearchParams(IS_BROWSER ? window.location.search : '');

/** Reads a query parameter of the preview's address, and keeps its value for this tab. */
function readTabSetting(name: string): string | null {
  if (!IS_BROWSER) return null;
  const value = launchParams.get(name);
  if (value !== null) sessionStorage.setItem(name, value);
  return sessionStorage.getItem(name);
}

function findApiUrl(): string {
  const host = IS_BROWSER ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const port = readTabSetting('apiPort') ?? Constants.expoConfig?.extra?.apiPort;
  return `http://${host ?? 'localhost'}:${port}`;
}

/** `?routes=` holds the navigator's first routes as JSON, so that a test can open any screen. */
function readInitialNavigationState(): InitialState | undefined {
  const routes = launchParams.get('routes');
  return routes ? { routes: JSON.parse(routes) } : undefined;
}

export const devConfig: AppConfig = { ...readAppConfig(), apiUrl: findApiUrl() };
export const initialNavigationState = readInitialNavigationState();

/** False with `?panel=off`, and inside the phone-sized frame of a wide window. */
export const isPanelEnabled =
  !IS_BROWSER || (readTabSetting('panel') !== 'off' && window.self === window.top);
