import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyStateView,
  PagedList,
  RadioRow,
  ScreenFrame,
  ScreenHeader,
  SearchBox,
} from '@/components/shared';
import { usePreferencesStore } from '@/hooks/app/usePreferencesStore';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';
import { useStores } from '@/hooks/catalog/useStores';
import { createTextMatcher } from '@/lib/catalog/search';
import type { RootScreenProps } from '@/types/navigation';

/** An operator chooses the store whose orders, counter and menu the console shows. */
export default function ConsoleStorePickerScreen({
  navigation,
}: RootScreenProps<'ConsoleStorePicker'>) {
  const { t } = useTranslation();
  const stores = useStores();
  const currentStoreId = useStaffStoreId();
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createTextMatcher(searchText);
  const matchingStores = stores.data?.filter(({ name, region, address }) =>
    matchesSearch(name, region, address),
  );

  function chooseStore(consoleStoreId: string) {
    updatePreferences({ consoleStoreId });
    navigation.goBack();
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('account.console.chooseStore')} />}>
      <View className="px-5 py-2">
        <SearchBox
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('account.console.search')}
        />
      </View>
      <PagedList
        query={{ ...stores, data: matchingStores }}
        renderItem={({ id, name, address }) => (
          <RadioRow
            title={name}
            subtitle={address}
            isSelected={id === currentStoreId}
            onSelect={() => chooseStore(id)}
          />
        )}
        empty={
          <EmptyStateView
            title={t('account.console.noResultsTitle')}
            message={t('account.console.noResultsMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
