import { View } from 'react-native';

import RowGroup from './RowGroup';
import Skeleton from './Skeleton';

/** The geometry of a `RowGroup` of two-line rows. */
export default function SkeletonRows({ count = 5 }: { count?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <Skeleton className="h-10 w-10 rounded-control" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
