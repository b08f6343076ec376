import { useEffect, useEffectEvent } from 'react';

import type { ChangeMessage, ChangeTopic } from '@/lib/device/pushGateway';

import { useDeviceServices } from './useDeviceServices';

/** Calls `listener` for each live message of `topic`. Queries refetch through `meta.topics`. */
export function useChangeListener(
  topic: ChangeTopic,
  listener: (message: ChangeMessage) => void,
): void {
  const { push } = useDeviceServices();
  const handleMessage = useEffectEvent((message: ChangeMessage) => {
    if (message.topic === topic) listener(message);
  });
  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
}
