import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Artwork, InlineNotice } from '@/components/shared';
import { STAMPS_PER_COUPON } from '@/constants/rewards';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import type { OrderQuote } from '@/lib/api/orders';

interface EarnPreviewProps {
  quote: OrderQuote;
  onTopup: () => void;
}

function StampPreview({ count }: { count: number }) {
  const { t } = useTranslation();
  const from = useCurrentUser().stampCount;
  const to = from + count;
  const couponCount = Math.floor(to / STAMPS_PER_COUPON);
  return (
    <View accessible className="flex-row items-center gap-3 rounded-card bg-reward-soft px-4 py-3">
      <Artwork name={couponCount ? 'stampReward' : 'stampFilled'} width={44} height={44} />
      <View className="flex-1">
        <AppText variant="bodyStrong" color="onRewardSoft">
          {t('orders.earn.preview', { count })}
        </AppText>
        <AppText variant="bodySmall" color="onRewardSoft">
          {couponCount
            ? t('orders.earn.freeDrink', { count: couponCount })
            : t('orders.earn.stampProgress', { from, to, remaining: STAMPS_PER_COUPON - to })}
        </AppText>
      </View>
    </View>
  );
}

/** What the order will earn, or why it earns nothing and how to change that. */
export default function EarnPreview({ quote, onTopup }: EarnPreviewProps) {
  const { t } = useTranslation();
  const { noEarnReason, rewardUnitCount } = quote;
  if (!noEarnReason) return <StampPreview count={rewardUnitCount} />;

  const reason = t(`orders.earn.reason.${noEarnReason}`);
  if (noEarnReason !== 'split_payment') return <InlineNotice message={reason} />;
  return (
    <InlineNotice
      tone="reward"
      icon="alert-circle"
      message={`${reason} ${t('orders.earn.cardOnlyHint', { unitCount: rewardUnitCount })}`}
      action={
        quote.topupAmount ? { label: t('orders.shortfall.topup'), onPress: onTopup } : undefined
      }
    />
  );
}
