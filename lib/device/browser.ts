import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import { trackSystemUi } from './appState';
import type { DeviceServices } from './types';

export const browserService: DeviceServices['browser'] = {
  async openPage(url) {
    await trackSystemUi(WebBrowser.openBrowserAsync(url));
  },
  async openAuthSession(url, returnUrl) {
    const result = await trackSystemUi(WebBrowser.openAuthSessionAsync(url, returnUrl));
    return result.type === 'success' ? result.url : null;
  },
};

export const linksService: DeviceServices['links'] = {
  subscribe(listener) {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
