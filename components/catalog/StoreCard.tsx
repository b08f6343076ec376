import { View } from 'react-native';

import { CheckIndicator, Icon, Skeleton, SurfaceCard } from '@/components/shared';

import StoreSummary, { type StoreSummaryProps } from './StoreSummary';

interface StoreCardProps extends Omit<StoreSummaryProps, 'trailing'> {
  /** Makes the card one of several to choose from. Without it, the card opens the store. */
  isSelected?: boolean;
  onPress: () => void;
}

export function StoreCardSkeletons({ count }: { count: number }) {
  return (
    <View className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <SurfaceCard key={index} isPadded={false} className="flex-row items-center gap-3 p-3">
          <Skeleton className="h-[70px] w-[70px] rounded-button" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2 rounded-full" />
            <Skeleton className="h-3 w-3/4 rounded-full" />
            <Skeleton className="h-5 w-2/5 rounded-tag" />
          </View>
        </SurfaceCard>
      ))}
    </View>
  );
}

export default function StoreCard({ isSelected, onPress, ...summaryProps }: StoreCardProps) {
  const isChoice = isSelected !== undefined;
  const indicator = isChoice ? (
    <CheckIndicator isChecked={isSelected} />
  ) : (
    <Icon name="chevron-right" size={18} color="textMuted" />
  );
  return (
    <SurfaceCard
      role={isChoice ? 'radio' : 'button'}
      isSelected={isSelected}
      isPadded={false}
      className="p-3"
      onPress={onPress}
    >
      <StoreSummary {...summaryProps} trailing={indicator} />
    </SurfaceCard>
  );
}
