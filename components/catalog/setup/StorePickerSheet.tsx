import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  CheckIndicator,
  EmptyStateView,
  PagedList,
  ScalePressable,
  SearchBox,
} from '@/components/shared';
import type { OrderSetup } from '@/hooks/catalog/useOrderSetup';
import { searchStores } from '@/lib/catalog/storeLists';
import type { LocatedStore } from '@/lib/catalog/types';

import StoreSummary from '../StoreSummary';

interface StorePickerSheetProps {
  setup: OrderSetup;
  isOpen: boolean;
  onClose: () => void;
}

function StorePicker({ setup, onClose }: Omit<StorePickerSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const { storesQuery, stores, selectedStore, recentStoreIds, now } = setup;

  function renderStore(store: LocatedStore) {
    const isSelected = store.id === selectedStore?.id;
    return (
      <ScalePressable
        role="radio"
        aria-checked={isSelected}
        className="border-b border-border py-3"
        onPress={() => {
          setup.updateDraft({ storeId: store.id });
          onClose();
        }}
      >
        <StoreSummary
          store={store}
          now={now}
          isRecent={recentStoreIds.includes(store.id)}
          trailing={<CheckIndicator isChecked={isSelected} />}
        />
      </ScalePressable>
    );
  }

  return (
    <>
      <SearchBox
        isOnSurface
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('catalog.finder.search')}
      />
      <PagedList
        key={deferredSearchText}
        layout="plain"
        query={{
          data: searchStores(stores, deferredSearchText),
          error: null,
          refetch: storesQuery.refetch,
        }}
        renderItem={renderStore}
        empty={
          <EmptyStateView
            title={t('catalog.finder.noMatch')}
            message={t('catalog.setup.noMatchHint')}
          />
        }
      />
    </>
  );
}

/** Every store that offers the chosen mode, with a search box. */
export default function StorePickerSheet({ setup, isOpen, onClose }: StorePickerSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      isFullHeight
      title={t(`catalog.setup.stores.${setup.mode}`)}
    >
      <StorePicker setup={setup} onClose={onClose} />
    </BottomSheet>
  );
}
