import type { ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';

import { DURATIONS } from '@/constants/motion';
import { useEntranceProgress } from '@/hooks/shared/useEntranceProgress';

const TIMING = { duration: DURATIONS.stamp, easing: Easing.out(Easing.back(1.6)) };

interface ScaleInProps {
  /** Below 1 it grows to its size, and above 1 it shrinks to it, as a stamp does. */
  fromScale?: number;
  delayMs?: number;
  children: ReactNode;
}

export default function ScaleIn({ fromScale = 0.4, delayMs = 0, children }: ScaleInProps) {
  const { progress, isMotionReduced } = useEntranceProgress(() =>
    withDelay(delayMs, withTiming(1, TIMING)),
  );
  const startScale = isMotionReduced ? 1 : fromScale;
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: startScale + (1 - startScale) * progress.get() }],
  }));
  return <Animated.View style={entranceStyle}>{children}</Animated.View>;
}
