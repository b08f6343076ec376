import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS } from '@/constants/motion';

interface SkeletonGroupProps {
  className?: string;
  children: ReactNode;
}

/** Pulses its placeholders together. They appear after a delay, so a fast load shows none. */
export default function SkeletonGroup({ className = 'gap-3.5', children }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeIn = withTiming(1, { duration: DURATIONS.fade });
    const pulse = withRepeat(withTiming(0.55, { duration: DURATIONS.shimmer / 2 }), -1, true);
    const animation = isMotionReduced ? fadeIn : withSequence(fadeIn, pulse);
    opacity.set(withDelay(DURATIONS.skeletonDelay, animation, ReduceMotion.Never));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
