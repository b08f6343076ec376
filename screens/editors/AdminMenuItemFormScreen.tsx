import { useTranslation } from 'react-i18next';

import MenuItemForm from '@/components/editors/menu/MenuItemForm';
import { QueryScreen } from '@/components/shared';
import { useMenuItemRecord } from '@/hooks/editors/useMenuItemRecords';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminMenuItemFormScreen({ route }: RootScreenProps<'AdminMenuItemForm'>) {
  const { t } = useTranslation();
  const { menuItemId, editedGroups } = route.params;
  const itemQuery = useMenuItemRecord(menuItemId);
  return (
    <QueryScreen
      title={t(menuItemId ? 'editors.menu.edit' : 'editors.menu.create')}
      query={itemQuery}
    >
      {(item) => <MenuItemForm item={item} editedGroups={editedGroups} />}
    </QueryScreen>
  );
}
