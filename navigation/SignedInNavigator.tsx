import type { InitialState } from '@react-navigation/native';
import { useState } from 'react';

import { useCurrentUser } from '@/hooks/app/useCurrentUser';
import { useIsConsoleActive } from '@/hooks/app/useIsConsoleActive';

import GlobalListeners from './GlobalListeners';
import { accountScreens } from './groups/accountScreens';
import { adminScreens } from './groups/adminScreens';
import { cardsScreens } from './groups/cardsScreens';
import { catalogScreens } from './groups/catalogScreens';
import { counterScreens } from './groups/counterScreens';
import { couponsScreens } from './groups/couponsScreens';
import { editorsScreens } from './groups/editorsScreens';
import { giftsScreens } from './groups/giftsScreens';
import { ordersScreens } from './groups/ordersScreens';
import { staffScreens } from './groups/staffScreens';
import MemberTabs from './MemberTabs';
import { RootStack } from './RootStack';
import StaffTabs from './StaffTabs';
import ThemedNavigationContainer from './ThemedNavigationContainer';

interface SignedInNavigatorProps {
  initialState?: InitialState;
}

export default function SignedInNavigator({ initialState }: SignedInNavigatorProps) {
  const { role } = useCurrentUser();
  const isConsoleActive = useIsConsoleActive();
  const [isReady, setIsReady] = useState(false);

  return (
    <ThemedNavigationContainer initialState={initialState} onReady={() => setIsReady(true)}>
      <RootStack.Navigator
        initialRouteName={isConsoleActive ? 'StaffTabs' : 'MemberTabs'}
        screenOptions={{ headerShown: false }}
      >
        <RootStack.Screen name="MemberTabs" component={MemberTabs} />
        {accountScreens}
        {couponsScreens}
        {cardsScreens}
        {catalogScreens}
        {ordersScreens}
        {giftsScreens}
        {role !== 'member' && (
          <>
            <RootStack.Screen name="StaffTabs" component={StaffTabs} />
            {staffScreens}
            {counterScreens}
          </>
        )}
        {role === 'operator' && (
          <>
            {adminScreens}
            {editorsScreens}
          </>
        )}
      </RootStack.Navigator>
      {isReady && <GlobalListeners />}
    </ThemedNavigationContainer>
  );
}
