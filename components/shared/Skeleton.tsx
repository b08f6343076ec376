import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { DURATIONS } from '@/constants/motion';
import { useColorTokens } from '@/hooks/shared/useColorTokens';

/** One shimmering block inside a `SkeletonGroup`. `className` gives its size and radius. */
export default function Skeleton({ className }: { className: string }) {
  const { border, surfaceMuted } = useColorTokens();
  const isMotionReduced = useReducedMotion();
  return (
    <View className={`overflow-hidden bg-border ${className}`}>
      {!isMotionReduced && (
        <Animated.View style={[StyleSheet.absoluteFill, styles.shimmer]}>
          <LinearGradient
            colors={[border, surfaceMuted, border]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      )}
    </View>
  );
}

// A CSS animation runs no JavaScript per frame.
const styles = css.create({
  shimmer: {
    animationName: {
      from: { transform: [{ translateX: '-100%' }] },
      to: { transform: [{ translateX: '100%' }] },
    },
    animationDuration: DURATIONS.shimmer,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
});
