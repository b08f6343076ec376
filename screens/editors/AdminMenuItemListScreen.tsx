import { useTranslation } from 'react-i18next';

import RecordList from '@/components/editors/RecordList';
import { ListRow, MenuImage, Tag } from '@/components/shared';
import { useMenuItemSearch } from '@/hooks/editors/useMenuItemRecords';
import { useRecordFilter } from '@/hooks/editors/useRecordFilter';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminMenuItemListScreen({
  navigation,
}: RootScreenProps<'AdminMenuItemList'>) {
  const { t } = useTranslation();
  const { formatWon, getLocalizedText } = useFormatters();
  const filterState = useRecordFilter();
  const itemsQuery = useMenuItemSearch(filterState.filter);
  const openForm = (menuItemId?: string) =>
    navigation.navigate('AdminMenuItemForm', { menuItemId });
  return (
    <RecordList
      resource="menu"
      filterState={filterState}
      query={itemsQuery}
      onCreate={() => openForm()}
      renderItem={(item) => (
        <ListRow
          leading={
            <MenuImage
              imageUrl={item.thumbnailUrl}
              tint={item.tint}
              isSoldOut={item.archivedAt !== null}
            />
          }
          title={getLocalizedText(item, 'name')}
          subtitle={`${getLocalizedText(item, 'category')} · ${formatWon(item.price)}`}
          trailing={
            item.badge && (
              <Tag
                label={t(`common.badge.${item.badge}`)}
                tone={item.badge === 'best' ? 'primary' : 'secondary'}
              />
            )
          }
          hasChevron
          onPress={() => openForm(item.id)}
        />
      )}
    />
  );
}
