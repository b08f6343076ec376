import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createNumeralStyle } from '@/constants/typography';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { useCountdown } from '@/hooks/shared/useCountdown';
import { useCurrentTime } from '@/hooks/shared/useCurrentTime';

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
/** In this time a 60-second arc moves one pixel of a 3x display, so more frames show nothing. */
const ARC_INTERVAL_MS = 160;

interface CountdownRingProps {
  /** Epoch milliseconds. */
  deadline: number;
  totalSeconds: number;
}

function RemainingArc({ deadline, totalSeconds }: CountdownRingProps) {
  const colors = useColorTokens();
  const remainingSeconds = (deadline - useCurrentTime(ARC_INTERVAL_MS)) / 1000;
  const remainingFraction = Math.min(1, Math.max(0, remainingSeconds / totalSeconds));
  return (
    <Circle
      {...CIRCLE_PROPS}
      stroke={colors.primary}
      strokeLinecap="round"
      strokeDasharray={CIRCUMFERENCE}
      strokeDashoffset={CIRCUMFERENCE * (1 - remainingFraction)}
    />
  );
}

/** It owns the clock, so a tick re-renders nothing but the ring. */
export default function CountdownRing({ deadline, totalSeconds }: CountdownRingProps) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const seconds = Math.min(totalSeconds, useCountdown(deadline));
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
          <RemainingArc deadline={deadline} totalSeconds={totalSeconds} />
        </Svg>
      </View>
      <AppText allowFontScaling={false} style={createNumeralStyle(SIZE / 3)}>
        {seconds}
      </AppText>
    </View>
  );
}
