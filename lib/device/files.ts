import { getDocumentAsync } from 'expo-document-picker';

import { trackSystemUi } from './appState';
import type { DeviceServices } from './types';

export const filesService: DeviceServices['files'] = {
  async pickFile(mimeType) {
    const asset = (await trackSystemUi(getDocumentAsync({ type: mimeType }))).assets?.[0];
    if (!asset) return null;
    const { uri, name } = asset;
    return { uri, name, formPart: { uri, name, type: asset.mimeType ?? mimeType } };
  },
};
