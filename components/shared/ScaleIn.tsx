import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS } from '@/constants/motion';

interface ScaleInProps {
  /** Below 1 it grows into place, and above 1 it lands like a stamp. */
  fromScale?: number;
  delayMs?: number;
  children: ReactNode;
}

export default function ScaleIn({ fromScale = 0.4, delayMs = 0, children }: ScaleInProps) {
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: fromScale + (1 - fromScale) * progress.get() }],
  }));
  useEffect(() => {
    const timing = { duration: DURATIONS.stamp, easing: Easing.out(Easing.back(1.6)) };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
  }, [delayMs, progress]);
  return <Animated.View style={entranceStyle}>{children}</Animated.View>;
}
