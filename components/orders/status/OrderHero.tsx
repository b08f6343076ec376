import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, FeaturePanel } from '@/components/shared';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/shared/useAnnouncement';
import type { OrderDetail } from '@/lib/api/orders';
import { getDisplayStatus, isOrderOpen } from '@/lib/orders/progress';

const MAX_LARGE_PICKUP_NO = 999;

/** A closed order's number may belong to someone else by now, so it must not look collectable. */
function getNumberVariant(order: OrderDetail) {
  if (!isOrderOpen(order)) return 'numeralSm';
  return order.pickupNo > MAX_LARGE_PICKUP_NO ? 'numeralLg' : 'numeralXl';
}

export default function OrderHero({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const headline = t(`orders.progress.headline.${getDisplayStatus(order)}`);
  useAnnouncement(headline);
  const numberLabel =
    order.mode === 'pickup' && isOrderOpen(order) ? 'pickupNumber' : 'orderNumber';
  return (
    <FeaturePanel imageUrl={order.items[0]?.thumbnailUrl} className="min-h-[220px]">
      <View className="w-[60%] gap-1">
        <AppText
          variant="heading2"
          color="white"
          role="heading"
          maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
        >
          {headline}
        </AppText>
        <AppText
          variant="bodySmall"
          color="white"
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
          className="max-w-[90%]"
        >
          {order.storeName} · {t(`orders.mode.${order.mode}`)}
        </AppText>
      </View>
      <View accessible className="-mb-2">
        <AppText
          variant="bodySmallStrong"
          color="featureLabel"
          maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}
        >
          {t(`orders.progress.${numberLabel}`)}
        </AppText>
        <AppText variant={getNumberVariant(order)} color="white" allowFontScaling={false}>
          {order.pickupNo}
        </AppText>
      </View>
    </FeaturePanel>
  );
}
