import { View } from 'react-native';

import { Skeleton, SurfaceCard } from '@/components/shared';

const SHORTCUT_COUNT = 4;
const STAMP_COLUMN_COUNT = 6;

function StampRow() {
  return (
    <View className="flex-row justify-between">
      {Array.from({ length: STAMP_COLUMN_COUNT }, (_, index) => (
        <Skeleton key={index} className="size-9 rounded-full" />
      ))}
    </View>
  );
}

export default function HomeSkeleton() {
  return (
    <>
      <SurfaceCard isPadded={false}>
        <Skeleton className="aspect-[1.586] rounded-t-card" />
        <Skeleton className="m-5 h-11 rounded-control" />
      </SurfaceCard>
      <View className="flex-row gap-2">
        {Array.from({ length: SHORTCUT_COUNT }, (_, index) => (
          <SurfaceCard
            key={index}
            isPadded={false}
            className="h-20 flex-1 items-center justify-center gap-2.5"
          >
            <Skeleton className="size-9 rounded-full" />
            <Skeleton className="h-2.5 w-8 rounded-full" />
          </SurfaceCard>
        ))}
      </View>
      <SurfaceCard className="gap-3.5">
        <Skeleton className="my-2 h-6 w-2/5 rounded-full" />
        <StampRow />
        <StampRow />
      </SurfaceCard>
    </>
  );
}
