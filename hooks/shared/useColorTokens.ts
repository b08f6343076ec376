import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

import {
  COLOR_TOKENS,
  SHADOWS,
  type ColorSchemeName,
  type ColorTokens,
  type ShadowName,
} from '@/constants/colors';

export const ColorSchemeContext = createContext<ColorSchemeName>('light');

export function useColorSchemeName(): ColorSchemeName {
  return useContext(ColorSchemeContext);
}

/** Colour values for props that take no class name, such as those of charts and maps. */
export function useColorTokens(): ColorTokens {
  return COLOR_TOKENS[useColorSchemeName()];
}

/** A shadow in the light scheme and an outline in the dark one. */
export function useShadowStyle(name: ShadowName): ViewStyle {
  return { boxShadow: SHADOWS[useColorSchemeName()][name] };
}
