import { View } from 'react-native';

import { AppText, MenuImage } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { BoardOrder } from '@/lib/api/staff';

/** What to make: the quantity is emphasized and the price is left out. */
export default function BoardOrderLines({ lines }: { lines: BoardOrder['items'] }) {
  const { getLocalizedText } = useFormatters();
  return (
    <View className="gap-2">
      {lines.map((line, index) => (
        <View key={index} className="flex-row items-center gap-2.5">
          <MenuImage imageUrl={line.thumbnailUrl} tint={line.tint} size={38} />
          <View className="flex-1">
            <AppText variant="bodyStrong">{getLocalizedText(line, 'name')}</AppText>
            {line.description ? (
              <AppText variant="bodySmall" color="textMuted">
                {getLocalizedText(line, 'description')}
              </AppText>
            ) : null}
          </View>
          <AppText variant="heading3">× {line.quantity}</AppText>
        </View>
      ))}
    </View>
  );
}
