import * as Linking from 'expo-linking';

import type { DeviceServices } from './types';

export const linksService: DeviceServices['links'] = {
  subscribe(listener) {
    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
