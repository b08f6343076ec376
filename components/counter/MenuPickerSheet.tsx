import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import OptionSelector from '@/components/catalog/OptionSelector';
import {
  BottomSheet,
  Button,
  EmptyStateView,
  FilterPillBar,
  ListRow,
  MenuImage,
  PagedList,
  SearchBox,
} from '@/components/shared';
import { useMenu } from '@/hooks/catalog/useMenu';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useConsoleStore } from '@/hooks/staff/useConsoleStore';
import type { CartLine } from '@/lib/catalog/cartLines';
import { groupByCategory, searchMenu } from '@/lib/catalog/menuSections';
import { resolveOptions } from '@/lib/catalog/options';
import type { MenuItem, OptionSelection } from '@/lib/catalog/types';

const ALL_CATEGORIES = '';

function MenuList({ onSelect }: { onSelect: (item: MenuItem) => void }) {
  const { t } = useTranslation();
  const { formatWon, getLocalizedText } = useFormatters();
  const { data: menu, error, refetch } = useMenu();
  const soldOutItemIds = useConsoleStore().data?.soldOutItemIds ?? [];
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const categoryOptions = [
    { value: ALL_CATEGORIES, label: t('counter.picker.all') },
    ...groupByCategory(menu ?? []).map((group) => ({
      value: group.name,
      label: getLocalizedText(group, 'name'),
    })),
  ];
  const items =
    menu &&
    (searchText
      ? searchMenu(menu, searchText)
      : menu.filter((item) => category === ALL_CATEGORIES || item.category === category));

  function renderItem(item: MenuItem) {
    const isSoldOut = soldOutItemIds.includes(item.id);
    return (
      <ListRow
        leading={<MenuImage imageUrl={item.thumbnailUrl} tint={item.tint} size={44} />}
        title={getLocalizedText(item, 'name')}
        value={isSoldOut ? t('common.soldOut') : formatWon(item.price)}
        isDisabled={isSoldOut}
        hasChevron={false}
        onPress={() => onSelect(item)}
      />
    );
  }

  return (
    <>
      <SearchBox
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('counter.picker.search')}
        isOnSurface
      />
      {menu && !searchText && (
        <FilterPillBar
          accessibilityLabel={t('catalog.menu.categories')}
          options={categoryOptions}
          value={category}
          onChange={setCategory}
        />
      )}
      <PagedList
        // Another category or search starts at its top.
        key={searchText || category}
        layout="plain"
        query={{ data: items, error, refetch }}
        renderItem={renderItem}
        empty={<EmptyStateView title={t('counter.picker.empty')} />}
      />
    </>
  );
}

interface MenuPickerSheetProps {
  isOpen: boolean;
  onAdd: (line: CartLine) => void;
  onClose: () => void;
}

/** Adds one unit of an item, after its options if it has any. */
export default function MenuPickerSheet({ isOpen, onAdd, onClose }: MenuPickerSheetProps) {
  const { t } = useTranslation();
  const { formatWon, getLocalizedText } = useFormatters();
  const [chosenItem, setChosenItem] = useState<MenuItem | null>(null);
  const [selection, setSelection] = useState<OptionSelection>({});

  function addItem(item: MenuItem, options: OptionSelection) {
    onAdd({ menuItemId: item.id, options: resolveOptions(item, options).options, quantity: 1 });
    setChosenItem(null);
    onClose();
  }

  function selectItem(item: MenuItem) {
    Keyboard.dismiss();
    if (item.options.length === 0) return addItem(item, {});
    setSelection({});
    setChosenItem(item);
  }

  return (
    <>
      <BottomSheet isOpen={isOpen} onClose={onClose} title={t('counter.picker.title')} isFullHeight>
        <MenuList onSelect={selectItem} />
      </BottomSheet>
      <BottomSheet
        isOpen={chosenItem !== null}
        onClose={() => setChosenItem(null)}
        title={chosenItem ? getLocalizedText(chosenItem, 'name') : ''}
        footer={
          chosenItem && (
            <Button
              label={t('counter.picker.add', {
                amount: formatWon(resolveOptions(chosenItem, selection).unitPrice),
              })}
              onPress={() => addItem(chosenItem, selection)}
            />
          )
        }
      >
        {chosenItem && (
          <OptionSelector
            groups={chosenItem.options}
            selection={selection}
            onChange={setSelection}
          />
        )}
      </BottomSheet>
    </>
  );
}
