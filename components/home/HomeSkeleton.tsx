import { View } from 'react-native';

import { Skeleton } from '@/components/shared';

const SHORTCUT_COUNT = 4;

export default function HomeSkeleton() {
  return (
    <>
      <Skeleton className="h-[304px] rounded-card" />
      <View className="flex-row gap-2">
        {Array.from({ length: SHORTCUT_COUNT }, (_, index) => (
          <Skeleton key={index} className="h-20 flex-1 rounded-card" />
        ))}
      </View>
      <Skeleton className="h-44 rounded-card" />
    </>
  );
}
