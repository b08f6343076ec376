import { useTranslation } from 'react-i18next';

import NotificationRow from '@/components/account/NotificationRow';
import {
  EmptyStateView,
  PagedList,
  ScreenFrame,
  ScreenHeader,
  TextButton,
} from '@/components/shared';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '@/hooks/account/useNotifications';
import { useErrorMessage } from '@/hooks/app/useErrorMessage';
import { showToast } from '@/stores/toastStore';

export default function NotificationInboxScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllNotificationsRead();
  const newestId = notifications.data?.[0]?.id;

  const markAllButton = newestId && unreadCount > 0 && (
    <TextButton
      label={t('account.inbox.markAllRead')}
      onPress={() =>
        markAllRead
          .mutateAsync(newestId)
          .catch((error) => showToast(getErrorMessage(error), 'error'))
      }
    />
  );

  return (
    <ScreenFrame header={<ScreenHeader title={t('account.inbox.title')} actions={markAllButton} />}>
      <PagedList
        query={notifications}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyStateView
            title={t('account.inbox.emptyTitle')}
            message={t('account.inbox.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
