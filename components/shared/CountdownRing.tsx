import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { createNumeralStyle } from '@/constants/typography';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { useCountdown } from '@/hooks/shared/useCountdown';

import AppText from './AppText';

const SIZE = 44;
const STROKE_WIDTH = 3.5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
/** The arc is redrawn only when it has moved by a pixel of a dense display. */
const PIXELS_PER_POINT = 3;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  /** Epoch milliseconds. */
  deadline: number;
  totalSeconds: number;
}

function getArcOffset(seconds: number, totalSeconds: number): number {
  return CIRCUMFERENCE * (1 - Math.max(0, seconds) / totalSeconds);
}

/** It owns the clock, so a tick re-renders nothing but the ring. */
export default function CountdownRing({ deadline, totalSeconds }: CountdownRingProps) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const seconds = Math.min(totalSeconds, useCountdown(deadline));
  const arcOffset = useSharedValue(getArcOffset(seconds, totalSeconds));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: Math.round(arcOffset.get() * PIXELS_PER_POINT) / PIXELS_PER_POINT,
  }));

  // One animation per second follows the wall clock, also after the app was suspended.
  useEffect(() => {
    const timing = { duration: 1000, easing: Easing.linear };
    arcOffset.set(withTiming(getArcOffset(seconds - 1, totalSeconds), timing));
  }, [arcOffset, seconds, totalSeconds]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('common.secondsLeft', { seconds })}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText allowFontScaling={false} style={createNumeralStyle(SIZE / 3)}>
        {seconds}
      </AppText>
    </View>
  );
}
