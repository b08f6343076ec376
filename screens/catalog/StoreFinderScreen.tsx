import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import StoreFilterBar from '@/components/catalog/finder/StoreFilterBar';
import StoreListView from '@/components/catalog/finder/StoreListView';
import StoreMapView from '@/components/catalog/finder/StoreMapView';
import ViewSwitch from '@/components/catalog/finder/ViewSwitch';
import { ScreenFrame, ScreenHeader, SearchBox } from '@/components/shared';
import { useStoreFinder } from '@/hooks/catalog/useStoreFinder';
import type { StoreFilter } from '@/lib/catalog/storeLists';
import type { RootScreenProps } from '@/types/navigation';

export default function StoreFinderScreen({ route }: RootScreenProps<'Stores'>) {
  const { t } = useTranslation();
  const { view: initialView = 'list', mode = 'pickup' } = route.params ?? {};
  const [view, setView] = useState(initialView);
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<StoreFilter[]>(mode === 'pickup' ? [] : [mode]);
  // A keystroke renders the search box first, and the results when there is time.
  const finder = useStoreFinder(useDeferredValue(searchText), filters);
  const placeholder = t(
    finder.location.failure ? 'catalog.finder.searchByRegion' : 'catalog.finder.search',
  );

  function clearCriteria() {
    setSearchText('');
    setFilters([]);
  }

  const header = (
    <ScreenHeader>
      <SearchBox value={searchText} onChangeText={setSearchText} placeholder={placeholder} />
    </ScreenHeader>
  );
  return (
    <ScreenFrame header={header}>
      <View className="z-10 px-5 py-2">
        <StoreFilterBar filters={filters} onChange={setFilters} />
      </View>
      {view === 'map' ? (
        <StoreMapView finder={finder} preferredMode={mode} onClearCriteria={clearCriteria} />
      ) : (
        <StoreListView finder={finder} onClearCriteria={clearCriteria} />
      )}
      <ViewSwitch value={view} onChange={setView} />
    </ScreenFrame>
  );
}
