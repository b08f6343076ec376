import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { InlineNotice, StaleDataNotice } from '@/components/shared';
import { useMapViewport } from '@/hooks/catalog/useMapViewport';
import type { StoreFinder } from '@/hooks/catalog/useStoreFinder';
import { useBottomOffset } from '@/hooks/shared/useBottomPadding';
import { NEIGHBOURHOOD_ZOOM } from '@/lib/catalog/storeLists';
import type { OrderMode } from '@/lib/catalog/types';
import type { Coordinates } from '@/lib/device/types';

import LocateButton from '../LocateButton';
import StoreMap from '../StoreMap';
import StorePreviewCard from './StorePreviewCard';
import { VIEW_SWITCH_CLEARANCE } from './ViewSwitch';

interface StoreMapViewProps {
  finder: StoreFinder;
  preferredMode: OrderMode;
  onClearCriteria: () => void;
}

/** The store that the member pressed, or else the best match, which the map then follows. */
function useMapSelection({ query, location, isNarrowed }: StoreFinder) {
  const [pressedStoreId, setPressedStoreId] = useState<string | null>(null);
  const bestMatch = location.position || isNarrowed ? query.data?.[0] : undefined;
  const { viewport, setViewport } = useMapViewport(null);
  const centerOn = (center: Coordinates) => setViewport({ center, zoom: NEIGHBOURHOOD_ZOOM });

  const [followedStoreId, setFollowedStoreId] = useState<string>();
  if (bestMatch && bestMatch.id !== followedStoreId) {
    setFollowedStoreId(bestMatch.id);
    setPressedStoreId(null);
    centerOn(bestMatch);
  }
  const selectedStore = query.data?.find(({ id }) => id === pressedStoreId) ?? bestMatch;
  return { viewport, centerOn, selectedStore, selectStore: setPressedStoreId };
}

/** Fills the screen, under the search box and the filters. */
export default function StoreMapView({
  finder,
  preferredMode,
  onClearCriteria,
}: StoreMapViewProps) {
  const { t } = useTranslation();
  const { query, location, recentStoreIds, now } = finder;
  const { viewport, centerOn, selectedStore, selectStore } = useMapSelection(finder);
  const [panelHeight, setPanelHeight] = useState(0);
  const panelBottom = useBottomOffset() + VIEW_SWITCH_CLEARANCE;

  return (
    <View className="absolute inset-0">
      <StoreMap
        viewport={viewport}
        stores={query.data}
        selectedStore={selectedStore}
        devicePosition={location.position}
        bottomInset={panelBottom + panelHeight}
        onStorePress={selectStore}
        onMapPress={Keyboard.dismiss}
      />
      <View className="absolute right-4" style={{ bottom: panelBottom + panelHeight + 12 }}>
        <LocateButton onLocate={centerOn} />
      </View>
      <View
        className="absolute inset-x-4 gap-2"
        style={{ bottom: panelBottom }}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        <StaleDataNotice error={query.error} onRetry={query.refetch} />
        {query.data?.length === 0 && (
          <InlineNotice
            message={t('catalog.finder.noMatch')}
            action={
              finder.isNarrowed
                ? { label: t('catalog.finder.showAll'), onPress: onClearCriteria }
                : undefined
            }
          />
        )}
        {selectedStore && (
          <StorePreviewCard
            store={selectedStore}
            now={now}
            isRecent={recentStoreIds.includes(selectedStore.id)}
            preferredMode={preferredMode}
          />
        )}
      </View>
    </View>
  );
}
