import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createNumeralStyle } from '@/constants/typography';
import { useColorTokens } from '@/hooks/shared/useColorTokens';
import { useCountdown } from '@/hooks/shared/useCountdown';

import AppText from './AppText';

const STROKE_WIDTH = 3.5;

interface CountdownRingProps {
  /** Epoch milliseconds. */
  deadline: number;
  totalSeconds: number;
  size?: number;
}

/** It owns the clock, so a tick re-renders nothing but the ring. */
export default function CountdownRing({ deadline, totalSeconds, size = 44 }: CountdownRingProps) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const seconds = Math.min(totalSeconds, useCountdown(deadline));
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View
      accessible
      role="timer"
      aria-label={t('common.secondsLeft', { seconds })}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          <Circle
            {...circleProps}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={circumference}
            strokeDashoffset={circumference * (1 - seconds / totalSeconds)}
          />
        </Svg>
      </View>
      <AppText allowFontScaling={false} style={createNumeralStyle(size / 3)}>
        {seconds}
      </AppText>
    </View>
  );
}
