import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyStateView,
  HorizontalList,
  MenuItemCard,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useMenu } from '@/hooks/catalog/useMenu';
import { useStoreState } from '@/hooks/catalog/useStoreState';
import { useFormatters } from '@/hooks/shared/useFormatters';

export default function EmptyCart() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocalizedText } = useFormatters();
  const storeId = useCartStore((cart) => cart.storeId);
  const soldOutItemIds = useStoreState(storeId).data?.soldOutItemIds ?? [];
  const menu = useMenu().data ?? [];
  const suggestions = menu.filter((item) => item.badge && !soldOutItemIds.includes(item.id));

  function openMenu() {
    if (storeId) navigation.navigate('Menu', undefined, { pop: true });
    else navigation.navigate('OrderSetup');
  }

  return (
    <Screen header={<ScreenHeader title={t('orders.cart.title')} />}>
      <EmptyStateView
        artwork="emptyCart"
        title={t('orders.cart.emptyTitle')}
        message={t('orders.cart.emptyMessage')}
        action={{ label: t('orders.cart.openMenu'), onPress: openMenu }}
      />
      {suggestions.length > 0 && (
        <View className="gap-3">
          <SectionHeader title={t('orders.cart.suggestions')} />
          <HorizontalList className="gap-3">
            {suggestions.map((item) => (
              <MenuItemCard
                key={item.id}
                isCompact
                name={getLocalizedText(item, 'name')}
                price={item.price}
                imageUrl={item.thumbnailUrl}
                tint={item.tint}
                onPress={() => navigation.navigate('ItemOptions', { menuItemId: item.id })}
              />
            ))}
          </HorizontalList>
        </View>
      )}
    </Screen>
  );
}
