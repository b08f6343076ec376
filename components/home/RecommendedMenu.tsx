import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HorizontalList, MenuItemCard, SectionHeader } from '@/components/shared';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { HomeOverview } from '@/lib/api/home';

export default function RecommendedMenu({ items }: { items: HomeOverview['recommendations'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocalizedText } = useFormatters();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('home.recommendations')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('MemberTabs', { screen: 'Order' }),
        }}
      />
      <HorizontalList className="gap-3">
        {items.map((item) => (
          <MenuItemCard
            key={item.id}
            name={getLocalizedText(item, 'name')}
            price={item.price}
            imageUrl={item.thumbnailUrl}
            tint={item.tint}
            badge={item.badge}
            isCompact
            onPress={() => navigation.navigate('ItemOptions', { menuItemId: item.id })}
          />
        ))}
      </HorizontalList>
    </>
  );
}
