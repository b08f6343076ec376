import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Icon,
  IconButton,
  ScalePressable,
  ScreenHeader,
  SearchBox,
} from '@/components/shared';
import { useCartStore } from '@/hooks/catalog/useCartStore';
import { useCartStoreDistance } from '@/hooks/catalog/useCartStoreDistance';
import { formatDistance } from '@/lib/format';

interface MenuHeaderProps {
  storeName: string | undefined;
  /** Null while the search box is closed. */
  searchText: string | null;
  onSearchTextChange: (text: string) => void;
  onChangeStore: () => void;
}

export default function MenuHeader({
  storeName,
  searchText,
  onSearchTextChange,
  onChangeStore,
}: MenuHeaderProps) {
  const { t } = useTranslation();
  const mode = useCartStore((state) => state.mode);
  const distanceM = useCartStoreDistance();

  if (searchText !== null) {
    return (
      <ScreenHeader>
        <SearchBox
          autoFocus
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={t('catalog.menu.search')}
        />
      </ScreenHeader>
    );
  }
  const modeLabel = t(`orders.mode.${mode}`);
  const title = storeName ?? t('catalog.menu.chooseStore');
  return (
    <ScreenHeader
      actions={
        <IconButton
          icon="search"
          label={t('catalog.menu.search')}
          onPress={() => onSearchTextChange('')}
        />
      }
    >
      <ScalePressable
        aria-label={`${title}, ${modeLabel}, ${t('catalog.store.change')}`}
        onPress={onChangeStore}
        className="min-h-11 max-w-full justify-center self-start"
      >
        <AppText variant="captionStrong" color="primary" numberOfLines={1}>
          {distanceM === null ? modeLabel : `${modeLabel} · ${formatDistance(distanceM)}`}
        </AppText>
        <View className="flex-row items-center gap-1">
          <AppText variant="heading2" numberOfLines={1} className="shrink">
            {title}
          </AppText>
          <Icon name="chevron-down" size={18} color="text" />
        </View>
      </ScalePressable>
    </ScreenHeader>
  );
}
