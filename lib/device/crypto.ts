import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { DeviceServices } from './types';

export const cryptoService: DeviceServices['crypto'] = {
  createUuid: () => randomUUID(),
  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
