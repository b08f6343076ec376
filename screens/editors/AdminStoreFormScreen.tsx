import { useTranslation } from 'react-i18next';

import StoreForm from '@/components/editors/stores/StoreForm';
import { QueryScreen } from '@/components/shared';
import { useStoreRecord } from '@/hooks/editors/useStoreRecords';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminStoreFormScreen({ route }: RootScreenProps<'AdminStoreForm'>) {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const storeQuery = useStoreRecord(storeId);
  return (
    <QueryScreen
      title={t(storeId ? 'editors.stores.edit' : 'editors.stores.create')}
      query={storeQuery}
    >
      {(store) => <StoreForm store={store} />}
    </QueryScreen>
  );
}
