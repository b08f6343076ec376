import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Artwork } from '@/components/shared';
import { useIsNarrowScreen } from '@/hooks/shared/useIsNarrowScreen';
import type { LocatedStore } from '@/lib/catalog/types';
import { formatDistance } from '@/lib/format';

import StoreTags from './StoreTags';

export interface StoreSummaryProps {
  store: LocatedStore;
  now: number;
  isRecent?: boolean;
  /** At the top right: a chevron or a check. */
  trailing?: ReactNode;
}

export default function StoreSummary({ store, now, isRecent, trailing }: StoreSummaryProps) {
  const tileSize = useIsNarrowScreen() ? 52 : 70;
  return (
    <View className="flex-row items-center gap-3">
      <View
        className={`items-center justify-center rounded-button ${store.hasDriveThru ? 'bg-tint-blue' : 'bg-tint-beige'}`}
        style={{ width: tileSize, height: tileSize }}
      >
        <Artwork name={store.hasDriveThru ? 'drive' : 'store'} width={tileSize - 4} />
      </View>
      <View className="flex-1 gap-1.5">
        <View className="flex-row gap-2">
          <View className="flex-1">
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <AppText variant="heading3" className="shrink">
                {store.name}
              </AppText>
              {store.distanceM !== null && (
                <AppText variant="bodySmallStrong" color="primary">
                  {formatDistance(store.distanceM)}
                </AppText>
              )}
            </View>
            <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
              {store.address}
            </AppText>
          </View>
          {trailing}
        </View>
        <StoreTags store={store} now={now} isRecent={isRecent} />
      </View>
    </View>
  );
}
