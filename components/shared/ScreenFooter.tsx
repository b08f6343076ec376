import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomOffset } from '@/hooks/shared/useBottomPadding';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';

const PADDING_ABOVE_KEYBOARD = 12;

interface ScreenFooterProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The panel that holds a stack screen's main button. It rises with the keyboard. */
export default function ScreenFooter({ onHeightChange, children }: ScreenFooterProps) {
  const paddingBottom = useBottomOffset() + 4;
  const shadowStyle = useShadowStyle('floating');
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - PADDING_ABOVE_KEYBOARD }}>
      <View
        className="gap-2.5 rounded-t-panel bg-surface px-5 pt-3.5"
        style={[shadowStyle, { paddingBottom }]}
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
