import { useTranslation } from 'react-i18next';

import RecordList from '@/components/editors/RecordList';
import RecordRow from '@/components/editors/RecordRow';
import { IconTile, Tag } from '@/components/shared';
import { useNoticeSearch } from '@/hooks/editors/useNoticeRecords';
import { useRecordFilter } from '@/hooks/editors/useRecordFilter';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { AdminNotice } from '@/lib/api/editors';
import type { RootScreenProps } from '@/types/navigation';

interface NoticeRowProps {
  notice: AdminNotice;
  loadedAt: number;
  onPress: () => void;
}

function NoticeRow({ notice, loadedAt, onPress }: NoticeRowProps) {
  const { t } = useTranslation();
  const { formatDateTime, getLocalizedText } = useFormatters();
  const isScheduled = Date.parse(notice.publishedAt) > loadedAt;
  const time = formatDateTime(notice.publishedAt);
  return (
    <RecordRow
      leading={
        <IconTile
          icon={isScheduled ? 'clock' : 'volume-2'}
          tone={isScheduled ? 'primary' : 'secondary'}
        />
      }
      title={getLocalizedText(notice, 'title')}
      subtitle={isScheduled ? t('editors.notices.scheduled', { time }) : time}
      onPress={onPress}
    >
      {notice.isFeatured && <Tag label={t('admin.fields.isFeatured')} tone="reward" />}
    </RecordRow>
  );
}

export default function AdminNoticeListScreen({ navigation }: RootScreenProps<'AdminNoticeList'>) {
  const filterState = useRecordFilter();
  const noticesQuery = useNoticeSearch(filterState.filter.query);
  const openForm = (noticeId?: string) => navigation.navigate('AdminNoticeForm', { noticeId });
  return (
    <RecordList
      resource="notices"
      filterState={filterState}
      query={noticesQuery}
      onCreate={() => openForm()}
      renderItem={(notice) => (
        <NoticeRow
          notice={notice}
          loadedAt={noticesQuery.dataUpdatedAt}
          onPress={() => openForm(notice.id)}
        />
      )}
    />
  );
}
