import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorSchemeName } from '@/constants/colors';

import ColorSchemeScope from './ColorSchemeScope';

interface ThemeProviderProps {
  preference: ColorSchemeName | 'system';
  children: ReactNode;
}

export default function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // The keyboard and the system's own dialogs follow the preference too.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ColorSchemeScope scheme={scheme} className="flex-1 bg-canvas">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeScope>
  );
}
