import { View } from 'react-native';

import { useAppRuntime } from '@/hooks/app/useAppRuntime';
import { useColorSchemeName } from '@/hooks/shared/useColorTokens';
import type { Store } from '@/lib/catalog/types';
import type { MapCircle, MapViewMarker, MapViewport } from '@/lib/device/map/types';
import type { Coordinates } from '@/lib/device/types';

import MapAttribution from './MapAttribution';
import { PinMarker, PositionMarker } from './MapMarkers';

const NO_STORES: Store[] = [];
const NO_CIRCLES: MapCircle[] = [];

interface StoreMapProps {
  /** Keep it in state: the camera moves whenever this is a new object. */
  viewport: MapViewport;
  stores?: Store[];
  selectedStore?: Store | null;
  circles?: MapCircle[];
  /** A point that the user has chosen, such as a delivery address. */
  chosenPoint?: Coordinates | null;
  devicePosition?: Coordinates | null;
  /** The height of what covers the bottom of the map, which the attribution must clear. */
  bottomInset?: number;
  onStorePress?: (storeId: string) => void;
  onMapPress?: (point: Coordinates) => void;
  /** Must give the map its size. */
  className?: string;
}

function createMarker(
  id: string,
  point: Coordinates | null | undefined,
  content: Pick<MapViewMarker, 'anchor' | 'element'>,
): MapViewMarker[] {
  return point ? [{ id, lat: point.lat, lng: point.lng, ...content }] : [];
}

export default function StoreMap({
  viewport,
  stores = NO_STORES,
  selectedStore,
  circles = NO_CIRCLES,
  chosenPoint,
  devicePosition,
  bottomInset = 0,
  onStorePress,
  onMapPress,
  className = 'flex-1',
}: StoreMapProps) {
  const { services, config } = useAppRuntime();
  const colorScheme = useColorSchemeName();
  const pins = stores
    .filter((store) => store.id !== selectedStore?.id)
    .map(({ id, name, lat, lng, cardExcluded }) => ({
      id,
      label: name,
      lat,
      lng,
      isMuted: cardExcluded,
    }));
  const markers = [
    ...createMarker('position', devicePosition, { anchor: 'center', element: <PositionMarker /> }),
    ...createMarker(`store-${selectedStore?.id}`, selectedStore, {
      anchor: 'bottom',
      element: <PinMarker isStore label={selectedStore?.name} />,
    }),
    ...createMarker('point', chosenPoint, {
      anchor: 'bottom',
      element: <PinMarker isStore={false} />,
    }),
  ];

  return (
    <View className={`overflow-hidden ${className}`}>
      <services.map.View
        viewport={viewport}
        pins={pins}
        circles={circles}
        markers={markers}
        colorScheme={colorScheme}
        mapboxToken={config.mapboxToken}
        onPinPress={onStorePress}
        onMapPress={onMapPress}
      />
      {config.mapboxToken !== '' && (
        <View className="absolute left-3 max-w-[75%]" style={{ bottom: bottomInset + 8 }}>
          <MapAttribution />
        </View>
      )}
    </View>
  );
}
