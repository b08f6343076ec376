import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Artwork } from '@/components/shared';
import { useIsCompactLayout } from '@/hooks/shared/useIsCompactLayout';
import type { LocatedStore } from '@/lib/catalog/types';
import { formatDistance } from '@/lib/format';

import StoreTags from './StoreTags';

export interface StoreSummaryProps {
  store: LocatedStore;
  now: number;
  isRecent?: boolean;
  /** Without it, a long name or address is cut after two lines. */
  hasFullText?: boolean;
  /** At the top right: a chevron or a check. */
  trailing?: ReactNode;
}

function StoreTitle({ store, hasFullText }: StoreSummaryProps) {
  const lineLimit = hasFullText ? undefined : 2;
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="heading3" numberOfLines={lineLimit} className="shrink">
          {store.name}
        </AppText>
        {store.distanceM !== null && (
          <AppText variant="bodySmallStrong" color="primary">
            {formatDistance(store.distanceM)}
          </AppText>
        )}
      </View>
      <AppText variant="bodySmall" color="textMuted" numberOfLines={lineLimit}>
        {store.address}
      </AppText>
    </View>
  );
}

export default function StoreSummary(props: StoreSummaryProps) {
  const { store, now, isRecent, trailing } = props;
  // Stacked, the tags take the whole width under the picture.
  const isStacked = useIsCompactLayout();
  const tileSize = isStacked ? 52 : 70;
  const tags = <StoreTags store={store} now={now} isRecent={isRecent} />;

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View
          className={`items-center justify-center rounded-button ${store.hasDriveThru ? 'bg-tint-blue' : 'bg-tint-beige'}`}
          style={{ width: tileSize, height: tileSize }}
        >
          <Artwork name={store.hasDriveThru ? 'drive' : 'store'} width={tileSize - 4} />
        </View>
        <View className="flex-1 gap-1.5">
          <View className="flex-row gap-2">
            <StoreTitle {...props} />
            {trailing}
          </View>
          {!isStacked && tags}
        </View>
      </View>
      {isStacked && tags}
    </View>
  );
}
