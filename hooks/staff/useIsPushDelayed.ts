import { useEffect, useState } from 'react';

import { useIsPushConnected } from '@/hooks/app/useConnection';

const GRACE_PERIOD_MS = 2_500;

/** Ignores the moment that connecting takes, when a notice would move buttons under a finger. */
export function useIsPushDelayed(): boolean {
  const isPushConnected = useIsPushConnected();
  const [isDelayed, setIsDelayed] = useState(false);
  useEffect(() => {
    if (isPushConnected) return;
    const timer = setTimeout(() => setIsDelayed(true), GRACE_PERIOD_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [isPushConnected]);
  return isDelayed;
}
