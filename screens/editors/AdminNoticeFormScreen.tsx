import { useTranslation } from 'react-i18next';

import NoticeForm from '@/components/editors/notices/NoticeForm';
import { QueryScreen } from '@/components/shared';
import { useNoticeRecord } from '@/hooks/editors/useNoticeRecords';
import type { RootScreenProps } from '@/types/navigation';

export default function AdminNoticeFormScreen({ route }: RootScreenProps<'AdminNoticeForm'>) {
  const { t } = useTranslation();
  const { noticeId } = route.params;
  const noticeQuery = useNoticeRecord(noticeId);
  return (
    <QueryScreen
      title={t(noticeId ? 'editors.notices.edit' : 'editors.notices.create')}
      query={noticeQuery}
    >
      {(notice) => <NoticeForm notice={notice} />}
    </QueryScreen>
  );
}
