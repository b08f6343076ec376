import { View } from 'react-native';

import { Skeleton, SkeletonRows } from '@/components/shared';

export default function CardSkeleton() {
  return (
    <View className="gap-3.5">
      <Skeleton className="aspect-[1.586] rounded-card" />
      <SkeletonRows count={2} />
    </View>
  );
}
