import * as WebBrowser from 'expo-web-browser';

import { trackActivityLaunch, trackSystemUi } from './appState';
import type { DeviceServices } from './types';

export const browserService: DeviceServices['browser'] = {
  async openPage(url) {
    await trackActivityLaunch(WebBrowser.openBrowserAsync(url));
  },
  async openAuthSession(url, returnUrl) {
    const result = await trackSystemUi(WebBrowser.openAuthSessionAsync(url, returnUrl));
    return result.type === 'success' ? result.url : null;
  },
};
