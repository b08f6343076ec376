import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar } from '@/components/shared';
import { useIsOnline } from '@/hooks/app/useConnection';
import MyPageScreen from '@/screens/account/MyPageScreen';
import CardListScreen from '@/screens/cards/CardListScreen';
import OrderModeScreen from '@/screens/catalog/OrderModeScreen';
import MemberHomeScreen from '@/screens/home/MemberHomeScreen';
import type { MemberTabParamList, RootScreenProps } from '@/types/navigation';

const Tabs = createBottomTabNavigator<MemberTabParamList>();
const TAB_ICONS = { Home: 'home', Order: 'coffee', Cards: 'credit-card', MyPage: 'user' } as const;

export default function MemberTabs({ navigation }: RootScreenProps<'MemberTabs'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const payAction = {
    label: t('app.tabs.pay'),
    onPress: () => navigation.navigate('PaySheet'),
    isOffline: !isOnline,
  };

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} icons={TAB_ICONS} payAction={payAction} />}
    >
      <Tabs.Screen
        name="Home"
        component={MemberHomeScreen}
        options={{ title: t('app.tabs.home') }}
      />
      <Tabs.Screen
        name="Order"
        component={OrderModeScreen}
        options={{ title: t('app.tabs.order') }}
      />
      <Tabs.Screen
        name="Cards"
        component={CardListScreen}
        options={{ title: t('app.tabs.cards') }}
      />
      <Tabs.Screen
        name="MyPage"
        component={MyPageScreen}
        options={{ title: t('app.tabs.myPage') }}
      />
    </Tabs.Navigator>
  );
}
