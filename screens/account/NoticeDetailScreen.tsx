import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Divider,
  QueryView,
  Screen,
  ScreenHeader,
  SurfaceCard,
} from '@/components/shared';
import { useNotice } from '@/hooks/account/useNotices';
import { useDeviceServices } from '@/hooks/app/useDeviceServices';
import { useFormatters } from '@/hooks/shared/useFormatters';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

export default function NoticeDetailScreen({ route }: RootScreenProps<'NoticeDetail'>) {
  const { t } = useTranslation();
  const { formatFullDate, getLocalizedText } = useFormatters();
  const { browser } = useDeviceServices();
  const query = useNotice(route.params.noticeId);
  const linkUrl = query.data?.linkUrl;

  const linkButton = linkUrl && (
    <Button
      label={t('account.notices.openLink')}
      trailingIcon="external-link"
      onPress={() =>
        browser.openPage(linkUrl).catch(() => showToast(t('account.notices.linkFailed'), 'error'))
      }
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('account.myPage.notices')} />}
      footer={linkButton}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(notice) => (
          <SurfaceCard isPadded={false} className="gap-4 p-5">
            <AppText variant="heading2" role="heading">
              {getLocalizedText(notice, 'title')}
            </AppText>
            <AppText variant="bodySmall" color="textMuted" className="-mt-2.5">
              {notice.isPinned ? t('account.notices.pinned') : formatFullDate(notice.publishedAt)}
            </AppText>
            <Divider />
            <AppText selectable>{getLocalizedText(notice, 'body')}</AppText>
          </SurfaceCard>
        )}
      </QueryView>
    </Screen>
  );
}
