import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyStateView,
  FilterPillBar,
  PagedList,
  ScreenFrame,
  SearchBox,
} from '@/components/shared';
import ConsoleHeader from '@/components/staff/ConsoleHeader';
import SoldOutRow from '@/components/staff/SoldOutRow';
import StoreSettingsCard from '@/components/staff/StoreSettingsCard';
import { useMenu } from '@/hooks/catalog/useMenu';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { useConsoleStore } from '@/hooks/staff/useConsoleStore';
import { groupByCategory, searchMenu } from '@/lib/catalog/menuSections';
import type { MenuItem } from '@/lib/catalog/types';

type MenuFilter = 'all' | 'soldOut' | `category:${string}`;

function useFilterOptions(
  items: MenuItem[],
  soldOutCount: number,
): { value: MenuFilter; label: string }[] {
  const { t } = useTranslation();
  const { getLocalizedText } = useFormatters();
  return [
    { value: 'all', label: t('staff.board.filter.all') },
    { value: 'soldOut', label: `${t('common.soldOut')} ${soldOutCount}` },
    ...groupByCategory(items).map((category) => ({
      value: `category:${category.name}` as const,
      label: getLocalizedText(category, 'name'),
    })),
  ];
}

export default function SoldOutScreen() {
  const { t } = useTranslation();
  const menuQuery = useMenu();
  const storeQuery = useConsoleStore();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<MenuFilter>('all');

  const items = menuQuery.data ?? [];
  const soldOutIds = new Set(storeQuery.data?.soldOutItemIds);
  const soldOutItems = items.filter(({ id }) => soldOutIds.has(id));
  const filterOptions = useFilterOptions(items, soldOutItems.length);
  const filteredItems =
    filter === 'soldOut'
      ? soldOutItems
      : items.filter(({ category }) => filter === 'all' || filter === `category:${category}`);

  const query = {
    data: menuQuery.data && storeQuery.data && searchMenu(filteredItems, searchText),
    error: menuQuery.error ?? storeQuery.error,
    refetch: () => Promise.all([menuQuery.refetch(), storeQuery.refetch()]),
  };
  const emptyKey = filter === 'soldOut' && searchText === '' ? 'noneSoldOut' : 'noMatch';

  const header = (
    <>
      {/* A search hides the settings, so that its results are above the keyboard. */}
      {storeQuery.data && searchText === '' && <StoreSettingsCard state={storeQuery.data} />}
      {query.data && (
        <>
          <SearchBox
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('staff.soldOut.search')}
          />
          <FilterPillBar
            accessibilityLabel={t('catalog.menu.categories')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
    </>
  );
  return (
    <ScreenFrame header={<ConsoleHeader title={t('staff.soldOut.title')} />}>
      <PagedList
        query={query}
        header={header}
        renderItem={(item) => <SoldOutRow item={item} isSoldOut={soldOutIds.has(item.id)} />}
        empty={
          <EmptyStateView
            icon={emptyKey === 'noMatch' ? 'search' : 'check'}
            title={t(`staff.soldOut.${emptyKey}.title`)}
            message={t(`staff.soldOut.${emptyKey}.message`)}
          />
        }
      />
    </ScreenFrame>
  );
}
