import { View } from 'react-native';

import { AppText, NumeralText } from '@/components/shared';
import { STAMPS_PER_COUPON } from '@/constants/rewards';

export default function StampCount({ count }: { count: number }) {
  return (
    <View className="flex-row items-baseline gap-0.5">
      <NumeralText value={count} variant="numeralSm" color="primary" />
      <AppText variant="bodySmallStrong" color="textMuted">
        / {STAMPS_PER_COUPON}
      </AppText>
    </View>
  );
}
