import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { createQueryClient } from '@/lib/api/queryClient';
import SignInScreen from '@/screens/signIn/SignInScreen';

import { RootStack } from './RootStack';
import ThemedNavigationContainer from './ThemedNavigationContainer';

export default function SignedOutNavigator() {
  const [queryClient] = useState(createQueryClient);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemedNavigationContainer>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          <RootStack.Screen name="SignIn" component={SignInScreen} />
        </RootStack.Navigator>
      </ThemedNavigationContainer>
    </QueryClientProvider>
  );
}
