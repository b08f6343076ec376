import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyStateView, SectionHeader, SkeletonGroup, TextButton } from '@/components/shared';
import type { OrderSetup } from '@/hooks/catalog/useOrderSetup';

import LocationNotice from '../LocationNotice';
import StoreCard, { StoreCardSkeletons } from '../StoreCard';

interface StoreChoiceProps {
  setup: OrderSetup;
  /** The map leads on to the menu, so a screen that must go back leaves it out. */
  hasMapLink: boolean;
  onFindStore: () => void;
}

export default function StoreChoice({ setup, hasMapLink, onFindStore }: StoreChoiceProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mode, location, stores, suggestedStores, selectedStore } = setup;
  const isDelivery = mode === 'delivery';
  const title = t(
    mode === 'pickup' && location.position
      ? 'catalog.setup.nearest'
      : `catalog.setup.stores.${mode}`,
  );
  const mapAction = {
    label: t('catalog.setup.showMap'),
    onPress: () => navigation.navigate('Stores', { view: 'map', mode }),
  };

  return (
    <>
      <SectionHeader title={title} action={hasMapLink && !isDelivery ? mapAction : undefined} />
      {location.failure && !isDelivery && (
        <LocationNotice
          failure={location.failure}
          message={t('catalog.location.findByName')}
          onRetry={location.requestPosition}
        />
      )}
      {!selectedStore && location.isLocating && (
        <SkeletonGroup>
          <StoreCardSkeletons count={2} />
        </SkeletonGroup>
      )}
      {!selectedStore && !location.isLocating && (
        <EmptyStateView icon="coffee" title={t('catalog.setup.chooseStore')} />
      )}
      {selectedStore && (
        <>
          <View role="radiogroup" aria-label={title} className="gap-2.5">
            {suggestedStores.map((store) => (
              <StoreCard
                key={store.id}
                store={store}
                now={setup.now}
                isRecent={setup.recentStoreIds.includes(store.id)}
                isSelected={store.id === selectedStore.id}
                onPress={() => setup.updateDraft({ storeId: store.id })}
              />
            ))}
          </View>

          {stores.length > suggestedStores.length && (
            <TextButton
              label={t('catalog.setup.findOther')}
              icon="search"
              color="textMuted"
              className="-mt-2 self-center"
              onPress={onFindStore}
            />
          )}
        </>
      )}
    </>
  );
}
