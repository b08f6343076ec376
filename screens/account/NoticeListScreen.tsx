import { useTranslation } from 'react-i18next';

import { EmptyStateView, ListRow, PagedList, ScreenFrame, ScreenHeader } from '@/components/shared';
import { useNotices } from '@/hooks/account/useNotices';
import { useFormatters } from '@/hooks/shared/useFormatters';
import type { Schema } from '@/lib/api/types';
import type { RootScreenProps } from '@/types/navigation';

function getAppearance({ isPinned, isFeatured }: Schema<'Notice'>) {
  if (isPinned) return { icon: 'map-pin', tone: 'danger' } as const;
  if (isFeatured) return { icon: 'star', tone: 'reward' } as const;
  return { icon: 'volume-2', tone: 'secondary' } as const;
}

export default function NoticeListScreen({ navigation }: RootScreenProps<'Notices'>) {
  const { t } = useTranslation();
  const { formatFullDate, getLocalizedText } = useFormatters();
  const notices = useNotices();

  return (
    <ScreenFrame header={<ScreenHeader title={t('account.myPage.notices')} />}>
      <PagedList
        query={notices}
        renderItem={(notice) => (
          <ListRow
            {...getAppearance(notice)}
            title={getLocalizedText(notice, 'title')}
            subtitle={
              notice.isPinned ? t('account.notices.pinned') : formatFullDate(notice.publishedAt)
            }
            onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
          />
        )}
        empty={
          <EmptyStateView
            title={t('account.notices.emptyTitle')}
            message={t('account.notices.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
