import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import StampCount from '@/components/coupons/StampCount';
import { AppText, LevelBadge, StampGrid, SurfaceCard } from '@/components/shared';
import { STAMPS_PER_COUPON } from '@/constants/rewards';
import { getNextLevel } from '@/lib/account/levels';
import type { HomeOverview } from '@/lib/api/home';

export default function RewardSummaryCard({ user }: Pick<HomeOverview, 'user'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextLevel = getNextLevel(user);
  return (
    <SurfaceCard onPress={() => navigation.navigate('Membership')} className="gap-3">
      <View className="-mt-1 flex-row items-center gap-2">
        <LevelBadge level={user.level} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <View className="flex-row items-baseline gap-1.5">
              <AppText variant="numeralXs">{user.level}</AppText>
              <AppText variant="bodySmallStrong" color="onRewardSoft">
                {t('home.rewards.tam', { tam: user.tamTotal })}
              </AppText>
            </View>
            <StampCount count={user.stampCount} />
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <AppText variant="caption" color="textMuted">
              {nextLevel ? t('home.rewards.tamToLevel', nextLevel) : t('home.rewards.topLevel')}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('home.rewards.stampsToCoupon', { remaining: STAMPS_PER_COUPON - user.stampCount })}
            </AppText>
          </View>
        </View>
      </View>
      <StampGrid count={user.stampCount} />
    </SurfaceCard>
  );
}
