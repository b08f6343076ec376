import { useEffect, useEffectEvent } from 'react';
import {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS } from '@/constants/motion';

/**
 * Animates `progress` from 0 to 1 on mount, with the animation that `createAnimation` returns.
 * With reduced motion it runs a short fade instead, and the caller applies it to opacity only.
 */
export function useEntranceProgress(createAnimation: () => number) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const startAnimation = useEffectEvent(() => {
    const fade = { duration: DURATIONS.fade, reduceMotion: ReduceMotion.Never };
    progress.set(isMotionReduced ? withTiming(1, fade) : createAnimation());
  });
  useEffect(() => startAnimation(), []);
  return { progress, isMotionReduced };
}
