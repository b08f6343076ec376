import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import MemberTabBar from '@/components/pay/MemberTabBar';
import MyPageScreen from '@/screens/account/MyPageScreen';
import CardListScreen from '@/screens/cards/CardListScreen';
import OrderModeScreen from '@/screens/catalog/OrderModeScreen';
import MemberHomeScreen from '@/screens/home/MemberHomeScreen';
import type { MemberTabParamList } from '@/types/navigation';

const Tabs = createBottomTabNavigator<MemberTabParamList>();

export default function MemberTabs() {
  const { t } = useTranslation();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MemberTabBar {...props} />}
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
