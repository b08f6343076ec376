import { View } from 'react-native';

import { AppText, MenuImage } from '@/components/shared';
import { useLineText } from '@/hooks/orders/useLineText';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { SaleLine } from '@/lib/api/orders';

export default function OrderLineRow({ line }: { line: SaleLine }) {
  const { formatWon, getLocalizedText } = useFormatters();
  const { getLineTitle } = useLineText();
  const description = getLocalizedText(line, 'description');
  return (
    <View className="flex-row items-center gap-3">
      <MenuImage imageUrl={line.thumbnailUrl} tint={line.tint} />
      <View className="flex-1">
        <AppText variant="bodyStrong">{getLineTitle(line)}</AppText>
        {description ? (
          <AppText variant="bodySmall" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      <AppText variant="bodyStrong">{formatWon(line.amount)}</AppText>
    </View>
  );
}
