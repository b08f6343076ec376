import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ConsoleStoreGate from '@/components/app/ConsoleStoreGate';
import { FloatingTabBar } from '@/components/shared';
import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useStaffStoreId } from '@/hooks/app/useStaffStoreId';
import MyPageScreen from '@/screens/account/MyPageScreen';
import AdminHomeScreen from '@/screens/admin/AdminHomeScreen';
import CounterScreen from '@/screens/counter/CounterScreen';
import OrderBoardScreen from '@/screens/staff/OrderBoardScreen';
import SoldOutScreen from '@/screens/staff/SoldOutScreen';
import type { StaffTabParamList } from '@/types/navigation';

const Tabs = createBottomTabNavigator<StaffTabParamList>();
const TAB_ICONS = {
  OrderBoard: 'clipboard',
  Counter: 'maximize',
  SoldOut: 'slash',
  Admin: 'bar-chart-2',
  MyPage: 'user',
} as const;

function renderStoreGate({ children }: { children: ReactElement }) {
  return <ConsoleStoreGate>{children}</ConsoleStoreGate>;
}

export default function StaffTabs() {
  const { t } = useTranslation();
  const isOperator = useCurrentUser().role === 'operator';
  const storeId = useStaffStoreId();

  return (
    <Tabs.Navigator
      initialRouteName={isOperator && !storeId ? 'Admin' : 'OrderBoard'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} icons={TAB_ICONS} />}
    >
      <Tabs.Group screenLayout={renderStoreGate}>
        <Tabs.Screen
          name="OrderBoard"
          component={OrderBoardScreen}
          options={{ title: t('app.tabs.orderBoard') }}
        />
        <Tabs.Screen
          name="Counter"
          component={CounterScreen}
          options={{ title: t('app.tabs.counter') }}
        />
        <Tabs.Screen
          name="SoldOut"
          component={SoldOutScreen}
          options={{ title: t('app.tabs.soldOut') }}
        />
      </Tabs.Group>
      {isOperator && (
        <Tabs.Screen
          name="Admin"
          component={AdminHomeScreen}
          options={{ title: t('app.tabs.admin') }}
        />
      )}
      <Tabs.Screen
        name="MyPage"
        component={MyPageScreen}
        options={{ title: t('app.tabs.myPage') }}
      />
    </Tabs.Navigator>
  );
}
