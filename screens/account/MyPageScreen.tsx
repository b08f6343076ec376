import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AccountExitButtons from '@/components/account/AccountExitButtons';
import ConsoleSwitchCard from '@/components/account/ConsoleSwitchCard';
import DeviceSettingRows from '@/components/account/DeviceSettingRows';
import MembershipCard from '@/components/account/MembershipCard';
import ProfileSummary from '@/components/account/ProfileSummary';
import {
  CountBadge,
  IconButton,
  ListRow,
  NetworkStatusBanner,
  RowGroup,
  Screen,
  TabHeader,
} from '@/components/shared';
import { useUnreadCount } from '@/hooks/account/useNotifications';
import { useRefreshProfile } from '@/hooks/account/useProfile';
import { useIsOnline } from '@/hooks/app/useConnection';

const LINKS = [
  { route: 'OrderHistory', icon: 'file-text', label: 'orderHistory' },
  { route: 'GiftList', icon: 'gift', label: 'gifts' },
  { route: 'PaymentMethods', icon: 'credit-card', label: 'paymentMethods' },
  { route: 'Notices', icon: 'volume-2', label: 'notices' },
] as const;

export default function MyPageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadCount();
  const refreshProfile = useRefreshProfile();
  const settingsButton = (
    <IconButton
      icon="settings"
      label={t('account.settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <Screen
      header={<TabHeader title={t('app.tabs.myPage')} actions={settingsButton} />}
      onRefresh={refreshProfile}
    >
      {!isOnline && <NetworkStatusBanner />}
      <ProfileSummary />
      <ConsoleSwitchCard />
      <MembershipCard />
      <RowGroup>
        {LINKS.map(({ route, icon, label }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`account.myPage.${label}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <ListRow
          icon="inbox"
          title={t('account.inbox.title')}
          accessibilityLabel={
            unreadCount > 0 ? t('home.inboxUnread', { count: unreadCount }) : undefined
          }
          trailing={unreadCount > 0 && <CountBadge count={unreadCount} />}
          hasChevron
          onPress={() => navigation.navigate('NotificationInbox')}
        />
      </RowGroup>
      <DeviceSettingRows />
      <AccountExitButtons />
    </Screen>
  );
}
