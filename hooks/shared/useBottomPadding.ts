import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAY_BUTTON_RISE, TAB_BAR_HEIGHT } from '@/constants/layout';

/** The distance from the bottom of the screen to a floating bar or a footer's button. */
export function useBottomOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // The iOS inset includes a margin above the home indicator; the Android inset has none.
  return Platform.OS === 'ios' ? Math.max(bottom - 6, 12) : bottom + 12;
}

/** The distance from the bottom of the screen that clears the tab bar and its Pay button. */
export function useTabBarClearance(): number {
  return useBottomOffset() + TAB_BAR_HEIGHT + PAY_BUTTON_RISE + 12;
}

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The padding that ends scrolling content, on a tab screen or a stack screen. */
export function useBottomPadding(): number {
  const isTabScreen = useIsTabScreen();
  const tabBarClearance = useTabBarClearance();
  const bottomOffset = useBottomOffset();
  return isTabScreen ? tabBarClearance : bottomOffset + 12;
}
