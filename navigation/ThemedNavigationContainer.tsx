import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useColorSchemeName, useColorTokens } from '@/hooks/shared/useColorTokens';

interface ThemedNavigationContainerProps {
  initialState?: InitialState;
  onReady?: () => void;
  children: ReactNode;
}

export default function ThemedNavigationContainer(props: ThemedNavigationContainerProps) {
  const colors = useColorTokens();
  const baseTheme = useColorSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.canvas,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
  };
  return <NavigationContainer {...props} theme={theme} documentTitle={{ enabled: false }} />;
}
