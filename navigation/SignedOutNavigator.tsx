import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { OverlayScope } from '@/components/shared';
import { usePreferencesStore } from '@/hooks/app/usePreferencesStore';
import { createQueryClient } from '@/lib/api/queryClient';
import LegalDocumentScreen from '@/screens/account/LegalDocumentScreen';
import PermissionNoticeScreen from '@/screens/signIn/PermissionNoticeScreen';
import SignInScreen from '@/screens/signIn/SignInScreen';
import SignUpScreen from '@/screens/signIn/SignUpScreen';
import VerifyCodeScreen from '@/screens/signIn/VerifyCodeScreen';

import { RootStack } from './RootStack';
import ThemedNavigationContainer from './ThemedNavigationContainer';

export default function SignedOutNavigator() {
  const [queryClient] = useState(createQueryClient);
  const hasSeenPermissionNotice = usePreferencesStore((state) => state.hasSeenPermissionNotice);

  return (
    <QueryClientProvider client={queryClient}>
      <OverlayScope>
        <ThemedNavigationContainer>
          <RootStack.Navigator screenOptions={{ headerShown: false }}>
            {hasSeenPermissionNotice ? (
              <>
                <RootStack.Screen name="SignIn" component={SignInScreen} />
                <RootStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
                <RootStack.Screen name="SignUp" component={SignUpScreen} />
                <RootStack.Screen name="LegalDocument" component={LegalDocumentScreen} />
              </>
            ) : (
              <RootStack.Screen name="PermissionNotice" component={PermissionNoticeScreen} />
            )}
          </RootStack.Navigator>
        </ThemedNavigationContainer>
      </OverlayScope>
    </QueryClientProvider>
  );
}
