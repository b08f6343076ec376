import { useEffect, useRef } from 'react';

import type { OrderStatus } from '@/lib/api/orders';
import { playHaptic } from '@/lib/haptics';

/** Plays the success haptic when `status` changes to `ready`, whether a push or a poll found it. */
export function useReadyHaptic(status: OrderStatus | undefined): void {
  const previousStatus = useRef(status);

  useEffect(() => {
    const hasChanged = previousStatus.current !== undefined && previousStatus.current !== status;
    if (hasChanged && status === 'ready') playHaptic('success');
    previousStatus.current = status;
  }, [status]);
}
