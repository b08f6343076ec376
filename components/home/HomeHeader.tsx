import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, BrandHeader, IconButton, ScalePressable } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';

export default function HomeHeader({ unreadCount }: { unreadCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname, photoUrl } = useCurrentUser();
  return (
    <BrandHeader
      actions={
        <>
          <IconButton
            icon="bell"
            label={
              unreadCount > 0 ? t('home.inboxUnread', { count: unreadCount }) : t('home.inbox')
            }
            hasDot={unreadCount > 0}
            onPress={() => navigation.navigate('NotificationInbox')}
          />
          <ScalePressable
            aria-label={t('home.profile')}
            hitSlop={2}
            onPress={() => navigation.navigate('MemberTabs', { screen: 'MyPage' })}
          >
            <Avatar name={nickname} photoUrl={photoUrl} />
          </ScalePressable>
        </>
      }
    />
  );
}
