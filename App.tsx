import './global.css';

import type { InitialState } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/components/shared';
import { AppRuntimeContext } from '@/hooks/app/useAppRuntime';
import { useAppStartup } from '@/hooks/app/useAppStartup';
import type { AppConfig } from '@/lib/config';
import type { DeviceServices } from '@/lib/device/types';
import RootNavigator from '@/navigation/RootNavigator';
import { createAppRuntime } from '@/stores/createAppRuntime';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  config: AppConfig;
  services: DeviceServices;
  /** The screens that a signed-in member starts on, in place of their tabs. */
  initialNavigationState?: InitialState;
}

export default function App({ config, services, initialNavigationState }: AppProps) {
  const [runtime] = useState(() => createAppRuntime(config, services));
  const isReady = useAppStartup(runtime);
  const theme = useStore(runtime.preferencesStore, (state) => state.theme);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppRuntimeContext value={runtime}>
      <ThemeProvider preference={theme}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <RootNavigator initialState={initialNavigationState} />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </AppRuntimeContext>
  );
}
