import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, StampGrid } from '@/components/shared';
import { STAMPS_PER_COUPON } from '@/constants/rewards';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';

import StampCount from './StampCount';

/** The member's stamps. With `earnedCount`, it announces that many and lands them on the grid. */
export default function StampProgress({ earnedCount = 0 }: { earnedCount?: number }) {
  const { t } = useTranslation();
  const { stampCount } = useCurrentUser();
  const progress = t('coupons.stamps.remaining', { remaining: STAMPS_PER_COUPON - stampCount });
  const hasEarned = earnedCount > 0;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="heading3">
            {hasEarned ? t('coupons.stamps.earned', { count: earnedCount }) : progress}
          </AppText>
          <AppText variant="bodySmall" color="textMuted">
            {hasEarned ? progress : t('coupons.stamps.rule', { total: STAMPS_PER_COUPON })}
          </AppText>
        </View>
        <StampCount count={stampCount} />
      </View>
      <StampGrid count={stampCount} newCount={Math.min(earnedCount, stampCount)} />
    </View>
  );
}
