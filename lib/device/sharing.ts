import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { trackActivityLaunch, trackSystemUi } from './appState';
import type { DeviceServices } from './types';

export const sharingService: DeviceServices['sharing'] = {
  // expo-sharing accepts only local files, so text goes through React Native's Share.
  async shareText(message) {
    const { action } = await trackActivityLaunch(Share.share({ message }));
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await trackSystemUi(shareAsync(file.uri, { mimeType }));
  },
};
