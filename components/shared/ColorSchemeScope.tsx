import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createColorVariables, type ColorSchemeName } from '@/constants/colors';
import { ColorSchemeContext } from '@/hooks/shared/useColorTokens';

const SCHEME_VARIABLES = {
  light: vars(createColorVariables('light')),
  dark: vars(createColorVariables('dark')),
};

interface ColorSchemeScopeProps {
  scheme: ColorSchemeName;
  className?: string;
  children: ReactNode;
}

/** Sets the scheme of the colour classes and of `useColorTokens` for its children. */
export default function ColorSchemeScope({ scheme, className, children }: ColorSchemeScopeProps) {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={SCHEME_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
