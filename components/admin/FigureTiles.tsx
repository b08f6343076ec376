import { View } from 'react-native';

import { AppText, NumeralText, SurfaceCard } from '@/components/shared';
import { formatNumber } from '@/lib/format';

interface FigureTilesProps {
  figures: { label: string; value: number; unit: string }[];
}

/** A tile grows with its figure, and wraps to the next line when the row is full. */
export default function FigureTiles({ figures }: FigureTilesProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ label, value, unit }) => (
        <SurfaceCard key={label} isPadded={false} className="min-w-[30%] grow px-3.5 py-3">
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <NumeralText value={formatNumber(value)} unit={unit} variant="numeralSm" />
        </SurfaceCard>
      ))}
    </View>
  );
}
