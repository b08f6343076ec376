import { useEffect, useState } from 'react';

const COOLDOWN_MS = 400;

/**
 * A finished step puts the next step's button, or the next order's, under the same finger. The
 * board ignores touches during the cooldown, so that a double tap is one step.
 */
export function usePressCooldown() {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);
  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
