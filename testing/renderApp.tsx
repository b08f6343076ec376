import type { InitialState } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';

import App from '@/App';
import type { User } from '@/lib/api/types';
import type { AppConfig } from '@/lib/config';
import { createPreferencesStore, type Preferences } from '@/stores/preferencesStore';
import { createSessionStore } from '@/stores/sessionStore';

import { createFakeApi, type FakeResponses } from './fakeApi';
import { createFakeDevice, type ServiceOverrides } from './fakeDevice';
import { buildUser } from './fixtures/users';
import type { StackRoute } from './routes';

const TEST_CONFIG: AppConfig = { apiUrl: 'http://127.0.0.1', mapboxToken: '', version: '1.0.0' };

export interface RenderAppOptions {
  /** The stack to start on, bottom first. The default is the user's tabs. */
  routes?: StackRoute[];
  /** The default is a member; null starts signed out. */
  user?: User | null;
  responses?: FakeResponses;
  services?: ServiceOverrides;
  preferences?: Partial<Preferences>;
  config?: Partial<AppConfig>;
  isOffline?: boolean;
}

/** Runs the timers, promises and renders of the next `durationMs` milliseconds. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app, in Korean, on a fake phone and a fake API. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { user = buildUser() } = options;
  const config = { ...TEST_CONFIG, ...options.config };
  const device = createFakeDevice(options.services);
  const api = createFakeApi({ ...(user && { 'GET /me': user }), ...options.responses });
  axios.defaults.adapter = api.adapter;

  if (options.isOffline) await device.setNetworkConnected(false);
  createPreferencesStore(device.storage).setState({
    hasSeenPermissionNotice: true,
    ...options.preferences,
  });
  createSessionStore(device.secureStorage).setState({
    session: user && { accessToken: 'test-token', user },
  });

  async function startApp(routes = options.routes) {
    const state: InitialState | undefined = routes && { routes };
    render(<App config={config} services={device.services} initialNavigationState={state} />);
    await advanceTime(0);
    await advanceTime(0);
  }

  await startApp();
  return {
    api,
    device,
    services: device.services,
    /** Kills the app and opens it again on the same phone, with its storage. */
    async restartApp(routes?: StackRoute[]) {
      screen.unmount();
      await startApp(routes);
    },
  };
}
