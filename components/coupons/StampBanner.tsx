import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScaleIn } from '@/components/shared';
import { DURATIONS } from '@/constants/motion';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';
import { playHaptic } from '@/lib/haptics';
import type { RewardMoment } from '@/lib/rewards/rewardMoments';

import StampProgress from './StampProgress';

interface StampBannerProps {
  moment: Extract<RewardMoment, { kind: 'stamp' }>;
  onTimeout: () => void;
}

/** Stamps come with every drink, so their moment takes no touch and leaves by itself. */
export default function StampBanner({ moment, onTimeout }: StampBannerProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const shadowStyle = useShadowStyle('floating');
  const handleTimeout = useEffectEvent(onTimeout);
  const announcement = t('coupons.stamps.earned', { count: moment.earnedCount });

  useEffect(() => {
    playHaptic('medium');
    AccessibilityInfo.announceForAccessibility(announcement);
    const timer = setTimeout(() => handleTimeout(), DURATIONS.toast);
    return () => clearTimeout(timer);
  }, [announcement, moment]);

  return (
    <View className="absolute left-4 right-4" style={{ top: top + 12, pointerEvents: 'none' }}>
      <ScaleIn fromScale={0.92}>
        <View role="status" className="rounded-panel bg-surface p-4" style={shadowStyle}>
          <StampProgress earnedCount={moment.earnedCount} />
        </View>
      </ScaleIn>
    </View>
  );
}
