import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS } from '@/constants/motion';
import { playHaptic } from '@/lib/haptics';

const SHAKE_OFFSETS = [-6, 6, -6, 0];

/** An animated style that shakes, with the error haptic, when `hasError` becomes true. */
export function useShakeStyle(hasError: boolean) {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (!hasError) return;
    const duration = DURATIONS.shake / SHAKE_OFFSETS.length;
    offset.set(withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, { duration }))));
    playHaptic('error');
  }, [hasError, offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
}
