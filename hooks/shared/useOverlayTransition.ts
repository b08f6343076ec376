import { useEffect } from 'react';
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS, SHEET_SPRING } from '@/constants/motion';

/** A sheet springs in while its scrim fades. A dialog, or any panel with reduced motion, fades. */
export function useOverlayTransition(isLeaving: boolean, isSheet: boolean) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const hiddenPercentage = useSharedValue(100);

  useEffect(() => {
    const duration = isMotionReduced ? DURATIONS.fade : DURATIONS.overlay;
    opacity.set(withTiming(isLeaving ? 0 : 1, { duration, reduceMotion: ReduceMotion.Never }));
    hiddenPercentage.set(isLeaving ? withTiming(100, { duration }) : withSpring(0, SHEET_SPRING));
  }, [hiddenPercentage, isLeaving, isMotionReduced, opacity]);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${hiddenPercentage.get()}%` }],
  }));
  return {
    scrimStyle: fadeStyle,
    panelStyle: isSheet && !isMotionReduced ? slideStyle : fadeStyle,
  };
}
