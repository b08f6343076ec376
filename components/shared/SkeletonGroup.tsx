import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { DURATIONS } from '@/constants/motion';

interface SkeletonGroupProps {
  className?: string;
  children: ReactNode;
}

/** Its `Skeleton` blocks appear after a delay, so that a fast load shows none. */
export default function SkeletonGroup({ className = 'gap-3.5', children }: SkeletonGroupProps) {
  const { t } = useTranslation();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.fadeIn}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

const styles = css.create({
  fadeIn: {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDelay: DURATIONS.skeletonDelay,
    animationDuration: DURATIONS.fade,
    animationFillMode: 'backwards',
  },
});
