import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  EmptyStateView,
  FieldGroup,
  ListRow,
  PagedList,
  RadioRow,
  RowGroup,
  SearchBox,
  useBoundField,
} from '@/components/shared';
import { useStores } from '@/hooks/catalog/useStores';
import { createTextMatcher } from '@/lib/catalog/search';

interface StoreListProps {
  selectedId: string | null;
  onSelect: (storeId: string) => void;
  onCreate: () => void;
}

function SearchableStoreList({ selectedId, onSelect, onCreate }: StoreListProps) {
  const { t } = useTranslation();
  const storesQuery = useStores();
  const [text, setText] = useState('');
  const isMatch = createTextMatcher(text);
  const stores = storesQuery.data?.filter(({ name, address }) => isMatch(name, address));
  const emptyState =
    storesQuery.data?.length === 0
      ? {
          title: t('editors.stores.empty'),
          message: t('admin.store.emptyMessage'),
          action: { label: t('editors.stores.create'), onPress: onCreate },
        }
      : { title: t('admin.store.notFound'), message: t('admin.store.notFoundMessage') };
  return (
    <>
      <SearchBox
        value={text}
        onChangeText={setText}
        placeholder={t('admin.store.search')}
        isOnSurface
      />
      <PagedList
        layout="plain"
        query={{ ...storesQuery, data: stores }}
        renderItem={({ id, name, address }) => (
          <RadioRow
            title={name}
            subtitle={address}
            isSelected={id === selectedId}
            onSelect={() => onSelect(id)}
          />
        )}
        empty={<EmptyStateView icon="map-pin" {...emptyState} />}
      />
    </>
  );
}

/** A form field for a store's id. With `isOptional`, null stands for all stores. */
export default function StoreField({ isOptional = false }: { isOptional?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value, onChange, error } = useBoundField<string | null>();
  const [isOpen, setIsOpen] = useState(false);
  const store = useStores().data?.find(({ id }) => id === value);
  const placeholder = t(isOptional && value === null ? 'admin.store.all' : 'admin.store.choose');

  function selectStore(storeId: string | null) {
    setIsOpen(false);
    onChange(storeId);
  }

  function openStoreForm() {
    setIsOpen(false);
    navigation.navigate('AdminStoreForm', {});
  }

  return (
    <FieldGroup label={t('admin.store.label')} error={error}>
      <RowGroup>
        <ListRow
          title={store?.name ?? placeholder}
          subtitle={store?.address}
          icon="map-pin"
          tone="success"
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('admin.store.choose')}
        isFullHeight
        footer={
          isOptional && (
            <Button label={t('admin.store.all')} variant="soft" onPress={() => selectStore(null)} />
          )
        }
      >
        <SearchableStoreList selectedId={value} onSelect={selectStore} onCreate={openStoreForm} />
      </BottomSheet>
    </FieldGroup>
  );
}
