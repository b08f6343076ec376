import { File, Paths } from 'expo-file-system';

import type { KeyValueStorage } from './types';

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
