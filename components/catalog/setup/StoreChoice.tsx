import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyStateView,
  InlineNotice,
  SectionHeader,
  SkeletonGroup,
  TextButton,
} from '@/components/shared';
import type { OrderSetup } from '@/hooks/catalog/useOrderSetup';
import { useStoreState } from '@/hooks/catalog/useStoreState';
import type { Store } from '@/lib/catalog/types';

import LocationNotice from '../LocationNotice';
import StoreCard, { StoreCardSkeletons } from '../StoreCard';
import StoreClosedNotice from '../StoreClosedNotice';
import StorePickerSheet from './StorePickerSheet';

interface StoreChoiceProps {
  setup: OrderSetup;
  /** The map leads on to the menu, so a screen that must go back leaves it out. */
  hasMapLink: boolean;
  onConfirm: (storeId: string) => Promise<void>;
}

function ConfirmButton({ store, onPress }: { store: Store; onPress: () => Promise<void> }) {
  const { t } = useTranslation();
  const state = useStoreState(store.id).data;
  const isClosed = state?.isTakingOrders === false;
  return (
    <>
      <StoreClosedNotice state={state} />
      {store.cardExcluded && (
        <InlineNotice icon="slash" message={t('catalog.store.cardExcludedHint')} />
      )}
      <Button
        label={t(isClosed ? 'catalog.setup.browse' : 'catalog.setup.confirm', { name: store.name })}
        variant={isClosed ? 'soft' : 'primary'}
        onPress={onPress}
      />
    </>
  );
}

export default function StoreChoice({ setup, hasMapLink, onConfirm }: StoreChoiceProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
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
  const openPicker = () => setIsPickerOpen(true);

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
      {selectedStore ? (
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
          <ConfirmButton store={selectedStore} onPress={() => onConfirm(selectedStore.id)} />
          {stores.length > suggestedStores.length && (
            <TextButton
              label={t('catalog.setup.findOther')}
              icon="search"
              color="textMuted"
              className="-mt-2 self-center"
              onPress={openPicker}
            />
          )}
        </>
      ) : (
        <EmptyStateView
          icon="coffee"
          title={t('catalog.setup.chooseStore')}
          action={{ label: t('catalog.setup.find'), icon: 'search', onPress: openPicker }}
        />
      )}
      <StorePickerSheet
        setup={setup}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
