import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, MenuItemCard, PagedList, Skeleton, SurfaceCard } from '@/components/shared';
import type { QueryState } from '@/components/shared/QueryView';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { resolveOptions } from '@/lib/catalog/options';
import type { MenuItem } from '@/lib/catalog/types';
import { showToast } from '@/stores/toastStore';

import { CART_BAR_HEIGHT } from './CartBar';

interface MenuGridProps {
  query: QueryState<MenuItem[]>;
  soldOutItemIds: string[];
  header: ReactNode;
  empty: ReactNode;
}

function groupIntoRows(items: MenuItem[]) {
  return items.flatMap((left, index) =>
    index % 2 === 0 ? { id: left.id, left, right: items[index + 1] } : [],
  );
}

function GridSkeleton() {
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="w-full flex-row gap-2 pb-1">
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} className="h-9 flex-1 rounded-full" />
        ))}
      </View>
      {Array.from({ length: 6 }, (_, index) => (
        <SurfaceCard key={index} isPadded={false} className="grow basis-2/5">
          <Skeleton className="h-[156px] rounded-t-card" />
          <View className="gap-2.5 p-3">
            <Skeleton className="h-3.5 w-3/4 rounded-full" />
            <Skeleton className="h-3.5 w-2/5 rounded-full" />
          </View>
        </SurfaceCard>
      ))}
    </View>
  );
}

function GridCell({ item, isSoldOut }: { item: MenuItem; isSoldOut: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocalizedText } = useFormatters();
  const addLine = useCartStore((state) => state.addLine);
  const name = getLocalizedText(item, 'name');
  const defaults = resolveOptions(item);
  const { options, unitPrice, thumbnailUrl } = defaults;

  function addWithDefaults() {
    if (!addLine({ menuItemId: item.id, options, quantity: 1 }))
      return showToast(t('catalog.cart.limit'), 'error');
    // The toast names the options, since the member has not seen them.
    const details = getLocalizedText(defaults, 'description');
    showToast(t('catalog.cart.added', { name: details ? `${name} (${details})` : name }));
  }

  const addButton = (
    <IconButton
      icon="plus"
      variant="soft"
      size={32}
      label={t('catalog.menu.quickAdd', { name })}
      onPress={addWithDefaults}
    />
  );
  return (
    <MenuItemCard
      name={name}
      price={unitPrice}
      imageUrl={thumbnailUrl}
      tint={item.tint}
      badge={item.badge}
      isSoldOut={isSoldOut}
      onPress={() => navigation.navigate('ItemOptions', { menuItemId: item.id })}
      action={!isSoldOut && addButton}
    />
  );
}

export default function MenuGrid({ query, soldOutItemIds, header, empty }: MenuGridProps) {
  const renderCell = (item: MenuItem | undefined) => (
    <View className="flex-1">
      {item && <GridCell item={item} isSoldOut={soldOutItemIds.includes(item.id)} />}
    </View>
  );
  return (
    <PagedList
      query={{ ...query, data: query.data && groupIntoRows(query.data) }}
      layout="cards"
      renderItem={({ left, right }) => (
        <View className="flex-row gap-3">
          {renderCell(left)}
          {renderCell(right)}
        </View>
      )}
      header={header}
      skeleton={<GridSkeleton />}
      empty={empty}
      footer={<View style={{ height: CART_BAR_HEIGHT - 12 }} />}
    />
  );
}
