import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import {
  useBottomOffset,
  useIsTabScreen,
  useTabBarClearance,
} from '@/hooks/shared/useBottomPadding';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';

import BottomFade from './BottomFade';

const PADDING_ABOVE_KEYBOARD = 12;

interface ScreenFooterProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** Holds a screen's main button, on a panel or above the tab bar. It rises with the keyboard. */
export default function ScreenFooter({ onHeightChange, children }: ScreenFooterProps) {
  const isTabScreen = useIsTabScreen();
  const tabBarClearance = useTabBarClearance();
  const bottomOffset = useBottomOffset();
  const shadowStyle = useShadowStyle('floating');
  const paddingBottom = isTabScreen ? tabBarClearance - 4 : bottomOffset + 4;
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - PADDING_ABOVE_KEYBOARD }}>
      {isTabScreen && (
        <View>
          <BottomFade height={20} />
        </View>
      )}
      <View
        className={`gap-2.5 px-5 ${isTabScreen ? 'bg-canvas' : 'rounded-t-panel bg-surface pt-3.5'}`}
        style={[!isTabScreen && shadowStyle, { paddingBottom }]}
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
