import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CartBar from '@/components/catalog/menu/CartBar';
import MenuGrid from '@/components/catalog/menu/MenuGrid';
import MenuHeader from '@/components/catalog/menu/MenuHeader';
import UnavailableLinesNotice from '@/components/catalog/menu/UnavailableLinesNotice';
import StoreClosedNotice from '@/components/catalog/StoreClosedNotice';
import { EmptyStateView, FilterPillBar, ScreenFrame } from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useCheckedCart } from '@/hooks/catalog/useCheckedCart';
import { useMenu } from '@/hooks/catalog/useMenu';
import { useMenuSections } from '@/hooks/catalog/useMenuSections';
import { useStores } from '@/hooks/catalog/useStores';
import { useStoreState } from '@/hooks/catalog/useStoreState';
import { usePreventBack } from '@/hooks/shared/usePreventBack';
import { searchMenu } from '@/lib/catalog/menuSections';
import type { RootScreenProps } from '@/types/navigation';

export default function MenuScreen({ navigation }: RootScreenProps<'Menu'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState<string | null>(null);
  const { data: menu, error, refetch } = useMenu();
  const { sections, selectedSection, selectSection } = useMenuSections(menu ?? []);
  const storeId = useCartStore((state) => state.storeId);
  const storeQuery = useStoreState(storeId);
  const listedStore = useStores().data?.find(({ id }) => id === storeId);
  const { unavailableLines } = useCheckedCart();

  const isSearching = searchText !== null;
  usePreventBack(isSearching, () => setSearchText(null));
  const items =
    menu && (isSearching ? searchMenu(menu, searchText) : (selectedSection?.items ?? []));
  const changeStore = () => navigation.navigate('OrderSetup', { isChange: true });
  const refresh = () => Promise.all([refetch(), storeId && storeQuery.refetch()]);

  const header = (
    <MenuHeader
      storeName={(storeQuery.data?.store ?? listedStore)?.name}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      onChangeStore={changeStore}
    />
  );
  const notices = (storeQuery.data?.isTakingOrders === false || unavailableLines.length > 0) && (
    <>
      <StoreClosedNotice state={storeQuery.data} onChangeStore={changeStore} />
      {unavailableLines.length > 0 && <UnavailableLinesNotice lines={unavailableLines} />}
    </>
  );
  const emptyState = isSearching ? 'noMatch' : 'empty';
  return (
    <ScreenFrame header={header}>
      {!isSearching && selectedSection && (
        <View className="px-5 py-2">
          <FilterPillBar
            accessibilityLabel={t('catalog.menu.categories')}
            options={sections}
            value={selectedSection.value}
            onChange={selectSection}
          />
        </View>
      )}
      <MenuGrid
        // Another category or search starts at its top.
        key={searchText ?? selectedSection?.value}
        query={{ data: items, error: error ?? storeQuery.error, refetch: refresh }}
        soldOutItemIds={storeQuery.data?.soldOutItemIds ?? []}
        header={notices}
        empty={
          <EmptyStateView
            title={t(`catalog.menu.${emptyState}`)}
            message={t(`catalog.menu.${emptyState}Hint`)}
          />
        }
      />
      <CartBar />
    </ScreenFrame>
  );
}
