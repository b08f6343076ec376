import { View } from 'react-native';

import { PAY_BUTTON_RISE, TAB_BAR_HEIGHT } from '@/constants/layout';
import { FIXED_BOX_FONT_SCALE } from '@/constants/typography';
import { useShadowStyle } from '@/hooks/shared/useColorTokens';

import AppText from './AppText';
import GradientView from './GradientView';
import Icon from './Icon';
import ScalePressable from './ScalePressable';

export interface PayAction {
  label: string;
  onPress: () => void;
  isOffline: boolean;
}

export default function TabBarPayButton({ label, onPress, isOffline }: PayAction) {
  const shadowStyle = useShadowStyle('primary');
  return (
    <ScalePressable
      aria-label={label}
      haptic="light"
      onPress={onPress}
      className="absolute bottom-0 items-center justify-between self-center pb-3"
      style={{ height: TAB_BAR_HEIGHT + PAY_BUTTON_RISE }}
    >
      <View className="-mb-1 rounded-full bg-surface p-1" style={!isOffline && shadowStyle}>
        <View className="h-[54px] w-[54px] items-center justify-center rounded-full bg-border">
          {!isOffline && <GradientView gradient="pay" className="absolute inset-0 rounded-full" />}
          <View>
            <Icon name="barcode" size={26} color={isOffline ? 'textMuted' : 'white'} />
          </View>
        </View>
      </View>
      <AppText variant="label" maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
        {label}
      </AppText>
    </ScalePressable>
  );
}
