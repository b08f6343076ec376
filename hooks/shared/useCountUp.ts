import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS } from '@/constants/motion';

const FRAME_COUNT = 20;

/** Counts from the previous value (at first, `initialValue`) to `target`. */
export function useCountUp(target: number, initialValue = target): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(initialValue);
  const previousTarget = useRef(initialValue);

  useEffect(() => {
    const start = previousTarget.current;
    if (start === target) return;
    let frame = 0;
    const timer = setInterval(() => {
      frame += 1;
      const easedProgress = 1 - (1 - frame / FRAME_COUNT) ** 3;
      previousTarget.current = Math.round(start + (target - start) * easedProgress);
      setValue(previousTarget.current);
      if (frame === FRAME_COUNT) clearInterval(timer);
    }, DURATIONS.countUp / FRAME_COUNT);
    return () => clearInterval(timer);
  }, [target]);

  return isMotionReduced ? target : value;
}
