import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Artwork,
  BottomSheet,
  Button,
  CenteredMessage,
  Confetti,
  GradientView,
  LevelBadge,
  ScaleIn,
  StampGrid,
} from '@/components/shared';
import { STAMPS_PER_COUPON } from '@/constants/rewards';
import { playHaptic } from '@/lib/haptics';
import type { RewardMoment } from '@/lib/rewards/rewardMoments';

type Milestone = Exclude<RewardMoment, { kind: 'stamp' }>;

interface RewardSheetProps {
  moment: Milestone | undefined;
  onClose: () => void;
}

function MilestoneArtwork({ moment }: { moment: Milestone }) {
  const isLevel = moment.kind === 'level';
  useEffect(() => playHaptic('success'), [moment]);
  return (
    <GradientView gradient={isLevel ? 'feature' : 'reward'} className="rounded-panel p-4">
      <View className="items-center">
        <Confetti />
        <ScaleIn key={moment.kind} delayMs={150}>
          {isLevel ? (
            <LevelBadge level={moment.level} size={132} />
          ) : (
            <Artwork name="latte" width={156} />
          )}
        </ScaleIn>
        {isLevel && (
          <AppText variant="numeralMd" color="featureLabel">
            {moment.level}
          </AppText>
        )}
      </View>
    </GradientView>
  );
}

function MilestoneActions({ kind, onClose }: { kind: Milestone['kind']; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openReward() {
    onClose();
    navigation.navigate(kind === 'level' ? 'Membership' : 'Coupons');
  }

  return (
    <View className="flex-row gap-2">
      <Button label={t('common.close')} variant="neutral" onPress={onClose} className="min-w-24" />
      <Button label={t(`coupons.${kind}.action`)} onPress={openReward} className="flex-1" />
    </View>
  );
}

/** The moment of a free drink or of a new level. */
export default function RewardSheet({ moment, onClose }: RewardSheetProps) {
  const { t } = useTranslation();
  const title =
    moment?.kind === 'level'
      ? t('coupons.level.title', { level: moment.level })
      : t('coupons.freeDrink.title', { count: moment?.freeDrinkCount ?? 1 });
  return (
    <BottomSheet
      isOpen={moment !== undefined}
      isDeferred
      isHeaderHidden
      title={title}
      onClose={onClose}
      footer={moment && <MilestoneActions kind={moment.kind} onClose={onClose} />}
    >
      {moment && (
        <View className="gap-5 pb-2">
          <MilestoneArtwork moment={moment} />
          <CenteredMessage title={title} message={t(`coupons.${moment.kind}.message`)} />
        </View>
      )}
      {moment?.kind === 'freeDrink' && (
        <View className="rounded-card bg-surface-muted p-4">
          <StampGrid
            count={STAMPS_PER_COUPON}
            newCount={Math.min(moment.earnedCount, STAMPS_PER_COUPON)}
          />
        </View>
      )}
    </BottomSheet>
  );
}
