import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  FieldGroup,
  InlineNotice,
  OptionPickerSheet,
  StaleDataNotice,
} from '@/components/shared';
import { useMapViewport } from '@/hooks/catalog/useMapViewport';
import { useStores } from '@/hooks/catalog/useStores';
import { useIsShortScreen } from '@/hooks/shared/useIsShortScreen';
import {
  CITY_ZOOM,
  findRegionCenter,
  isOfferedForMode,
  locateStores,
  NEIGHBOURHOOD_ZOOM,
  sortByRegion,
} from '@/lib/catalog/storeLists';
import type { Coordinates } from '@/lib/device/types';

import LocateButton from '../LocateButton';
import StoreMap from '../StoreMap';

/** The delivery areas that are drawn: those nearest to the pin, or to where the map started. */
const MAX_CIRCLE_COUNT = 12;

interface AddressPinPickerProps {
  point: Coordinates | null;
  error: string | undefined;
  onChange: (point: Coordinates) => void;
}

export default function AddressPinPicker({ point, error, onChange }: AddressPinPickerProps) {
  const { t } = useTranslation();
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const [region, setRegion] = useState<string | null>(null);
  const { viewport, setViewport } = useMapViewport(
    point && { center: point, zoom: NEIGHBOURHOOD_ZOOM },
  );
  const isShortScreen = useIsShortScreen();
  const storesQuery = useStores();
  const deliveringStores = (storesQuery.data ?? []).filter((store) => store.deliveryRadiusM > 0);
  const nearestStores = locateStores(deliveringStores, point ?? viewport.center);
  const storeCount = nearestStores.filter((store) => isOfferedForMode(store, 'delivery')).length;
  const regions = [...new Set(sortByRegion(deliveringStores).map((store) => store.region))];
  const circles = nearestStores
    .slice(0, MAX_CIRCLE_COUNT)
    .map(({ id, lat, lng, deliveryRadiusM }) => ({ id, lat, lng, radiusM: deliveryRadiusM }));

  function showRegion(newRegion: string) {
    const center = findRegionCenter(deliveringStores, newRegion);
    if (center) setViewport({ center, zoom: CITY_ZOOM });
    setRegion(newRegion);
  }

  function placePinAtPosition(position: Coordinates) {
    onChange(position);
    setViewport({ center: position, zoom: NEIGHBOURHOOD_ZOOM });
  }

  return (
    <>
      <FieldGroup
        label={t('catalog.address.pin')}
        hint={t('catalog.address.pinHint')}
        error={error}
      >
        <View>
          <StoreMap
            viewport={viewport}
            stores={deliveringStores}
            circles={circles}
            chosenPoint={point}
            onMapPress={onChange}
            className={`rounded-card ${isShortScreen ? 'h-56' : 'h-96'}`}
          />
          <Button
            label={region ?? t('catalog.address.chooseRegion')}
            variant="outline"
            size="pill"
            trailingIcon="chevron-down"
            className="absolute left-3 top-3"
            onPress={() => setIsRegionSheetOpen(true)}
          />
          <View className="absolute bottom-3 right-3">
            <LocateButton onLocate={placePinAtPosition} />
          </View>
        </View>
      </FieldGroup>
      <StaleDataNotice error={storesQuery.error} onRetry={storesQuery.refetch} />
      {point && storesQuery.data && (
        <InlineNotice
          tone={storeCount > 0 ? 'success' : 'danger'}
          icon="truck"
          message={
            storeCount > 0
              ? t('catalog.address.storeCount', { count: storeCount })
              : t('catalog.setup.noStore.delivery')
          }
        />
      )}
      <OptionPickerSheet
        isOpen={isRegionSheetOpen}
        onClose={() => setIsRegionSheetOpen(false)}
        title={t('catalog.address.chooseRegion')}
        options={regions.map((name) => ({ value: name, label: name }))}
        value={region}
        onChange={showRegion}
      />
    </>
  );
}
