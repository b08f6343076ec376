import { useTranslation } from 'react-i18next';

import StoreTags from '@/components/catalog/StoreTags';
import RecordList from '@/components/editors/RecordList';
import RecordRow from '@/components/editors/RecordRow';
import { Button, IconTile } from '@/components/shared';
import { useRecordFilter } from '@/hooks/editors/useRecordFilter';
import { useStoreSearch } from '@/hooks/editors/useStoreRecords';
import { useCurrentTime } from '@/hooks/shared/useCurrentTime';
import { STATUS_REFRESH_INTERVAL_MS } from '@/lib/catalog/hours';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminStoreListScreen({ navigation }: RootScreenProps<'AdminStoreList'>) {
  const { t } = useTranslation();
  const now = useCurrentTime(STATUS_REFRESH_INTERVAL_MS);
  const filterState = useRecordFilter();
  const storesQuery = useStoreSearch(filterState.filter);
  const openForm = (storeId?: string) => navigation.navigate('AdminStoreForm', { storeId });
  const openWorkbook = () => navigation.navigate('AdminStoreWorkbook');
  return (
    <RecordList
      resource="stores"
      filterState={filterState}
      query={storesQuery}
      onCreate={() => openForm()}
      importAction={{ label: t('editors.stores.import'), icon: 'file-text', onPress: openWorkbook }}
      filterAccessory={
        <Button
          label={t('editors.workbook.open')}
          accessibilityLabel={t('editors.workbook.title')}
          icon="file-text"
          variant="outline"
          size="pill"
          onPress={openWorkbook}
        />
      }
      renderItem={(store) => (
        <RecordRow
          leading={<IconTile icon="map-pin" tone={store.archivedAt ? 'neutral' : 'success'} />}
          title={store.name}
          subtitle={store.address}
          onPress={() => openForm(store.id)}
        >
          {!store.archivedAt && <StoreTags store={store} now={now} />}
        </RecordRow>
      )}
    />
  );
}
