import { useEffect, useState } from 'react';

/** Epoch milliseconds, renewed every `intervalMs`. Call it in the smallest component possible. */
export function useCurrentTime(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
