import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import StoreFilterBar from '@/components/catalog/finder/StoreFilterBar';
import StoreListView from '@/components/catalog/finder/StoreListView';
import StoreMapView from '@/components/catalog/finder/StoreMapView';
import ViewSwitch from '@/components/catalog/finder/ViewSwitch';
import { ScreenFrame, ScreenHeader, SearchBox } from '@/components/shared';
import { useStoreFinder } from '@/hooks/catalog/useStoreFinder';
import type { RootScreenProps } from '@/types/navigation';

export default function StoreFinderScreen({ route }: RootScreenProps<'Stores'>) {
  const { t } = useTranslation();
  const { view: initialView = 'list', mode = 'pickup' } = route.params ?? {};
  const [view, setView] = useState(initialView);
  const finder = useStoreFinder(mode === 'pickup' ? [] : [mode]);
  const placeholder = t(
    finder.location.failure ? 'catalog.finder.searchByRegion' : 'catalog.finder.search',
  );

  const header = (
    <ScreenHeader>
      <SearchBox
        value={finder.searchText}
        onChangeText={finder.setSearchText}
        placeholder={placeholder}
      />
    </ScreenHeader>
  );
  return (
    <ScreenFrame header={header}>
      <View className="z-10 px-5 py-2">
        <StoreFilterBar filters={finder.filters} onChange={finder.setFilters} />
      </View>
      {view === 'map' ? (
        <StoreMapView finder={finder} preferredMode={mode} />
      ) : (
        <StoreListView finder={finder} />
      )}
      <ViewSwitch value={view} onChange={setView} />
    </ScreenFrame>
  );
}
