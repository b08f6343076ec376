import { View } from 'react-native';

import { AppText, Icon } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Schema } from '@/lib/api/types';

export default function BenefitList({ benefits }: { benefits: Schema<'LevelBenefit'>[] }) {
  const { getLocalizedText } = useFormatters();
  return benefits.map((benefit) => (
    <View key={benefit.id} className="flex-row gap-2">
      <View className="pt-px">
        <Icon name="gift" size={15} color="onRewardSoft" />
      </View>
      <AppText variant="bodySmall" className="flex-1">
        {getLocalizedText(benefit, 'text')}
      </AppText>
    </View>
  ));
}
