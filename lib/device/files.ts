import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { trackSystemUi } from './appState';
import type { DeviceServices, KeyValueStorage } from './types';

function getCacheFile(key: string): File {
  return new File(Paths.cache, key.replace(/\W/g, '_'));
}

export const fileCacheService: KeyValueStorage = {
  async getItem(key) {
    const file = getCacheFile(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    const file = getCacheFile(key);
    file.create({ overwrite: true });
    file.write(value);
  },
  async removeItem(key) {
    const file = getCacheFile(key);
    if (file.exists) file.delete();
  },
};

export const filesService: DeviceServices['files'] = {
  async pickFile(mimeType) {
    const asset = (await trackSystemUi(getDocumentAsync({ type: mimeType }))).assets?.[0];
    if (!asset) return null;
    const { uri, name } = asset;
    return { uri, name, formPart: { uri, name, type: asset.mimeType ?? mimeType } };
  },
};

export const sharingService: DeviceServices['sharing'] = {
  // expo-sharing accepts only local files, so text goes through React Native's Share.
  async shareText(message) {
    const { action } = await trackSystemUi(Share.share({ message }));
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await trackSystemUi(shareAsync(file.uri, { mimeType }));
  },
};
